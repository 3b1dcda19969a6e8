import { millisecondsInDay } from 'date-fns/constants';
import { canShareWalks } from '../account/canShareWalks';
import type { Profile, Town } from '../api/generated';
import { calculatePathDistanceM, doBoundsIntersect } from '../domain/geometry';
import { getLineBounds, getOutlineLines } from '../history/walkShapes';
import type { SavedWalk } from '../types/walk';
import { createSquareBounds } from './mapCamera';
import { ROUTE_WINDOW_DAYS } from './queries';
import { getTownCenter } from './townProgress';

/** The smallest radius within which the server counts a route for a town. */
const TOWN_RADIUS_M = 1500;

/** A walk of the user's that passed through a town which is still waiting. */
export interface UncountedWalk {
  localId: string;
  reason: 'private' | 'unshared' | 'unsynced' | 'trimmed';
}

function findReason(
  walk: SavedWalk,
  profile: Profile,
): UncountedWalk['reason'] | null {
  if (!canShareWalks(profile)) {
    return 'private';
  }
  if (!walk.isShared) {
    return 'unshared';
  }
  if (walk.syncState !== 'synced') {
    return 'unsynced';
  }
  return profile.trim_ends ? 'trimmed' : null;
}

/** Returns the latest of `walks` (newest first) through each waiting town, keyed by town id. */
export function findUncountedWalks(
  towns: readonly Town[],
  {
    walks,
    profile,
    nowMs,
  }: { walks: readonly SavedWalk[]; profile: Profile; nowMs: number },
): Map<number, UncountedWalk> {
  // The server counts in dates, so the window's last day may be over.
  const windowStartMs = nowMs - (ROUTE_WINDOW_DAYS - 1) * millisecondsInDay;
  const recentLines = walks
    .filter(walk => walk.startedAtMs >= windowStartMs)
    .flatMap(walk =>
      getOutlineLines(walk).map(line => ({
        walk,
        path: line.coordinates,
        bounds: getLineBounds(line),
      })),
    );
  const uncountedWalks = new Map<number, UncountedWalk>();

  for (const town of towns.filter(({ covered }) => !covered)) {
    const center = getTownCenter(town);
    const townBounds = createSquareBounds(center, TOWN_RADIUS_M);
    const walk = recentLines.find(
      ({ bounds, path }) =>
        doBoundsIntersect(bounds, townBounds) &&
        calculatePathDistanceM(path, center) <= TOWN_RADIUS_M,
    )?.walk;
    const reason = walk && findReason(walk, profile);
    // `towns` can be older than the upload that covered this one.
    if (
      reason &&
      !(reason === 'trimmed' && walk.newlyCoveredTowns.includes(town.name))
    ) {
      uncountedWalks.set(town.id, { localId: walk.localId, reason });
    }
  }
  return uncountedWalks;
}
