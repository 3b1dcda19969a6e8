import { calculateDistanceM } from '../domain/geometry';
import { decodePolyline, encodePolyline } from '../domain/polyline';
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

/** A path that was stored without times has only coordinates. */
export type TrackPath = (TrackPoint | Coordinate)[];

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

function hasTimes(path: TrackPath): path is TrackPoint[] {
  return path.every(point => 'timeOffsetS' in point);
}

export function encodeSegment({
  paths,
  ...times
}: DecodedSegment): TrackSegment {
  const segment = { ...times, polylines: paths.map(encodePolyline) };
  if (!paths.every(hasTimes)) {
    return segment;
  }
  return {
    ...segment,
    timeOffsetsS: paths.map(path => path.map(point => point.timeOffsetS)),
    accuraciesM: paths.map(path => path.map(point => point.accuracyM)),
    speedsMps: paths.map(path => path.map(point => point.speedMps)),
  };
}

export function decodeSegment({
  startedAtMs,
  endedAtMs,
  polylines,
  timeOffsetsS,
  accuraciesM,
  speedsMps,
}: TrackSegment): DecodedSegment {
  const paths = polylines.map(decodePolyline);
  if (!timeOffsetsS || !accuraciesM || !speedsMps) {
    return { startedAtMs, endedAtMs, paths };
  }
  return {
    startedAtMs,
    endedAtMs,
    paths: paths.map((path, pathIndex) =>
      path.map((coordinate, pointIndex) => ({
        ...coordinate,
        timeOffsetS: timeOffsetsS[pathIndex][pointIndex],
        accuracyM: accuraciesM[pathIndex][pointIndex],
        speedMps: speedsMps[pathIndex][pointIndex],
      })),
    ),
  };
}
