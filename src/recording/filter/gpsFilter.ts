import {
  applyOffset,
  calculateDistanceM,
  calculateOffset,
} from '../../domain/geometry';
import { roundCoordinate } from '../../domain/polyline';
import { MAX_WALK_SPEED_MPS } from '../../domain/walkLimits';
import type { LocationFix } from '../../services/location';
import type { Coordinate } from '../../types/geo';
import type { RouteLeg } from '../walkTrack';

const MAX_ACCURACY_M = 50;
const MIN_STEP_M = 10;
const SMOOTHING_WINDOW_MS = 8000;
const RIDE_TIMEOUT_MS = 60_000;

interface TimedPoint {
  coordinate: Coordinate;
  timeMs: number;
}

function isWalkable(
  start: TimedPoint,
  end: TimedPoint,
  marginM: number,
): boolean {
  const maxDistanceM =
    (MAX_WALK_SPEED_MPS * (end.timeMs - start.timeMs)) / 1000;
  return (
    calculateDistanceM(start.coordinate, end.coordinate) <=
    maxDistanceM + marginM
  );
}

function calculateMean(points: TimedPoint[]): TimedPoint {
  const origin = points[0];
  const sum = { x: 0, y: 0, timeMs: 0 };
  for (const { coordinate, timeMs } of points) {
    const { x, y } = calculateOffset(origin.coordinate, coordinate);
    sum.x += x / points.length;
    sum.y += y / points.length;
    sum.timeMs += (timeMs - origin.timeMs) / points.length;
  }
  return {
    coordinate: roundCoordinate(applyOffset(origin.coordinate, sum)),
    timeMs: origin.timeMs + sum.timeMs,
  };
}

/** Turns the fixes of one segment into route legs. */
export class GpsFilter {
  private window: TimedPoint[] = [];
  private anchor: TimedPoint | null = null;
  private rideEndMs = -Infinity;
  private outlierCount = 0;

  getPosition(): Coordinate | null {
    return this.window.at(-1)?.coordinate ?? null;
  }

  addFix(fix: LocationFix): RouteLeg[] {
    if (!(fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M)) {
      return [];
    }
    const point = { coordinate: roundCoordinate(fix), timeMs: fix.timeMs };
    const previousPoint = this.window.at(-1);
    if (previousPoint && !isWalkable(previousPoint, point, MAX_ACCURACY_M)) {
      if (++this.outlierCount < 3) {
        return [];
      }
      this.window = [];
      this.anchor = null;
    }
    this.outlierCount = 0;
    this.window = [...this.window, point].filter(
      ({ timeMs }) => fix.timeMs - timeMs <= SMOOTHING_WINDOW_MS,
    );
    const mean = calculateMean(this.window);
    const anchor = (this.anchor ??= mean);
    if (
      calculateDistanceM(anchor.coordinate, mean.coordinate) <
      Math.max(MIN_STEP_M, fix.accuracyM)
    ) {
      return [];
    }
    this.anchor = mean;
    if (!isWalkable(anchor, mean, 1)) {
      this.rideEndMs = fix.timeMs + RIDE_TIMEOUT_MS;
    }
    return fix.timeMs < this.rideEndMs
      ? []
      : [{ start: anchor.coordinate, end: mean.coordinate }];
  }

  /** Returns the legs that complete the route if the segment ends now. */
  getPendingLegs(): RouteLeg[] {
    const point = this.window.at(-1);
    return this.anchor &&
      point &&
      point.timeMs >= this.rideEndMs &&
      calculateDistanceM(this.anchor.coordinate, point.coordinate) > 0 &&
      isWalkable(this.anchor, point, 1)
      ? [{ start: this.anchor.coordinate, end: point.coordinate }]
      : [];
  }
}
