import { calculateDistanceM } from '../../domain/geometry';
import {
  calculateElapsedSeconds,
  calculateExcessDistanceM,
  hasMoved,
  MAX_DRIFT_SPEED_MPS,
  type TimedPoint,
} from './timedPoint';

const MIN_STATIONARY_SECONDS = 30;
const MIN_SHIFT_M = 20;
/** Too short to cover `MIN_SHIFT_M` on foot. */
const SAMPLE_SECONDS = 4;
/** Added to the noise. A position further from the last accepted point is movement. */
const MAX_SHIFT_M = 100;

/**
 * Withholds positions after a shift: a sudden displacement of a stationary
 * walker. Indoors, a phone's position rests at one place and then at another,
 * whereas a walker who sets off keeps moving.
 */
export class ShiftGuard {
  /** The end of the latest shift, until movement follows it. */
  private shiftedFix: TimedPoint | null = null;

  constructor(private sampledFix: TimedPoint) {}

  /** @param lastPoint The last accepted point. */
  addFix(fix: TimedPoint, lastPoint: TimedPoint): void {
    const { sampledFix } = this;
    const isSudden = calculateDistanceM(sampledFix, fix) >= MIN_SHIFT_M;
    if (
      isSudden &&
      this.isStationary(lastPoint) &&
      !this.isSecondStepAway(fix, lastPoint)
    ) {
      this.shiftedFix = fix;
    }
    if (
      isSudden ||
      calculateElapsedSeconds(sampledFix, fix) >= SAMPLE_SECONDS
    ) {
      this.sampledFix = fix;
    }
  }

  /** Returns whether `position` may be accepted, which ends the shift. */
  confirmPosition(
    position: TimedPoint,
    lastPoint: TimedPoint,
    noiseM: number,
  ): boolean {
    if (
      this.shiftedFix &&
      !hasMoved(this.shiftedFix, position, noiseM) &&
      calculateDistanceM(lastPoint, position) <= MAX_SHIFT_M + noiseM
    ) {
      return false;
    }
    this.shiftedFix = null;
    return true;
  }

  private isStationary(lastPoint: TimedPoint): boolean {
    const seconds = calculateElapsedSeconds(lastPoint, this.sampledFix);
    return (
      this.shiftedFix !== null ||
      (seconds >= MIN_STATIONARY_SECONDS &&
        calculateDistanceM(lastPoint, this.sampledFix) <=
          MAX_DRIFT_SPEED_MPS * seconds)
    );
  }

  /** Between sparse fixes, each step of a walk is as long as a shift. */
  private isSecondStepAway(fix: TimedPoint, lastPoint: TimedPoint): boolean {
    const firstDistanceM = calculateDistanceM(lastPoint, this.sampledFix);
    return (
      this.sampledFix === this.shiftedFix &&
      calculateExcessDistanceM(this.sampledFix, fix) <= 0 &&
      firstDistanceM >= MIN_SHIFT_M &&
      calculateDistanceM(lastPoint, fix) - firstDistanceM >= MIN_SHIFT_M / 2
    );
  }
}
