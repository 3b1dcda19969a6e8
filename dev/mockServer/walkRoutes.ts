import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod/v3';
import type { Walk, WalkUpload } from '../../src/api/generated';
import { zWalkUpload } from '../../src/api/generated/zod.gen';
import {
  deserializeSegment,
  formatTimestamp,
} from '../../src/api/walkConversion';
import { MAX_FOCUS_LENGTH, MAX_NOTE_LENGTH } from '../../src/config/limits';
import { measureTrack } from '../../src/domain/track';
import {
  MAX_SEGMENT_COUNT,
  MAX_WALK_DURATION_MS,
  MAX_WALK_SPEED_MPS,
} from '../../src/domain/walkLimits';
import { formatLocalStart } from '../seed/formatLocalStart';
import { authenticateUser, type MockDatabase } from './database';
import { createError } from './errors';
import { createFreeTextSchema, timeZoneSchema } from './validation';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

const pathSchema = z.object({ local_id: z.string().uuid() });
const querySchema = z.object({ cursor: z.coerce.number().int().default(0) });
const uploadSchema = zWalkUpload.extend({
  time_zone: timeZoneSchema,
  focus: createFreeTextSchema(MAX_FOCUS_LENGTH),
  note: createFreeTextSchema(MAX_NOTE_LENGTH),
  segments: zWalkUpload.shape.segments.min(1).max(MAX_SEGMENT_COUNT),
});

/** Derives the immutable fields from `upload`. The others have their defaults. */
function createWalk(localId: string, upload: WalkUpload): Walk {
  const { segments, time_zone, updated_at } = upload;
  const totals = measureTrack(segments.map(deserializeSegment));
  const { localDate, localTime } = formatLocalStart(
    Date.parse(segments[0].started_at),
    time_zone,
  );
  return {
    id: randomUUID(),
    local_id: localId,
    time_zone,
    local_date: localDate,
    local_time: localTime,
    started_at: segments[0].started_at,
    ended_at: segments[segments.length - 1].ended_at,
    moving_seconds: totals.movingSeconds,
    distance_m: totals.distanceM,
    segments,
    focus: null,
    note: null,
    markers: [],
    shared: false,
    points: 0,
    qualifying: false,
    has_daily_bonus: false,
    newly_covered_towns: [],
    updated_at,
  };
}

function validateWalk(walk: Walk, nowMs: number): void {
  const endedAtMs = Date.parse(walk.ended_at);
  if (endedAtMs - Date.parse(walk.started_at) > MAX_WALK_DURATION_MS) {
    throw createError(
      'walk_too_long',
      `segments must span at most ${MAX_WALK_DURATION_MS} ms`,
    );
  }
  if (walk.distance_m > MAX_WALK_SPEED_MPS * walk.moving_seconds) {
    throw createError(
      'walk_too_fast',
      `segments must average at most ${MAX_WALK_SPEED_MPS} m/s`,
    );
  }
  if (endedAtMs > nowMs + CLOCK_TOLERANCE_MS) {
    throw createError(
      'walk_in_future',
      `segments must end in the past, got ${walk.ended_at}`,
    );
  }
}

export function createWalkRoutes(
  database: MockDatabase,
  getTimeMs: () => number,
): Router {
  const router = Router();
  const appliedShareRequests = new Set<string>();

  /** A request to share applies once, however often it is repeated. */
  function resolveSharing(walk: Walk, upload: WalkUpload): boolean {
    const requestKey = `${walk.id} ${upload.updated_at}`;
    if (upload.shared && !appliedShareRequests.has(requestKey)) {
      appliedShareRequests.add(requestKey);
      return true;
    }
    return walk.shared && upload.shared !== false;
  }

  router.get('/walks', (request, response) => {
    const { walks } = authenticateUser(database, request);
    response.json(walks.listChanges(querySchema.parse(request.query).cursor));
  });

  router.get('/walks/:local_id', (request, response) => {
    const { walks } = authenticateUser(database, request);
    response.json(walks.getWalk(pathSchema.parse(request.params).local_id));
  });

  router.put('/walks/:local_id', (request, response) => {
    const { walks } = authenticateUser(database, request);
    const localId = pathSchema.parse(request.params).local_id;
    const upload = uploadSchema.parse(request.body);
    const newWalk = createWalk(localId, upload);
    validateWalk(newWalk, getTimeMs());

    const walk = walks.findWalk(localId) ?? newWalk;
    const updatedAtMs = Date.parse(upload.updated_at);
    if (Date.parse(walk.updated_at) > updatedAtMs) {
      if (upload.shared === false) {
        walks.saveWalk({ ...walk, shared: false });
      }
      throw createError(
        'stale_update',
        `updated_at must not precede ${walk.updated_at}`,
      );
    }
    walks.saveWalk({
      ...walk,
      focus: upload.focus,
      note: upload.note,
      markers: upload.markers ?? walk.markers,
      shared: resolveSharing(walk, upload),
      updated_at: formatTimestamp(Math.min(updatedAtMs, getTimeMs())),
    });
    response.json(walks.getWalk(localId));
  });

  router.delete('/walks/:local_id', (request, response) => {
    const { walks } = authenticateUser(database, request);
    const id = pathSchema.parse(request.params).local_id;
    const matchesId = (walk: Walk): boolean =>
      walk.id === id || walk.local_id === id;
    const ownWalk = walks.listWalks().find(matchesId);
    const users = [...database.usersByEmail.values()];
    if (
      !ownWalk &&
      users.some(user => user.walks.listWalks().some(matchesId))
    ) {
      throw createError('not_found', `walk ${id} does not exist`);
    }
    walks.deleteWalk(ownWalk?.local_id ?? id);
    response.sendStatus(204);
  });

  return router;
}
