import { format } from 'date-fns/format';
import { v4 as createUuid } from 'uuid';
import { applyOffset } from '../../src/domain/geometry';
import { encodePolyline } from '../../src/domain/polyline';
import { scoreWalk } from '../../src/domain/scoring';
import { createOutline, measureTrack } from '../../src/domain/track';
import type { LocationFix } from '../../src/services/location';
import type { Coordinate } from '../../src/types/geo';
import type {
  FinishedWalk,
  PrayerMarker,
  SavedWalk,
  TrackSegment,
} from '../../src/types/walk';
import { formatLocalDate } from '../../src/utils/format';

export const GALWAY: Coordinate = { latitude: 53.2707, longitude: -9.0568 };
export const DEFAULT_START_MS = Date.parse('2027-01-07T08:00:00Z');

export function moveNorth(origin: Coordinate, distanceM: number): Coordinate {
  return applyOffset(origin, { x: 0, y: distanceM });
}

/** A straight line north that measures exactly `distanceM`. With 0 it has no route. */
export function buildSegment({
  start = GALWAY,
  startedAtMs = DEFAULT_START_MS,
  distanceM = 2400,
  movingSeconds = 1200,
} = {}): TrackSegment {
  // The extra half metre absorbs coordinate rounding before the total is floored.
  const path = [0, distanceM / 2, distanceM + 0.5].map(offsetM =>
    moveNorth(start, offsetM),
  );
  return {
    startedAtMs,
    endedAtMs: startedAtMs + movingSeconds * 1000,
    polylines: distanceM === 0 ? [] : [encodePolyline(path)],
  };
}

/** A point every minute and 80 m north for `walkingMinutes`, then none for `standingMinutes`. */
export function buildTimedSegment({
  start = GALWAY,
  startedAtMs = DEFAULT_START_MS,
  walkingMinutes = 30,
  standingMinutes = 0,
} = {}): TrackSegment {
  const minutes = Array.from(
    { length: walkingMinutes + 1 },
    (_, minute) => minute,
  );
  return {
    startedAtMs,
    endedAtMs: startedAtMs + (walkingMinutes + standingMinutes) * 60_000,
    // The extra centimetres absorb coordinate rounding before the total is floored.
    polylines: [
      encodePolyline(minutes.map(minute => moveNorth(start, 80.02 * minute))),
    ],
    timeOffsetsS: [minutes.map(minute => 60 * minute)],
  };
}

/**
 * Defaults to 2.4 km in 20 minutes. The track follows `startedAtMs`,
 * `distanceM` and `movingSeconds`, or those follow `track`.
 */
export function buildFinishedWalk(
  overrides: Partial<FinishedWalk> = {},
): FinishedWalk {
  const track = overrides.track ?? [buildSegment(overrides)];
  const { startedAtMs } = track[0];
  return {
    localId: createUuid(),
    source: 'recorded',
    timeZone: 'Europe/Dublin',
    localDate: formatLocalDate(startedAtMs),
    localTime: format(startedAtMs, 'HH:mm'),
    startedAtMs,
    endedAtMs: track[track.length - 1].endedAtMs,
    ...measureTrack(track),
    focus: null,
    note: null,
    markers: [],
    track,
    ...overrides,
  };
}

/** A synced, unshared history entry, scored as the first walk of its date. */
export function buildSavedWalk(overrides: Partial<SavedWalk> = {}): SavedWalk {
  const { track, ...details } = buildFinishedWalk(overrides);
  return {
    ...details,
    ...scoreWalk(details, []),
    isScoreConfirmed: true,
    isShared: false,
    groupIds: [],
    outline: createOutline(track),
    syncState: 'synced',
    syncErrorCode: null,
    newlyCoveredTowns: [],
    streetNames: [],
    adjustment: null,
    ...overrides,
  };
}

export function buildMarker(
  overrides: Partial<PrayerMarker> = {},
): PrayerMarker {
  return {
    id: createUuid(),
    ...GALWAY,
    createdAtMs: DEFAULT_START_MS,
    text: null,
    isAnswered: false,
    ...overrides,
  };
}

/** Exact fixes on a line north, from `startMs` to `durationSeconds` later inclusive. */
export function generateLineFixes({
  start = GALWAY,
  startMs = DEFAULT_START_MS,
  durationSeconds = 600,
  speedMps = 1.4,
  intervalSeconds = 1,
  accuracyM = 5,
} = {}): LocationFix[] {
  const fixCount = Math.floor(durationSeconds / intervalSeconds) + 1;
  return Array.from({ length: fixCount }, (_, index) => ({
    ...moveNorth(start, index * intervalSeconds * speedMps),
    timeMs: startMs + index * intervalSeconds * 1000,
    accuracyM,
    speedMps: null,
  }));
}
