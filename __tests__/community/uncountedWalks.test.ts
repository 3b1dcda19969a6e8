import { millisecondsInDay } from 'date-fns/constants';
import type { Profile } from '../../src/api/generated';
import { findUncountedWalks } from '../../src/community/uncountedWalks';
import { buildSavedWalk } from '../support/walkBuilders';
import { buildTown } from './townBuilders';

/** The walk leads 8 km north in a straight line, and passes the town halfway. */
function findReason({ walk = {}, town = {}, profile = {}, ageDays = 1 }) {
  const savedWalk = buildSavedWalk({
    distanceM: 8000,
    isShared: true,
    ...walk,
  });
  const waitingTown = buildTown({ x: 1000, y: 4000, ...town });
  return findUncountedWalks([waitingTown], {
    walks: [savedWalk],
    profile: {
      route_visibility: 'public_named',
      trim_ends: true,
      ...profile,
    } as Profile,
    nowMs: savedWalk.startedAtMs + ageDays * millisecondsInDay,
  }).get(waitingTown.id)?.reason;
}

test.each([
  ['private', { profile: { route_visibility: 'private' } }],
  ['unshared', { walk: { isShared: false } }],
  ['unsynced', { walk: { syncState: 'queued' } }],
  ['trimmed', {}],
  [undefined, { profile: { trim_ends: false } }],
  [undefined, { walk: { newlyCoveredTowns: ['Bearna'] } }],
  [undefined, { town: { covered: true } }],
  [undefined, { town: { x: 1700 } }],
  [undefined, { ageDays: 91 }],
])('returns %s for %j', (expectedReason, options) => {
  expect(findReason(options)).toBe(expectedReason);
});
