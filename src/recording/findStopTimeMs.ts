import { millisecondsInMinute } from 'date-fns/constants';
import { canAdjustTrack, decodeTimedPaths } from '../domain/adjustment';
import { calculateDistanceM } from '../domain/geometry';
import { calculateMovingMs } from '../domain/track';
import type { TrackSegment } from '../types/walk';

/** Movement within this distance, as around a house, is not walking. */
export const STOP_RADIUS_M = 60;
/** The last points of an approach are at most this far apart in time. */
const MAX_STEP_INTERVAL_MS = 30_000;
const MAX_APPROACH_MS = 2 * millisecondsInMinute;
const MIN_WALK_MS = millisecondsInMinute;
const DEFAULT_MIN_STILL_MS = 10 * millisecondsInMinute;

/**
 * Returns when the walker reached the end of the route, or null unless
 * `minStillMs` of moving time followed.
 */
export function findStopTimeMs(
  track: readonly TrackSegment[],
  minStillMs = DEFAULT_MIN_STILL_MS,
): number | null {
  const points = track.flatMap(decodeTimedPaths).flat();
  if (points.length === 0 || !canAdjustTrack(track)) {
    return null;
  }
  const lastPoint = points[points.length - 1];
  let index = points.length - 1;
  while (
    index > 0 &&
    calculateDistanceM(points[index - 1], lastPoint) <= STOP_RADIUS_M
  ) {
    index--;
  }
  const approachEndMs = points[index].timeMs + MAX_APPROACH_MS;
  while (
    index < points.length - 1 &&
    points[index + 1].timeMs <=
      Math.min(points[index].timeMs + MAX_STEP_INTERVAL_MS, approachEndMs)
  ) {
    index++;
  }
  const { timeMs } = points[index];
  const walkedMs = calculateMovingMs(track, timeMs);
  const stillMs = calculateMovingMs(track) - walkedMs;
  return walkedMs >= MIN_WALK_MS && stillMs >= minStillMs ? timeMs : null;
}
