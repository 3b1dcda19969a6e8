import { calculateDistanceM } from '../../src/domain/geometry';
import type { Coordinate } from '../../src/types/geo';

/** Returns the first `distanceM` of `path`, or all of a shorter path. */
export function truncatePath(
  path: Coordinate[],
  distanceM: number,
): Coordinate[] {
  let remainingM = distanceM;
  for (let index = 1; index < path.length; index++) {
    const [start, end] = [path[index - 1], path[index]];
    const legM = calculateDistanceM(start, end);
    if (legM > remainingM) {
      const fraction = remainingM / legM;
      return path.slice(0, index).concat({
        latitude: start.latitude + (end.latitude - start.latitude) * fraction,
        longitude:
          start.longitude + (end.longitude - start.longitude) * fraction,
      });
    }
    remainingM -= legM;
  }
  return path;
}

export function getCoordinateAtDistance(
  path: Coordinate[],
  distanceM: number,
): Coordinate {
  const truncatedPath = truncatePath(path, distanceM);
  return truncatedPath[truncatedPath.length - 1];
}
