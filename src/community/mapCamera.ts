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

/** Frames `latestRoute`, or Ireland when it is empty. */
export function calculateDefaultBounds(
  latestRoute: readonly Coordinate[],
): Bounds {
  if (latestRoute.length === 0) {
    return IRELAND_BOUNDS;
  }
  const center = getBoundsCenter(calculateBounds(latestRoute));
  return calculateBounds([
    ...latestRoute,
    ...listCorners(center, MIN_VIEW_RADIUS_M),
  ]);
}

export function createTownCamera(center: Coordinate): MapCamera {
  return { type: 'center', center, zoom: TOWN_ZOOM };
}
