import { sizes } from '../../styles/theme';
import type { Coordinate } from '../../types/geo';
import { calculateSegmentDistance } from '../../utils/calculateSegmentDistance';
import { type CameraPosition, projectCoordinate } from './mapCamera';

const MAX_HIT_DISTANCE = sizes.touchTarget / 2;

interface Shape {
  id: string;
  coordinates: readonly Coordinate[];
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
