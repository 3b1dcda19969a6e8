import { calculateDistanceM } from '../domain/geometry';
import { encodePolyline } from '../domain/polyline';
import type { Coordinate } from '../types/geo';
import type { TrackSegment } from '../types/walk';

export interface TrackPoint extends Coordinate {
  /** Whole seconds since the start of the segment. */
  timeOffsetS: number;
  accuracyM: number;
  speedMps: number | null;
}

/** The line between two accepted points. It continues the path that ends at its `start`. */
export interface TrackLeg {
  start: TrackPoint;
  end: TrackPoint;
}

export type TrackPath = TrackPoint[];

export interface DecodedSegment {
  startedAtMs: number;
  endedAtMs: number;
  paths: TrackPath[];
}

export function measureLegsM(legs: readonly TrackLeg[]): number {
  return legs.reduce(
    (sum, { start, end }) => sum + calculateDistanceM(start, end),
    0,
  );
}

export function encodeSegment({
  paths,
  ...times
}: DecodedSegment): TrackSegment {
  return {
    ...times,
    polylines: paths.map(encodePolyline),
    timeOffsetsS: paths.map(path => path.map(point => point.timeOffsetS)),
    accuraciesM: paths.map(path => path.map(point => point.accuracyM)),
    speedsMps: paths.map(path => path.map(point => point.speedMps)),
  };
}
