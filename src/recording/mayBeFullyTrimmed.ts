import { calculateDistanceM } from '../domain/geometry';
import { decodeTrack } from '../domain/track';
import type { TrackSegment } from '../types/walk';

/** A privacy zone has a radius of 250 m, and its centre is within 50 m of an endpoint. */
const MAX_TRIM_DISTANCE_M = 300;

/** Returns whether the privacy zones of the start and the end can cover all of `track`. */
export function mayBeFullyTrimmed(track: readonly TrackSegment[]): boolean {
  const points = decodeTrack(track).flat();
  const endpoints = [points[0], points[points.length - 1]];
  return points.every(point =>
    endpoints.some(
      endpoint => calculateDistanceM(endpoint, point) <= MAX_TRIM_DISTANCE_M,
    ),
  );
}
