import type { Coordinate } from '../types/geo';
import type { WalkDetails, TrackSegment } from '../types/walk';
import { calculatePathLengthM, simplifyPath } from './geometry';
import { decodePolyline, encodePolyline } from './polyline';

const MAX_OUTLINE_POINT_COUNT = 48;
/** A simplified path keeps at least 2 points, so this makes the point limit reachable. */
const MAX_OUTLINE_PATH_COUNT = 16;
const MAX_OUTLINE_INPUT_POINT_COUNT = 600;
const MIN_OUTLINE_TOLERANCE_M = 3;
/** A finer tolerance removes almost no point of a long route, and each pass costs the same. */
const MIN_OUTLINE_TOLERANCE_PER_M = 0.001;
const OUTLINE_TOLERANCE_GROWTH = 1.5;

export type WalkTotals = Pick<WalkDetails, 'distanceM' | 'movingSeconds'>;

/** Returns the paths that have at least 2 points. None means "Route unavailable". */
export function decodeTrack(track: readonly TrackSegment[]): Coordinate[][] {
  return track
    .flatMap(segment => segment.polylines)
    .map(decodePolyline)
    .filter(path => path.length >= 2);
}

/** Returns the time that the segments of `track` last, up to `untilMs`. */
export function calculateMovingMs(
  track: readonly TrackSegment[],
  untilMs = Infinity,
): number {
  return track.reduce(
    (sum, { startedAtMs, endedAtMs }) =>
      sum + Math.max(0, Math.min(endedAtMs, untilMs) - startedAtMs),
    0,
  );
}

function sumPathLengthsM(paths: Coordinate[][]): number {
  return paths.reduce((sum, path) => sum + calculatePathLengthM(path), 0);
}

/** Derives the totals as the server does: each is summed, then rounded down. */
export function measureTrack(track: readonly TrackSegment[]): WalkTotals {
  return {
    distanceM: Math.floor(sumPathLengthsM(decodeTrack(track))),
    movingSeconds: Math.floor(calculateMovingMs(track) / 1000),
  };
}

/** Keeps about `maxPointCount` evenly spaced points, and the ends of each path. This bounds the cost of simplifying. */
export function downsamplePaths<Point>(
  paths: Point[][],
  maxPointCount: number,
): Point[][] {
  const pointCount = paths.reduce((sum, path) => sum + path.length, 0);
  const stride = Math.ceil(pointCount / maxPointCount);
  return paths.map(path =>
    path.filter(
      (_, index) => index % stride === 0 || index === path.length - 1,
    ),
  );
}

function selectLongestPaths(
  paths: Coordinate[][],
  pathCount: number,
): Coordinate[][] {
  return paths
    .map((path, index) => ({ index, lengthM: calculatePathLengthM(path) }))
    .sort((first, second) => second.lengthM - first.lengthM)
    .slice(0, pathCount)
    .sort((first, second) => first.index - second.index)
    .map(({ index }) => paths[index]);
}

/** Returns encoded polylines with at most `MAX_OUTLINE_POINT_COUNT` points in total. */
export function createOutline(track: readonly TrackSegment[]): string[] {
  let paths = selectLongestPaths(
    downsamplePaths(decodeTrack(track), MAX_OUTLINE_INPUT_POINT_COUNT),
    MAX_OUTLINE_PATH_COUNT,
  );
  let toleranceM = Math.max(
    MIN_OUTLINE_TOLERANCE_M,
    MIN_OUTLINE_TOLERANCE_PER_M * sumPathLengthsM(paths),
  );
  do {
    paths = paths.map(path => simplifyPath(path, toleranceM));
    toleranceM *= OUTLINE_TOLERANCE_GROWTH;
  } while (paths.flat().length > MAX_OUTLINE_POINT_COUNT);
  return paths.map(encodePolyline);
}
