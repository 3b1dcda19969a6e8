import { calculateDistanceM } from '../../domain/geometry';
import type { TimedLeg } from './LegBuilder';
import { calculateElapsedSeconds, type TimedPoint } from './timedPoint';

const COOLDOWN_MS = 10_000;
const MAX_CONFIRMATION_SECONDS = 120;
/** Confirmation takes this many times the ride's duration, so a false detection costs little. */
const CONFIRMATION_RATIO = 10;
/** A leg that took longer includes waiting, which is no evidence of walking. */
const MAX_LEG_EVIDENCE_SECONDS = 10;
/** The evidence that suffices when the segment ends before walking is confirmed. */
const MIN_FINAL_EVIDENCE_SECONDS = 30;
/** After a ride, faster movement is more likely the same vehicle than a run. */
const MAX_UNAMBIGUOUS_SPEED_MPS = 2;
const MIN_GAP_SECONDS = 20;

function hasAmbiguousSpeed({ start, end, durationSeconds }: TimedLeg): boolean {
  return (
    calculateDistanceM(start, end) > MAX_UNAMBIGUOUS_SPEED_MPS * durationSeconds
  );
}

function calculateEvidenceSeconds(legs: readonly TimedLeg[]): number {
  return legs.reduce(
    (sum, leg) => sum + Math.min(leg.durationSeconds, MAX_LEG_EVIDENCE_SECONDS),
    0,
  );
}

/**
 * Withholds legs after a ride until walking is confirmed. A bus in traffic
 * moves at walking pace too, but not for long before it speeds up again.
 */
export class RideGuard {
  private rideSeconds = 0;
  private cooldownEndMs = -Infinity;
  private withheldLegs: TimedLeg[] = [];

  /** True from a ride until walking is confirmed. */
  isRideSuspected(): boolean {
    return this.rideSeconds > 0;
  }

  isInCooldown(timeMs: number): boolean {
    return timeMs < this.cooldownEndMs;
  }

  /** Returns whether the gap between two consecutive fixes continues a ride, as in a tunnel. */
  isRideGap(start: TimedPoint, end: TimedPoint): boolean {
    const seconds = calculateElapsedSeconds(start, end);
    return (
      this.isRideSuspected() &&
      seconds > MIN_GAP_SECONDS &&
      calculateDistanceM(start, end) > MAX_UNAMBIGUOUS_SPEED_MPS * seconds
    );
  }

  /** Returns the withheld legs that count if the segment ends now: the latest at walking pace. */
  getFinalLegs(): TimedLeg[] {
    const legs = this.withheldLegs.slice(
      this.withheldLegs.map(hasAmbiguousSpeed).lastIndexOf(true) + 1,
    );
    return calculateEvidenceSeconds(legs) >= MIN_FINAL_EVIDENCE_SECONDS
      ? legs
      : [];
  }

  /** Records that the `durationSeconds` up to `timeMs` were not walked, and drops withheld legs. */
  recordRide(timeMs: number, durationSeconds: number): void {
    this.rideSeconds += durationSeconds;
    this.cooldownEndMs = timeMs + COOLDOWN_MS;
    this.withheldLegs = [];
  }

  /** Returns the legs that are now confirmed: none, or all up to `leg`. */
  submitLeg(leg: TimedLeg): TimedLeg[] {
    this.withheldLegs.push(leg);
    const requiredSeconds = Math.min(
      CONFIRMATION_RATIO * this.rideSeconds,
      MAX_CONFIRMATION_SECONDS,
    );
    if (calculateEvidenceSeconds(this.withheldLegs) < requiredSeconds) {
      return [];
    }
    this.rideSeconds = 0;
    return this.withheldLegs.splice(0);
  }
}
