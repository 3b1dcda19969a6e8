import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { z } from 'zod/v3';
import type { Coordinate } from '../types/geo';
import type { Adjustment, TrackSegment, WalkRange } from '../types/walk';
import { decodePolyline, encodePolyline } from './polyline';
import { measureTrack } from './track';

export const storedAdjustmentSchema = z
  .object({
    startedAtMs: z.number().nullable(),
    endedAtMs: z.number().nullable(),
  })
  .nullable()
  .default(null);

type WalkStart = Pick<WalkRange, 'localTime' | 'startedAtMs'>;

export interface TimedCoordinate extends Coordinate {
  timeMs: number;
}

/** Version 1.0.0 recorded routes without times. A track without a route needs none. */
export function canAdjustTrack(track: readonly TrackSegment[]): boolean {
  return track.every(
    ({ polylines, timeOffsetsS }) => timeOffsetsS || polylines.length === 0,
  );
}

export function decodeTimedPaths({
  startedAtMs,
  endedAtMs,
  polylines,
  timeOffsetsS = [],
}: TrackSegment): TimedCoordinate[][] {
  return timeOffsetsS.map((offsetsS, pathIndex) =>
    decodePolyline(polylines[pathIndex]).map(
      ({ latitude, longitude }, index) => ({
        latitude,
        longitude,
        // The last offset may be rounded up, past the end of its segment.
        timeMs: Math.min(startedAtMs + 1000 * offsetsS[index], endedAtMs),
      }),
    ),
  );
}

function cropSegment(
  segment: TrackSegment,
  adjustment: Adjustment,
): TrackSegment | null {
  const startedAtMs = Math.max(
    segment.startedAtMs,
    adjustment.startedAtMs ?? -Infinity,
  );
  const endedAtMs = Math.min(
    segment.endedAtMs,
    adjustment.endedAtMs ?? Infinity,
  );
  if (startedAtMs >= endedAtMs) {
    return null;
  }
  const paths = decodeTimedPaths(segment)
    .map(path =>
      path.filter(({ timeMs }) => timeMs >= startedAtMs && timeMs <= endedAtMs),
    )
    .filter(path => path.length >= 2);
  return {
    startedAtMs,
    endedAtMs,
    polylines: paths.map(encodePolyline),
    timeOffsetsS: paths.map(path =>
      path.map(({ timeMs }) => Math.floor((timeMs - startedAtMs) / 1000)),
    ),
  };
}

/**
 * Returns the selected time of `track`, with the points recorded in it. Both ends are inclusive,
 * and no point is interpolated. test-data/adjustment-cases.json keeps this equal to the server's rule.
 */
export function cropTrack(
  track: readonly TrackSegment[],
  adjustment: Adjustment | null,
): readonly TrackSegment[] {
  return adjustment
    ? track.flatMap(segment => cropSegment(segment, adjustment) ?? [])
    : track;
}

/** Returns `HH:mm` at an instant of a walk, in the time zone where it started. */
export function getLocalTime(
  { localTime, startedAtMs }: WalkStart,
  timeMs: number,
): string {
  const [hours, minutes] = localTime.split(':').map(Number);
  const shiftMinutes =
    Math.floor(timeMs / millisecondsInMinute) -
    Math.floor(startedAtMs / millisecondsInMinute);
  const minuteOfDay =
    (60 * hours + minutes + shiftMinutes + minutesInDay) % minutesInDay;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}

/** Returns the fields that `walk` has with `adjustment`. `track` is its whole recording. */
export function calculateWalkRange(
  walk: WalkStart,
  track: readonly TrackSegment[],
  adjustment: Adjustment | null,
): WalkRange {
  const segments = cropTrack(track, adjustment);
  if (segments.length === 0 || (adjustment && !canAdjustTrack(track))) {
    throw new RangeError(
      'adjustment must leave part of a segment, and requires timeOffsetsS',
    );
  }
  const { startedAtMs } = segments[0];
  return {
    adjustment,
    localTime: getLocalTime(walk, startedAtMs),
    startedAtMs,
    endedAtMs: segments[segments.length - 1].endedAtMs,
    ...measureTrack(segments),
  };
}
