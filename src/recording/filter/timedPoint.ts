import { calculateDistanceM, wrapLongitude } from '../../domain/geometry';
import { MAX_WALK_SPEED_MPS } from '../../domain/walkLimits';
import type { LocationFix } from '../../services/location';
import type { Coordinate } from '../../types/geo';

/** Keeps the speed limit inclusive despite rounding in coordinates and times. */
const SPEED_TOLERANCE_MPS = 0.01;
const MIN_MOVEMENT_M = 4;
/** Movement slower than this is treated as drift, until it exceeds `MAX_DRIFT_M`. */
export const MAX_DRIFT_SPEED_MPS = 0.3;
const MAX_DRIFT_M = 25;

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

/** Returns whether `end` is further from `start` than noise or drift explains. */
export function hasMoved(
  start: TimedPoint,
  end: TimedPoint,
  noiseM: number,
): boolean {
  const driftM = Math.min(
    MAX_DRIFT_SPEED_MPS * calculateElapsedSeconds(start, end),
    MAX_DRIFT_M,
  );
  return (
    calculateDistanceM(start, end) >= Math.max(MIN_MOVEMENT_M, noiseM, driftM)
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
