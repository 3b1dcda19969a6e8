import type { Coordinate } from '../types/geo';
import type { WalkDetails, TrackSegment } from '../types/walk';
import { calculatePathLengthM, simplifyPath } from './geometry';
import { decodePolyline, encodePolyline } from './polyline';

const MAX_OUTLINE_POINT_COUNT = 48;
/** A simplified path keeps at least 2 points, so this makes the point limit reachable. */
const MAX_OUTLINE_PATH_COUNT = 16;
const MIN_OUTLINE_TOLERANCE_M = 3;
const OUTLINE_TOLERANCE_GROWTH = 1.5;

export type WalkTotals = Pick<WalkDetails, 'distanceM' | 'movingSeconds'>;

/** Returns the paths that have at least 2 points. None means "Route unavailable". */
export function decodeTrack(track: readonly TrackSegment[]): Coordinate[][] {
  return track
    .flatMap(segment => segment.polylines)
    .map(decodePolyline)
    .filter(path => path.length >= 2);
}

/** Derives the totals as the server does: each is summed, then rounded down. */
export function measureTrack(track: readonly TrackSegment[]): WalkTotals {
  const distanceM = decodeTrack(track).reduce(
    (sum, path) => sum + calculatePathLengthM(path),
    0,
  );
  const movingMs = track.reduce(
    (sum, segment) => sum + (segment.endedAtMs - segment.startedAtMs),
    0,
  );
  return {
    distanceM: Math.floor(distanceM),
    movingSeconds: Math.floor(movingMs / 1000),
  };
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
  let paths = selectLongestPaths(decodeTrack(track), MAX_OUTLINE_PATH_COUNT);
  let toleranceM = MIN_OUTLINE_TOLERANCE_M;
  do {
    paths = paths.map(path => simplifyPath(path, toleranceM));
    toleranceM *= OUTLINE_TOLERANCE_GROWTH;
  } while (paths.flat().length > MAX_OUTLINE_POINT_COUNT);
  return paths.map(encodePolyline);
}
