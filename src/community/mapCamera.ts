import { IRELAND_BOUNDS } from '../config/irelandBounds';
import {
  applyOffset,
  calculateBounds,
  getBoundsCenter,
} from '../domain/geometry';
import type { MapCamera } from '../services/map';
import type { Bounds, Coordinate } from '../types/geo';

/** A short walk is shown with the streets around it. */
const MIN_VIEW_RADIUS_M = 800;

/** Shows about 4 km across, which includes a town's 1.5 km coverage radius. */
const TOWN_ZOOM = 13;

function listCorners(center: Coordinate, radiusM: number): Coordinate[] {
  return [-radiusM, radiusM].map(offsetM =>
    applyOffset(center, { x: offsetM, y: offsetM }),
  );
}

export function createSquareBounds(
  center: Coordinate,
  radiusM: number,
): Bounds {
  return calculateBounds(listCorners(center, radiusM));
}

/** Frames `points`, or Ireland when there are none. */
export function calculateDefaultBounds(
  points: readonly Coordinate[],
  minRadiusM = MIN_VIEW_RADIUS_M,
): Bounds {
  if (points.length === 0) {
    return IRELAND_BOUNDS;
  }
  const center = getBoundsCenter(calculateBounds(points));
  return calculateBounds([...points, ...listCorners(center, minRadiusM)]);
}

export function createTownCamera(center: Coordinate): MapCamera {
  return { type: 'center', center, zoom: TOWN_ZOOM };
}
