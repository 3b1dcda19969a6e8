import { v4 as createUuid } from 'uuid';
import type { ApiClient } from '../../src/api/createApiClient';
import { upsertWalk, type Walk } from '../../src/api/generated';
import {
  formatTimestamp,
  serializeMarker,
  serializeSegment,
} from '../../src/api/walkConversion';
import { calculateDistanceM } from '../../src/domain/geometry';
import { encodePolyline } from '../../src/domain/polyline';
import { measureTrack } from '../../src/domain/track';
import type { Coordinate } from '../../src/types/geo';
import type { FinishedWalk, SaveOptions } from '../../src/types/walk';
import { BELFAST } from '../streets/cities';
import { createStreetRoute } from '../streets/createStreetRoute';
import { getCoordinateAtDistance } from '../streets/samplePath';
import { formatLocalStart } from './formatLocalStart';

const SAMPLE_TIME_ZONE = 'Europe/Dublin';
const METERS_PER_MINUTE = 75;
/** Rounding the coordinates must not bring the measured distance below `distanceM`. */
const ROUNDING_MARGIN_M = 0.5;

export interface SampleWalkOptions {
  startedAtMs: number;
  localId?: string;
  /** 0 gives a walk without a route. */
  distanceM?: number;
  minutes?: number;
  start?: Coordinate;
  /** Selects one of the routes from `start`. */
  seed?: string;
  focus?: string | null;
  note?: string | null;
  /** They are spaced evenly along the route. */
  markers?: { text: string | null; isAnswered?: boolean }[];
}

/** Returns the time of each point of `path` at a steady pace. */
function calculateTimeOffsetsS(
  path: Coordinate[],
  durationS: number,
): number[] {
  const offsetsM = [0];
  for (let index = 1; index < path.length; index++) {
    offsetsM.push(
      offsetsM[index - 1] + calculateDistanceM(path[index - 1], path[index]),
    );
  }
  const lengthM = offsetsM[path.length - 1];
  return offsetsM.map(offsetM => Math.round((durationS * offsetM) / lengthM));
}

/** Returns a walk along the preview's streets. */
export function createSampleWalk({
  startedAtMs,
  localId = createUuid(),
  distanceM = 2400,
  minutes = distanceM / METERS_PER_MINUTE,
  start = BELFAST,
  seed = String(distanceM),
  focus = null,
  note = null,
  markers = [],
}: SampleWalkOptions): FinishedWalk {
  const durationMs = Math.round(minutes * 60) * 1000;
  const endedAtMs = startedAtMs + durationMs;
  const path = createStreetRoute({
    start,
    distanceM: distanceM + ROUNDING_MARGIN_M,
    seed,
  });
  const paths = distanceM > 0 ? [path] : [];
  const track = [
    {
      startedAtMs,
      endedAtMs,
      polylines: paths.map(encodePolyline),
      timeOffsetsS: paths.map(points =>
        calculateTimeOffsetsS(points, durationMs / 1000),
      ),
    },
  ];

  return {
    ...measureTrack(track),
    source: 'recorded',
    localId,
    timeZone: SAMPLE_TIME_ZONE,
    ...formatLocalStart(startedAtMs, SAMPLE_TIME_ZONE),
    startedAtMs,
    endedAtMs,
    focus,
    note,
    track,
    markers: markers.map(({ text, isAnswered = false }, index) => {
      const fraction = (index + 1) / (markers.length + 1);
      return {
        ...getCoordinateAtDistance(path, distanceM * fraction),
        id: createUuid(),
        createdAtMs: startedAtMs + Math.round(durationMs * fraction),
        text,
        isAnswered,
      };
    }),
  };
}

export async function uploadSampleWalk(
  api: ApiClient,
  options: SampleWalkOptions & SaveOptions,
): Promise<Walk> {
  const walk = createSampleWalk(options);
  const { data } = await upsertWalk({
    client: api,
    path: { local_id: walk.localId },
    body: {
      time_zone: walk.timeZone,
      focus: walk.focus,
      note: walk.note,
      shared: options.isShared,
      group_ids: options.groupIds,
      updated_at: formatTimestamp(walk.endedAtMs),
      segments: walk.track.map(serializeSegment),
      markers: walk.markers.map(serializeMarker),
    },
  });
  return data;
}
