import { calculateDistanceM, wrapLongitude } from '../../domain/geometry';
import { MAX_WALK_SPEED_MPS } from '../../domain/walkLimits';
import type { LocationFix } from '../../services/location';
import type { Coordinate } from '../../types/geo';

/** Keeps the speed limit inclusive despite rounding in coordinates and times. */
const SPEED_TOLERANCE_MPS = 0.01;

export interface TimedPoint extends Coordinate {
  /** GPS time, from which speeds are derived. It can step in either direction. */
  timeMs: number;
  /** The time since the start of the segment, which the track stores. It never decreases. */
  timeOffsetMs: number;
}

export interface TimedFix extends TimedPoint, LocationFix {}

export function calculateElapsedSeconds(
  start: TimedPoint,
  end: TimedPoint,
): number {
  return (end.timeMs - start.timeMs) / 1000;
}

/** Returns how far `end` is beyond the range of a walker who leaves `start`. Negative within range. */
export function calculateExcessDistanceM(
  start: TimedPoint,
  end: TimedPoint,
): number {
  const maxSpeedMps = MAX_WALK_SPEED_MPS + SPEED_TOLERANCE_MPS;
  return (
    calculateDistanceM(start, end) -
    maxSpeedMps * calculateElapsedSeconds(start, end)
  );
}

/** Interpolates time along with position, so that speeds between results stay true. */
export function interpolatePoint(
  start: TimedPoint,
  end: TimedPoint,
  fraction: number,
): TimedPoint {
  const longitudeDelta = wrapLongitude(end.longitude - start.longitude);
  return {
    latitude: start.latitude + fraction * (end.latitude - start.latitude),
    longitude: wrapLongitude(start.longitude + fraction * longitudeDelta),
    timeMs: start.timeMs + fraction * (end.timeMs - start.timeMs),
    timeOffsetMs:
      start.timeOffsetMs + fraction * (end.timeOffsetMs - start.timeOffsetMs),
  };
}
