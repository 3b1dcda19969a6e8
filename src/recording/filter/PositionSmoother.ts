import { calculateDistanceM } from '../../domain/geometry';
import {
  calculateElapsedSeconds,
  interpolatePoint,
  type TimedFix,
  type TimedPoint,
} from './timedPoint';

/** Just under 2 s, so that a 1 Hz receiver gives every second fix despite jitter. */
const SCATTER_SAMPLE_SECONDS = 1.9;
const SCATTER_SAMPLE_WEIGHT = 0.1;
/** The scatter at which the noise equals the reported accuracy. */
const NOMINAL_SCATTER_M = 1;
const MIN_NOISE_FACTOR = 0.5;
const MAX_NOISE_FACTOR = 3;
const MAX_NOISE_M = 50;
/** The time constant is the time in which this speed covers the maximum lag. */
const SETTLING_SPEED_MPS = 1;

/**
 * An exponential moving average of fixes, as strong as they are noisy. Phones
 * report much the same accuracy in a park and between tall buildings, so it is
 * scaled by the scatter: how far fixes lie from the line between their neighbours.
 */
export class PositionSmoother {
  private position: TimedPoint;
  private latestFix: TimedFix;
  private scatterM = NOMINAL_SCATTER_M;
  private olderSample: TimedPoint | null = null;
  private newerSample: TimedPoint;

  constructor(firstFix: TimedFix) {
    this.position = firstFix;
    this.latestFix = firstFix;
    this.newerSample = firstFix;
  }

  /** Returns the smoothed position and time, with the latest accuracy and speed. */
  getPosition(): TimedFix {
    return { ...this.latestFix, ...this.position };
  }

  getLatestFix(): TimedFix {
    return this.latestFix;
  }

  getNoiseM(): number {
    const factor = Math.min(
      Math.max(this.scatterM / NOMINAL_SCATTER_M, MIN_NOISE_FACTOR),
      MAX_NOISE_FACTOR,
    );
    return Math.min(factor * this.latestFix.accuracyM, MAX_NOISE_M);
  }

  addFix(fix: TimedFix): void {
    const elapsedSeconds = calculateElapsedSeconds(this.latestFix, fix);
    this.latestFix = fix;
    this.updateScatter(fix);

    // Bounding the lag in metres keeps a jogger's corners as sharp as a walker's.
    const maxLagM = this.getNoiseM() / 2;
    const gain = Math.max(
      1 - Math.exp((-elapsedSeconds * SETTLING_SPEED_MPS) / maxLagM),
      1 - maxLagM / calculateDistanceM(this.position, fix),
    );
    this.position = interpolatePoint(this.position, fix, gain);
  }

  private updateScatter(fix: TimedFix): void {
    const { olderSample, newerSample } = this;
    if (calculateElapsedSeconds(newerSample, fix) < SCATTER_SAMPLE_SECONDS) {
      return;
    }
    if (olderSample) {
      const spanSeconds = calculateElapsedSeconds(olderSample, fix);
      const expectedPoint = interpolatePoint(
        olderSample,
        fix,
        calculateElapsedSeconds(olderSample, newerSample) / spanSeconds,
      );
      // Between sparse fixes, real turns explain more of the deviation.
      const deviationM =
        calculateDistanceM(expectedPoint, newerSample) *
        Math.sqrt((2 * SCATTER_SAMPLE_SECONDS) / spanSeconds);
      this.scatterM += SCATTER_SAMPLE_WEIGHT * (deviationM - this.scatterM);
    }
    this.olderSample = newerSample;
    this.newerSample = fix;
  }
}
