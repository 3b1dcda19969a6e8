import { calculateDistanceM } from '../../domain/geometry';
import { roundCoordinate } from '../../domain/polyline';
import type { TrackLeg, TrackPoint } from '../trackPoints';
import { ShiftGuard } from './ShiftGuard';
import {
  calculateElapsedSeconds,
  calculateExcessDistanceM,
  hasMoved,
  type TimedFix,
} from './timedPoint';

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

/** Accepts the points of one polyline, ignoring movement that noise, drift or a shift explains. */
export class LegBuilder {
  private readonly shiftGuard: ShiftGuard;
  private hasLeg = false;

  constructor(private lastPoint: TimedFix) {
    this.shiftGuard = new ShiftGuard(lastPoint);
  }

  /** @param position The smoothed position after `fix`. */
  addFix(fix: TimedFix, position: TimedFix, noiseM: number): TimedLeg | null {
    const { shiftGuard, lastPoint } = this;
    shiftGuard.addFix(fix, lastPoint);
    const isMovement =
      shiftGuard.confirmPosition(position, lastPoint, noiseM) &&
      hasMoved(lastPoint, position, noiseM);
    const leg = isMovement ? this.createLeg(position) : null;
    if (leg) {
      this.lastPoint = position;
      this.hasLeg = true;
    }
    return leg;
  }

  /** Returns the leg that would end the polyline at `fix`, without accepting it. */
  getFinalLeg(fix: TimedFix): TimedLeg | null {
    return this.hasLeg &&
      calculateDistanceM(this.lastPoint, fix) >= MIN_FINAL_LEG_LENGTH_M
      ? this.createLeg(fix)
      : null;
  }

  /** Returns null above the speed limit. */
  private createLeg(end: TimedFix): TimedLeg | null {
    const start = this.lastPoint;
    if (calculateExcessDistanceM(start, end) > 0) {
      return null;
    }
    return {
      start: createTrackPoint(start),
      end: createTrackPoint(end),
      durationSeconds: calculateElapsedSeconds(start, end),
    };
  }
}
