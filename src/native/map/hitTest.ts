import { sizes } from '../../styles/theme';
import type { Coordinate } from '../../types/geo';
import {
  type CameraPosition,
  type Point,
  projectCoordinate,
} from './mapCamera';

const MAX_HIT_DISTANCE = sizes.touchTarget / 2;

interface Shape {
  id: string;
  coordinates: readonly Coordinate[];
}

/** Returns the distance from (0, 0) to the segment from `start` to `end`. */
function calculateSegmentDistance(start: Point, end: Point): number {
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

/** Returns the id of the nearest shape within half a touch target of `press.center`. */
export function findPressedShapeId(
  shapes: readonly Shape[],
  press: CameraPosition,
): string | null {
  let nearestId: string | null = null;
  let nearestDistance = MAX_HIT_DISTANCE;
  for (const { id, coordinates } of shapes) {
    const points = coordinates.map(coordinate =>
      projectCoordinate(coordinate, press),
    );
    for (const [index, point] of points.entries()) {
      const distance = calculateSegmentDistance(
        point,
        points[index + 1] ?? point,
      );
      if (distance <= nearestDistance) {
        nearestId = id;
        nearestDistance = distance;
      }
    }
  }
  return nearestId;
}
