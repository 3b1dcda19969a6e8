import { calculateDistanceM } from '../../domain/geometry';
import { roundCoordinate } from '../../domain/polyline';
import type { TrackLeg, TrackPoint } from '../trackPoints';
import {
  calculateElapsedSeconds,
  calculateExcessDistanceM,
  type TimedFix,
} from './timedPoint';

const MIN_LEG_LENGTH_M = 4;
/** Movement slower than this is treated as drift, until it exceeds `MAX_DRIFT_M`. */
const MAX_DRIFT_SPEED_MPS = 0.3;
const MAX_DRIFT_M = 25;
const MIN_FINAL_LEG_LENGTH_M = 0.5;

export interface TimedLeg extends TrackLeg {
  durationSeconds: number;
}

/** Rounds each value to the precision at which it is stored. */
function createTrackPoint(fix: TimedFix): TrackPoint {
  const speedMps = Math.round(10 * (fix.speedMps ?? NaN)) / 10;
  return {
    ...roundCoordinate(fix),
    timeOffsetS: Math.floor(fix.timeOffsetMs / 1000),
    accuracyM: Math.ceil(fix.accuracyM),
    speedMps: Number.isFinite(speedMps) ? speedMps : null,
  };
}

/** Accepts the points of one polyline, ignoring movement that noise or drift explains. */
export class LegBuilder {
  private hasLeg = false;

  constructor(private lastPoint: TimedFix) {}

  addPosition(position: TimedFix, noiseM: number): TimedLeg | null {
    const driftM = Math.min(
      MAX_DRIFT_SPEED_MPS * calculateElapsedSeconds(this.lastPoint, position),
      MAX_DRIFT_M,
    );
    const leg = this.createLeg(
      position,
      Math.max(MIN_LEG_LENGTH_M, noiseM, driftM),
    );
    if (leg) {
      this.lastPoint = position;
      this.hasLeg = true;
    }
    return leg;
  }

  /** Returns the leg that would end the polyline at `position`, without accepting it. */
  getFinalLeg(position: TimedFix): TimedLeg | null {
    return this.hasLeg
      ? this.createLeg(position, MIN_FINAL_LEG_LENGTH_M)
      : null;
  }

  private createLeg(end: TimedFix, minLengthM: number): TimedLeg | null {
    const start = this.lastPoint;
    if (
      calculateDistanceM(start, end) < minLengthM ||
      calculateExcessDistanceM(start, end) > 0
    ) {
      return null;
    }
    return {
      start: createTrackPoint(start),
      end: createTrackPoint(end),
      durationSeconds: calculateElapsedSeconds(start, end),
    };
  }
}
