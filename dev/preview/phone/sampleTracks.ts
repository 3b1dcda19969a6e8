import type { LocationFix } from '../../../src/services/location';
import type { Coordinate } from '../../../src/types/geo';
import { createStreetRoute } from '../../streets/createStreetRoute';
import { getCoordinateAtDistance } from '../../streets/samplePath';
import { BELFAST, DUBLIN, GALWAY } from '../../streets/cities';

const WALKING_SPEED_MPS = 1.27;
const ACCURACY_M = 5;

export const SAMPLE_TRACKS = {
  belfast: { label: 'Belfast, 2.4 km', start: BELFAST, distanceM: 2450 },
  galway: { label: 'Galway, 0.8 km', start: GALWAY, distanceM: 820 },
  dublin: { label: 'Dublin, 5.2 km', start: DUBLIN, distanceM: 5280 },
};

export type SampleTrackId = keyof typeof SAMPLE_TRACKS;

export interface TrackOptions {
  distanceM: number;
  /** The distance along the path at which the track begins. */
  offsetM?: number;
  /** Defaults to the duration at `WALKING_SPEED_MPS`. */
  minutes?: number;
  accuracyM?: number;
}

/** Returns one fix a second along `path`, with times that start at 0. */
export function createTrack(
  path: Coordinate[],
  {
    distanceM,
    offsetM = 0,
    minutes = distanceM / WALKING_SPEED_MPS / 60,
    accuracyM = ACCURACY_M,
  }: TrackOptions,
): LocationFix[] {
  const durationSeconds = Math.round(minutes * 60);
  const speedMps = distanceM / durationSeconds;
  return Array.from({ length: durationSeconds + 1 }, (_, second) => ({
    ...getCoordinateAtDistance(path, offsetM + second * speedMps),
    timeMs: second * 1000,
    accuracyM,
    speedMps,
  }));
}

export function createSampleTrack(id: SampleTrackId): LocationFix[] {
  const { start, distanceM } = SAMPLE_TRACKS[id];
  const path = createStreetRoute({ start, distanceM });
  return createTrack(path, { distanceM });
}
