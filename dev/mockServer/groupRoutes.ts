import { randomUUID } from 'node:crypto';
import { Router, type Request } from 'express';
import type * as Api from '../../src/api/generated';
import { formatTimestamp } from '../../src/api/walkConversion';
import { SAMPLE_GROUP_EMAILS } from '../seed/sampleGroup';
import { TEST_LOGINS } from '../seed/testLogins';
import { authenticateUser, type MockDatabase } from './database';
import {
  createSampleGroup,
  SAMPLE_BITSETS,
  SAMPLE_GEOMETRY,
} from './sampleGroupData';

const SAMPLE_MEMBERS: Api.GroupMember[] = [
  TEST_LOGINS.belfast,
  TEST_LOGINS.dublin,
].map(({ email, displayName }) => ({
  member_id: randomUUID(),
  display_name: displayName,
  is_organiser: email === SAMPLE_GROUP_EMAILS.organiser,
  is_current_user: email === SAMPLE_GROUP_EMAILS.organiser,
}));

/** Serves one fixed group. Starting or joining any group enters it, and only the membership is kept. */
export function createGroupRoutes(
  database: MockDatabase,
  getTimeMs: () => number,
): Router {
  const router = Router();
  const memberEmails = new Set(Object.values(SAMPLE_GROUP_EMAILS));

  function getEmail(request: Request): string {
    return authenticateUser(database, request).profile.email;
  }

  function getGroup(request: Request): Api.Group {
    const isOrganiser = getEmail(request) === SAMPLE_GROUP_EMAILS.organiser;
    return createSampleGroup(isOrganiser, getTimeMs());
  }

  function serveJson<Body>(
    path: string,
    createBody: (group: Api.Group, isMember: boolean) => Body,
  ): void {
    router.get(path, (request, response) => {
      response.json(
        createBody(getGroup(request), memberEmails.has(getEmail(request))),
      );
    });
  }

  serveJson<Api.Groups>('/groups', (group, isMember) => ({
    groups: isMember ? [group] : [],
  }));
  serveJson<Api.Group>('/groups/:id', group => group);
  serveJson<Api.GroupGeometry>('/groups/:id/geometry', () => SAMPLE_GEOMETRY);
  serveJson<Api.GroupProgress>('/groups/:id/progress', group => ({
    ...SAMPLE_BITSETS,
    group,
  }));
  serveJson<Api.GroupMembers>('/groups/:id/members', () => ({
    members: SAMPLE_MEMBERS,
  }));
  serveJson<Api.GroupInvitation>(
    '/group-invitations/:join_code',
    (group, isMember) => ({
      ...group,
      ...SAMPLE_BITSETS,
      geometry: SAMPLE_GEOMETRY,
      joined_group_id: isMember ? group.id : null,
      past_walk_count: 0,
    }),
  );
  serveJson<Api.WalkContributions>('/walks/:local_id/groups', group => ({
    groups: [
      {
        ...group,
        group_id: group.id,
        added_length_m: 0,
        added_streets: [],
        hidden_zone_streets: SAMPLE_GEOMETRY.streets.slice(-2),
      },
    ],
  }));

  router.post('/groups/area-preview', (request, response) => {
    const { street_count, length_m } = getGroup(request);
    response.json({
      status: 'valid',
      street_count,
      length_m,
      geometry: SAMPLE_GEOMETRY,
    } satisfies Api.AreaPreview);
  });
  router.post(['/groups', '/groups/join'], (request, response) => {
    memberEmails.add(getEmail(request));
    response.json(getGroup(request));
  });
  router.delete(
    ['/groups/:id', '/groups/:id/membership'],
    (request, response) => {
      memberEmails.delete(getEmail(request));
      response.sendStatus(204);
    },
  );
  router.all(['/groups/:id', '/groups/:id/join-code'], (request, response) => {
    response.json(getGroup(request));
  });
  router.put('/groups/:id/public-page', (request, response) => {
    response.json({
      url: getGroup(request).invitation_url,
      show_join_code: false,
    } satisfies Api.PublicPage);
  });
  router.put('/groups/:id/streets/:street_id/claim', (request, response) => {
    authenticateUser(database, request);
    response.json({
      ...SAMPLE_GEOMETRY.streets[0],
      expires_at: formatTimestamp(getTimeMs()),
    } satisfies Api.StreetClaim);
  });
  router.use('/groups/:id', (request, response) => {
    authenticateUser(database, request);
    response.sendStatus(204);
  });

  return router;
}
