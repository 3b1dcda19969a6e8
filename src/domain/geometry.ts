import haversineDistance from 'haversine-distance';
import simplify from 'simplify-js';
import type { Bounds, Coordinate } from '../types/geo';
import { calculateSegmentDistance } from '../utils/calculateSegmentDistance';

/** The radius that haversine-distance and the server use. */
const EARTH_RADIUS_M = 6_378_137;
const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** Metres east (`x`) and north (`y`) of an origin. */
export interface Offset {
  x: number;
  y: number;
}

/** Returns the equivalent of `longitude` from -180 to 180. */
export function wrapLongitude(longitude: number): number {
  return Math.abs(longitude) <= 180
    ? longitude
    : longitude - 360 * Math.round(longitude / 360);
}

function getMetersPerLongitudeDegree(latitude: number): number {
  return METERS_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);
}

/** Projects `coordinate` onto a plane at `origin`. Accurate over a few kilometres. */
export function calculateOffset(
  origin: Coordinate,
  coordinate: Coordinate,
): Offset {
  return {
    x:
      wrapLongitude(coordinate.longitude - origin.longitude) *
      getMetersPerLongitudeDegree(origin.latitude),
    y: (coordinate.latitude - origin.latitude) * METERS_PER_DEGREE,
  };
}

/** The inverse of `calculateOffset`. */
export function applyOffset(origin: Coordinate, { x, y }: Offset): Coordinate {
  return {
    latitude: origin.latitude + y / METERS_PER_DEGREE,
    longitude: wrapLongitude(
      origin.longitude + x / getMetersPerLongitudeDegree(origin.latitude),
    ),
  };
}

export function isSameCoordinate(
  first: Coordinate,
  second: Coordinate | null | undefined,
): boolean {
  return (
    first.latitude === second?.latitude && first.longitude === second.longitude
  );
}

export function calculateDistanceM(start: Coordinate, end: Coordinate): number {
  return haversineDistance(start, end);
}

export function calculatePathLengthM(path: readonly Coordinate[]): number {
  let lengthM = 0;
  for (let index = 1; index < path.length; index++) {
    lengthM += calculateDistanceM(path[index - 1], path[index]);
  }
  return lengthM;
}

/** Returns the distance from `point` to the nearest part of `path`. */
export function calculatePathDistanceM(
  path: readonly Coordinate[],
  point: Coordinate,
): number {
  const offsets = path.map(coordinate => calculateOffset(point, coordinate));
  return Math.min(
    ...offsets.map((start, index) =>
      calculateSegmentDistance(start, offsets[index + 1] ?? start),
    ),
  );
}

/** Returns the narrowest box around `coordinates`, which must not be empty. */
export function calculateBounds(coordinates: readonly Coordinate[]): Bounds {
  if (coordinates.length === 0) {
    throw new RangeError('coordinates must contain at least 1 element, got 0');
  }
  let south = 90;
  let north = -90;
  const longitudes = new Float64Array(coordinates.length);
  coordinates.forEach(({ latitude, longitude }, index) => {
    south = Math.min(south, latitude);
    north = Math.max(north, latitude);
    longitudes[index] = longitude;
  });
  longitudes.sort();

  // The box is the complement of the widest longitude range without a coordinate.
  let west = longitudes[0];
  let east = longitudes[longitudes.length - 1];
  let widestGap = west + 360 - east;
  for (let index = 1; index < longitudes.length; index++) {
    const gap = longitudes[index] - longitudes[index - 1];
    if (gap > widestGap) {
      widestGap = gap;
      west = longitudes[index];
      east = longitudes[index - 1];
    }
  }
  return { west, south, east, north };
}

/** Returns the south-west and north-east corners. */
export function listBoundsCorners({
  west,
  south,
  east,
  north,
}: Bounds): Coordinate[] {
  return [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ];
}

/** Returns the width of `bounds` in degrees, from 0 to 360. */
export function getLongitudeSpan({ west, east }: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds: Bounds): Coordinate {
  return {
    latitude: (bounds.south + bounds.north) / 2,
    longitude: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

function containsLongitude({ west, east }: Bounds, longitude: number): boolean {
  return west <= east
    ? longitude >= west && longitude <= east
    : longitude >= west || longitude <= east;
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.south <= second.north &&
    second.south <= first.north &&
    (containsLongitude(first, second.west) ||
      containsLongitude(second, first.west))
  );
}

/** Returns a subset of `path` that stays within `toleranceM` of it (Douglas-Peucker). */
export function simplifyPath(
  path: readonly Coordinate[],
  toleranceM: number,
): Coordinate[] {
  const points = path.map(coordinate => ({
    ...calculateOffset(path[0], coordinate),
    coordinate,
  }));
  // simplify-js returns the objects that it was given, but its types omit that.
  const retainedPoints = simplify(points, toleranceM, true) as typeof points;
  return retainedPoints.map(point => point.coordinate);
}
