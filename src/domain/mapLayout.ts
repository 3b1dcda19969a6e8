import {
  calculateOffset,
  doBoundsIntersect,
  getBoundsCenter,
  getLongitudeSpan,
  type Offset,
} from './geometry';
import { MAX_MAP_LINES, type MapLine } from '../services/map';
import type { Bounds, Coordinate } from '../types/geo';
import { getRouteId } from '../utils/lineId';

const MAX_HIGHLIGHTED_LINES = 20;

/** Leaves room for the result of `createHighlightLines`. */
export const MAX_PLAIN_LINES = MAX_MAP_LINES - 2 * MAX_HIGHLIGHTED_LINES;

/** Returns the lines that are drawn over `lines` to highlight one route. */
export function createHighlightLines(
  lines: readonly MapLine[],
  routeId: string | undefined,
): MapLine[] {
  const routeLines = lines
    .filter(line => line.variant !== 'halo' && getRouteId(line.id) === routeId)
    .slice(0, MAX_HIGHLIGHTED_LINES);
  return (['casing', 'selected'] as const).flatMap(variant =>
    routeLines.map(({ id, coordinates }) => ({
      id: `${id}/${variant}`,
      coordinates,
      variant,
    })),
  );
}

export function getMetersPerDegree(origin: Coordinate): Offset {
  return calculateOffset(origin, {
    latitude: origin.latitude + 1,
    longitude: origin.longitude + 1,
  });
}

export function measureViewport(viewport: Bounds): {
  widthM: number;
  heightM: number;
} {
  const metersPerDegree = getMetersPerDegree(getBoundsCenter(viewport));
  return {
    widthM: getLongitudeSpan(viewport) * metersPerDegree.x,
    heightM: (viewport.north - viewport.south) * metersPerDegree.y,
  };
}

export function containsCoordinate(
  viewport: Bounds,
  { latitude, longitude }: Coordinate,
): boolean {
  return doBoundsIntersect(viewport, {
    west: longitude,
    south: latitude,
    east: longitude,
    north: latitude,
  });
}
