import {
  calculateBounds,
  calculateDistanceM,
  listBoundsCorners,
} from '../domain/geometry';
import type { Bounds, Coordinate } from '../types/geo';
import type { SavedWalk } from '../types/walk';
import { TimeSlicer } from '../utils/TimeSlicer';
import { getOutlineLines } from './walkShapes';

/** How many of the newest walks determine the first frame of My map. */
export const RECENT_WALK_COUNT = 30;
const LOCAL_AREA_RADIUS_M = 4000;

export function hasMapShapes(walk: SavedWalk): boolean {
  return walk.outline.length > 0 || walk.markers.length > 0;
}

function listCorners(walk: SavedWalk): Coordinate[] {
  return listBoundsCorners(
    calculateBounds([
      ...getOutlineLines(walk).flatMap(line => line.coordinates),
      ...walk.markers,
    ]),
  );
}

/** `walks` must not be empty, and each must satisfy `hasMapShapes`. */
export async function calculateHistoryBounds(
  walks: readonly SavedWalk[],
): Promise<Bounds> {
  const corners: Coordinate[] = [];
  await new TimeSlicer().forEach(walks, walk =>
    corners.push(...listCorners(walk)),
  );
  return calculateBounds(corners);
}

/** As `calculateHistoryBounds`, for the recent walks near `walks[0]`, so that streets are visible. */
export function calculateLocalBounds(walks: readonly SavedWalk[]): Bounds {
  const [origin] = listCorners(walks[0]);
  return calculateBounds(
    walks
      .slice(0, RECENT_WALK_COUNT)
      .map(listCorners)
      .filter(
        ([corner]) => calculateDistanceM(origin, corner) <= LOCAL_AREA_RADIUS_M,
      )
      .flat(),
  );
}
