import { calculateDistanceM } from '../../domain/geometry';
import {
  calculateElapsedSeconds,
  calculateExcessDistanceM,
  type TimedFix,
} from './timedPoint';

const MAX_ACCURACY_M = 50;
/** Added to the two fixes' accuracies, which phones often understate. */
const OUTLIER_MARGIN_M = 15;
/** This many outliers in a row show that the earlier position was left or was wrong. */
const JUMP_FIX_COUNT = 3;
/** A larger step back in GPS time is a clock change, not a late delivery. */
const MAX_FIX_DELAY_MS = 30_000;
/** The first fix counts only if a second one confirms it within this time. */
const FIRST_FIX_TIMEOUT_MS = 3 * 60_000;
const MAX_GAP_LENGTH_M = 500;
const MIN_GAP_SECONDS = 30;
const MAX_GAP_SPEED_MPS = 2.5;

/**
 * - `first`: the track starts here; an earlier `first` fix was not confirmed.
 * - `continuous`: it can be reached on foot from the previous valid fix.
 * - `jump`: neither it nor the fixes just before it can, or it ends an unwalked gap.
 */
export type FixClass = 'rejected' | 'first' | 'continuous' | 'jump';

/** iOS reports a negative accuracy for an invalid fix. Each comparison is false for NaN. */
function isUsableFix(fix: TimedFix): boolean {
  return (
    fix.accuracyM > 0 &&
    fix.accuracyM <= MAX_ACCURACY_M &&
    Math.abs(fix.latitude) <= 90 &&
    Math.abs(fix.longitude) <= 180 &&
    Number.isFinite(fix.timeMs)
  );
}

/** Returns whether a signal gap is too long or too fast to count as a straight line on foot. */
function isUnwalkedGap(start: TimedFix, end: TimedFix): boolean {
  const lengthM = calculateDistanceM(start, end);
  const seconds = calculateElapsedSeconds(start, end);
  return (
    lengthM > MAX_GAP_LENGTH_M ||
    (seconds > MIN_GAP_SECONDS && lengthM > MAX_GAP_SPEED_MPS * seconds)
  );
}

/** Rejects inaccurate, repeated, stale and outlying fixes. */
export class FixValidator {
  private previousFix: TimedFix | null = null;
  private isConfirmed = false;
  private outliers: TimedFix[] = [];

  classifyFix(fix: TimedFix): FixClass {
    if (!isUsableFix(fix) || this.isLateFix(fix)) {
      return 'rejected';
    }
    const fixClass = this.compareWithPreviousFix(fix);
    if (fixClass === 'rejected') {
      this.outliers.push(fix);
    } else {
      this.previousFix = fix;
      this.isConfirmed = fixClass !== 'first';
      this.outliers = [];
    }
    return fixClass;
  }

  private isLateFix({ timeMs }: TimedFix): boolean {
    return [this.previousFix, ...this.outliers].some(
      fix =>
        fix && timeMs <= fix.timeMs && timeMs >= fix.timeMs - MAX_FIX_DELAY_MS,
    );
  }

  private compareWithPreviousFix(fix: TimedFix): FixClass {
    const { previousFix } = this;
    if (!previousFix) {
      return 'first';
    }
    // A first fix that is older than the segment came from the platform's cache.
    const maxFirstFixAgeMs = Math.min(
      fix.timeOffsetMs + MAX_FIX_DELAY_MS,
      FIRST_FIX_TIMEOUT_MS,
    );
    if (
      !this.isConfirmed &&
      fix.timeMs - previousFix.timeMs > maxFirstFixAgeMs
    ) {
      return 'first';
    }
    const isOutlier = this.isOutlier(fix, previousFix);
    if (isOutlier && this.outliers.length + 1 < JUMP_FIX_COUNT) {
      return 'rejected';
    }
    if (!isOutlier && !isUnwalkedGap(previousFix, fix)) {
      return 'continuous';
    }
    return this.isConfirmed ? 'jump' : 'first';
  }

  private isOutlier(fix: TimedFix, previousFix: TimedFix): boolean {
    const marginM = OUTLIER_MARGIN_M + previousFix.accuracyM + fix.accuracyM;
    if (calculateExcessDistanceM(previousFix, fix) > marginM) {
      return true;
    }
    // Time alone brings any position into range, so a fix beside an outlier is one too.
    const lastOutlier = this.outliers.at(-1);
    return (
      lastOutlier !== undefined &&
      calculateDistanceM(lastOutlier, fix) <
        calculateDistanceM(previousFix, fix) - marginM
    );
  }
}
