import alea from 'alea';
import { createNoise2D } from 'simplex-noise';
import type { Coordinate } from '../../src/types/geo';
import {
  getEdgeLength,
  interpolatePoint,
  type Edge,
  type Point,
} from './plane';

const RADIANS_PER_DEGREE = Math.PI / 180;
/** The Mercator radius that gives true distances in the middle of Ireland. */
const RADIUS_M = 6_378_137 * Math.cos(53.5 * RADIANS_PER_DEGREE);
const CURVE_STEP_M = 30;
const INVERSION_ITERATIONS = 30;

/** Displacing the plane by smooth noise bends its streets and rivers. */
const NOISE_OCTAVES = [
  { wavelengthM: 12_000, amplitudeM: 520 },
  { wavelengthM: 2400, amplitudeM: 95 },
  { wavelengthM: 600, amplitudeM: 11 },
];
/** A periodic shear gives the rivers, which run from south to north, their meanders. */
const MEANDER = { wavelengthM: 2300, amplitudeM: 130 };
const noiseByAxis = [createNoise2D(alea('x')), createNoise2D(alea('y'))];

function displacePoint(point: Point): Point {
  const [x, y] = noiseByAxis.map((getNoise, axis) =>
    NOISE_OCTAVES.reduce(
      (sum, { wavelengthM, amplitudeM }) =>
        sum +
        amplitudeM * getNoise(point[0] / wavelengthM, point[1] / wavelengthM),
      point[axis],
    ),
  );
  const phase = (2 * Math.PI * y) / MEANDER.wavelengthM;
  return [x + MEANDER.amplitudeM * Math.sin(phase), y];
}

export function convertToCoordinate(point: Point): Coordinate {
  const [x, y] = displacePoint(point);
  return {
    latitude: Math.atan(Math.sinh(y / RADIUS_M)) / RADIANS_PER_DEGREE,
    longitude: x / RADIUS_M / RADIANS_PER_DEGREE,
  };
}

/** Inverts `convertToCoordinate` by damped fixed-point iteration. */
export function convertToPoint({ latitude, longitude }: Coordinate): Point {
  const targetX = RADIUS_M * longitude * RADIANS_PER_DEGREE;
  const targetY =
    RADIUS_M * Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE));
  let point: Point = [targetX, targetY];
  for (let iteration = 0; iteration < INVERSION_ITERATIONS; iteration++) {
    const [x, y] = displacePoint(point);
    point = [point[0] + (targetX - x) / 2, point[1] + (targetY - y) / 2];
  }
  return point;
}

/** Returns the curve that the straight edges between `points` form on the map. */
export function convertToPath(points: Point[]): Coordinate[] {
  const samples = points.slice(1).flatMap((end, index) => {
    const edge: Edge = [points[index], end];
    const stepCount = Math.ceil(getEdgeLength(edge) / CURVE_STEP_M);
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePoint(edge, (step + 1) / stepCount),
    );
  });
  return [points[0], ...samples].map(convertToCoordinate);
}
