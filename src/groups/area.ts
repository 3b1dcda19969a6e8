import { z } from 'zod/v3';
import {
  applyOffset,
  calculateBounds,
  calculateDistanceM,
  getBoundsCenter,
  wrapLongitude,
} from '../domain/geometry';
import type { Coordinate } from '../types/geo';

export const MIN_CORNER_COUNT = 3;
export const MAX_CORNER_COUNT = 100;
const CIRCLE_CORNER_COUNT = 64;
const RADII_M = [
  200, 300, 400, 500, 600, 750, 900, 1100, 1300, 1500, 1750, 2000, 2500, 3000,
  4000, 5000, 6500, 8000, 10_000,
];
const DEFAULT_RADIUS_M = 900;
/** A stored circle's corners are this close to its radius, as a fraction. */
const CIRCLE_TOLERANCE = 0.01;
/** About 450 m north to south. */
const CENTER_GRID_DEGREES = 0.004;

const coordinateSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
});

export const areaSchema = z.object({
  shape: z.enum(['circle', 'polygon']),
  center: coordinateSchema.nullable(),
  radiusM: z.number(),
  corners: z.array(coordinateSchema),
});

/** An area while it is edited. Each shape keeps its values while the other is selected. */
export type Area = z.infer<typeof areaSchema>;

const EMPTY_AREA: Area = {
  shape: 'circle',
  center: null,
  radiusM: DEFAULT_RADIUS_M,
  corners: [],
};

function roundToGrid(degrees: number): number {
  return Math.round(degrees / CENTER_GRID_DEGREES) * CENTER_GRID_DEGREES;
}

/** Returns a circle around `latestRoute`. Its centre is rounded, because a short walk's centre is a home. */
export function createDefaultArea(latestRoute: readonly Coordinate[]): Area {
  if (latestRoute.length === 0) {
    return EMPTY_AREA;
  }
  const { latitude, longitude } = getBoundsCenter(calculateBounds(latestRoute));
  return {
    ...EMPTY_AREA,
    center: {
      latitude: roundToGrid(latitude),
      longitude: roundToGrid(longitude),
    },
  };
}

/** An incomplete `area` has fewer than `MIN_CORNER_COUNT` corners. */
export function createBoundary({
  shape,
  center,
  radiusM,
  corners,
}: Area): Coordinate[] {
  if (shape === 'polygon') {
    return corners;
  }
  if (center === null) {
    return [];
  }
  return Array.from({ length: CIRCLE_CORNER_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_CORNER_COUNT;
    return applyOffset(center, {
      x: radiusM * Math.cos(angle),
      y: radiusM * Math.sin(angle),
    });
  });
}

/** The inverse of `createBoundary`. */
export function convertToArea(boundary: Coordinate[]): Area {
  const center = getBoundsCenter(calculateBounds(boundary));
  const distancesM = boundary.map(corner => calculateDistanceM(center, corner));
  const radiusM = 10 * Math.round(distancesM[0] / 10);
  const isCircle =
    boundary.length === CIRCLE_CORNER_COUNT &&
    distancesM.every(
      distanceM => Math.abs(distanceM / radiusM - 1) < CIRCLE_TOLERANCE,
    );
  return isCircle
    ? { ...EMPTY_AREA, center, radiusM }
    : { ...EMPTY_AREA, center, shape: 'polygon', corners: boundary };
}

/** Returns the next larger or smaller radius, or `radiusM` at the limit. */
export function stepRadiusM(radiusM: number, direction: 1 | -1): number {
  const nextRadiusM =
    direction === 1
      ? RADII_M.find(candidate => candidate > radiusM)
      : RADII_M.filter(candidate => candidate < radiusM).at(-1);
  return nextRadiusM ?? radiusM;
}

/** Applies a tap on the map: it moves a circle, and adds a corner to a polygon. */
export function addPoint(area: Area, point: Coordinate): Area {
  return area.shape === 'circle'
    ? { ...area, center: point }
    : { ...area, corners: [...area.corners, point].slice(0, MAX_CORNER_COUNT) };
}

/** Uses the even-odd rule, with a ray to the east of `point`. */
export function isInsideBoundary(
  boundary: readonly Coordinate[],
  { latitude, longitude }: Coordinate,
): boolean {
  let isInside = false;
  let start = boundary[boundary.length - 1];
  for (const end of boundary) {
    if (start.latitude > latitude !== end.latitude > latitude) {
      const fraction =
        (latitude - start.latitude) / (end.latitude - start.latitude);
      const crossingLongitude =
        start.longitude +
        fraction * wrapLongitude(end.longitude - start.longitude);
      if (wrapLongitude(crossingLongitude - longitude) > 0) {
        isInside = !isInside;
      }
    }
    start = end;
  }
  return isInside;
}
