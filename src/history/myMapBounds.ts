import { calculateBounds, calculateDistanceM } from '../domain/geometry';
import type { Bounds, Coordinate } from '../types/geo';
import type { SavedWalk } from '../types/walk';
import { getLineBounds, getOutlineLines } from './walkShapes';

/** How many of the newest walks determine the first frame of My map. */
export const RECENT_WALK_COUNT = 30;
const LOCAL_AREA_RADIUS_M = 4000;

export function hasMapShapes(walk: SavedWalk): boolean {
  return walk.outline.length > 0 || walk.markers.length > 0;
}

function listExtremePoints(walk: SavedWalk): Coordinate[] {
  const corners = getOutlineLines(walk)
    .map(getLineBounds)
    .flatMap(({ west, south, east, north }) => [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ]);
  return [...corners, ...walk.markers];
}

/** `walks` must not be empty, and each must satisfy `hasMapShapes`. */
export function calculateHistoryBounds(walks: readonly SavedWalk[]): Bounds {
  return calculateBounds(walks.flatMap(listExtremePoints));
}

/** As `calculateHistoryBounds`, for the recent walks near `walks[0]`, so that streets are visible. */
export function calculateLocalBounds(walks: readonly SavedWalk[]): Bounds {
  const [origin] = listExtremePoints(walks[0]);
  return calculateHistoryBounds(
    walks
      .slice(0, RECENT_WALK_COUNT)
      .filter(
        walk =>
          calculateDistanceM(origin, listExtremePoints(walk)[0]) <=
          LOCAL_AREA_RADIUS_M,
      ),
  );
}
