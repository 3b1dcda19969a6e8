import { calculateDistanceM } from '../../domain/geometry';
import { roundCoordinate } from '../../domain/polyline';
import type { RouteLeg } from '../WalkTrack';
import {
  calculateElapsedSeconds,
  calculateExcessDistanceM,
  type TimedPoint,
} from './timedPoint';

const MIN_LEG_LENGTH_M = 4;
/** Movement slower than this is treated as drift, until it exceeds `MAX_DRIFT_M`. */
const MAX_DRIFT_SPEED_MPS = 0.3;
const MAX_DRIFT_M = 25;
const MIN_FINAL_LEG_LENGTH_M = 0.5;

export interface TimedLeg extends RouteLeg {
  durationSeconds: number;
}

/** Accepts the points of one polyline, ignoring movement that noise or drift explains. */
export class LegBuilder {
  private hasLeg = false;

  constructor(private lastPoint: TimedPoint) {}

  addPosition(position: TimedPoint, noiseM: number): TimedLeg | null {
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
  getFinalLeg(position: TimedPoint): TimedLeg | null {
    return this.hasLeg
      ? this.createLeg(position, MIN_FINAL_LEG_LENGTH_M)
      : null;
  }

  private createLeg(end: TimedPoint, minLengthM: number): TimedLeg | null {
    const start = this.lastPoint;
    if (
      calculateDistanceM(start, end) < minLengthM ||
      calculateExcessDistanceM(start, end) > 0
    ) {
      return null;
    }
    return {
      start: roundCoordinate(start),
      end: roundCoordinate(end),
      durationSeconds: calculateElapsedSeconds(start, end),
    };
  }
}
