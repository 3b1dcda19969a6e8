import { millisecondsInDay } from 'date-fns/constants';
import { Router, type Request, type RequestHandler } from 'express';
import type {
  BlockedWalkers,
  CommunityRoutes,
  DataExport,
  Leaderboard,
  PublicRoute,
  TownCoverage,
} from '../../src/api/generated';
import { formatTimestamp } from '../../src/api/walkConversion';
import {
  authenticateUser,
  serializeProfile,
  type MockDatabase,
  type MockUser,
} from './database';
import {
  SAMPLE_COVERED_AREA_M2,
  SAMPLE_ROUTES,
  SAMPLE_ROWS,
  SAMPLE_TOWNS,
} from './sampleData';

function createLeaderboard(user: MockUser): Leaderboard {
  const walks = user.walks.listWalks();
  const profile = serializeProfile(user);
  const ownRow = {
    display_name:
      profile.route_visibility === 'public_named' ? profile.display_name : null,
    walker_handle: null,
    points: profile.total_points,
    distance_m: walks.reduce((sum, walk) => sum + walk.distance_m, 0),
    walks: walks.length,
    is_current_user: true,
  };
  const rows = [...SAMPLE_ROWS, ownRow]
    .filter(row => row.walks > 0)
    .sort((first, second) => second.points - first.points)
    .map((row, index) => ({ ...row, rank: index + 1 }));
  const totalDistanceM = rows.reduce((sum, row) => sum + row.distance_m, 0);
  return {
    rows,
    current_user_row: rows.find(row => row.is_current_user) ?? null,
    total_distance_km: Math.floor(totalDistanceM / 1000),
    walker_count: rows.length,
  };
}

/** The route is not trimmed. */
function createPublicRoute(
  { profile, walks }: MockUser,
  localId: string,
): PublicRoute {
  const walk = walks.getWalk(localId);
  if (!walk.shared) {
    return { status: 'not_shared', polylines: [] };
  }
  if (profile.route_visibility === 'private') {
    return { status: 'private', polylines: [] };
  }
  const polylines = (walk.segments ?? []).flatMap(segment => segment.polylines);
  return { status: polylines.length > 0 ? 'visible' : 'no_route', polylines };
}

/** The community, device and export routes, which answer with sample data. */
export function createSampleDataRoutes(
  database: MockDatabase,
  getTimeMs: () => number,
): Router {
  const router = Router();
  const exportingUsers = new WeakSet<MockUser>();

  function createDataExport(request: Request): DataExport {
    if (!exportingUsers.has(authenticateUser(database, request))) {
      return { status: 'none', download_url: null, expires_at: null };
    }
    return {
      status: 'ready',
      download_url: `http://127.0.0.1:${request.socket.localPort}/sample-export`,
      expires_at: formatTimestamp(getTimeMs() + millisecondsInDay),
    };
  }

  const sendNoContent: RequestHandler = (_request, response) => {
    response.sendStatus(204);
  };

  router.use(
    ['/community', '/devices', '/me/export'],
    (request, _response, next) => {
      authenticateUser(database, request);
      next();
    },
  );
  router.get('/leaderboard', (request, response) => {
    response.json(createLeaderboard(authenticateUser(database, request)));
  });
  router.get('/walks/:local_id/public-route', (request, response) => {
    const user = authenticateUser(database, request);
    response.json(createPublicRoute(user, request.params.local_id));
  });
  router.get('/community/routes', (_request, response) => {
    response.json({
      routes: SAMPLE_ROUTES,
      route_count: SAMPLE_ROUTES.length,
      covered_area_m2: SAMPLE_COVERED_AREA_M2,
      coverage_cells: [],
    } satisfies CommunityRoutes);
  });
  router.get('/community/towns', (_request, response) => {
    response.json({ towns: SAMPLE_TOWNS } satisfies TownCoverage);
  });
  router.get('/community/blocks', (_request, response) => {
    response.json({ walkers: [] } satisfies BlockedWalkers);
  });
  router.get('/me/export', (request, response) => {
    response.json(createDataExport(request));
  });
  router.post('/me/export', (request, response) => {
    exportingUsers.add(authenticateUser(database, request));
    response.status(202).json(createDataExport(request));
  });
  router.put('/community/blocks/:walker_handle', sendNoContent);
  router.delete('/community/blocks/:walker_handle', sendNoContent);
  router.put('/community/hidden-routes/:route_id', sendNoContent);
  router.post(['/community/reports', '/devices'], sendNoContent);
  router.get('/health', (_request, response) => {
    response.end();
  });
  router.get(
    ['/privacy', '/terms', '/account-deletion', '/sample-export'],
    (_request, response) => {
      response.send(
        '<h1>Sample page</h1><p>The Rust server has the real content.</p>',
      );
    },
  );

  return router;
}
