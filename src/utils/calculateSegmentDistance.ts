import type { Point } from '../types/geo';

/** Returns the distance from (0, 0) to the segment from `start` to `end`. */
export function calculateSegmentDistance(start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection =
    squaredLength === 0
      ? 0
      : -(start.x * deltaX + start.y * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
}
