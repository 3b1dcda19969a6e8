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
/** Before a ride, faster movement is more likely the vehicle setting off than a run. */
const MIN_DEPARTURE_SPEED_MPS = 2.5;
const MAX_DEPARTURE_SECONDS = 60;
/** A shorter ride or jump is within the error of a weak signal, and is not reported. */
const MIN_OMITTED_DISTANCE_M = 150;

function exceedsSpeed(leg: TimedLeg, speedMps: number): boolean {
  return (
    calculateDistanceM(leg.start, leg.end) > speedMps * leg.durationSeconds
  );
}

function calculateEvidenceSeconds(legs: readonly TimedLeg[]): number {
  return legs.reduce(
    (sum, leg) => sum + Math.min(leg.durationSeconds, MAX_LEG_EVIDENCE_SECONDS),
    0,
  );
}

/** Returns the index from which `legs` may be the start of a ride, or their length. */
function findDepartureIndex(legs: readonly TimedLeg[]): number {
  const departureIndex = legs.findIndex(
    (leg, index) =>
      exceedsSpeed(leg, MIN_DEPARTURE_SPEED_MPS) &&
      calculateEvidenceSeconds(legs.slice(index)) < MAX_DEPARTURE_SECONDS,
  );
  return departureIndex === -1 ? legs.length : departureIndex;
}

/**
 * Withholds legs after a ride until walking is confirmed, and fast legs until
 * no ride has followed them. A bus in traffic moves at walking pace too, but
 * not for long before it speeds up again.
 */
export class RideGuard {
  private rideSeconds = 0;
  private rideStart: TimedPoint | null = null;
  private maxRideDistanceM = 0;
  private cooldownEndMs = -Infinity;
  private withheldLegs: readonly TimedLeg[] = [];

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

  hasOmittedDistance(): boolean {
    return this.maxRideDistanceM >= MIN_OMITTED_DISTANCE_M;
  }

  /** Returns the withheld legs that count unless a ride follows. */
  getProvisionalLegs(): readonly TimedLeg[] {
    return this.isRideSuspected() ? [] : this.withheldLegs;
  }

  /** Returns the withheld legs that count if the segment ends now. After a ride, those are the latest at walking pace. */
  getFinalLegs(): readonly TimedLeg[] {
    if (!this.isRideSuspected()) {
      return this.withheldLegs;
    }
    const lastAmbiguousIndex = this.withheldLegs
      .map(leg => exceedsSpeed(leg, MAX_UNAMBIGUOUS_SPEED_MPS))
      .lastIndexOf(true);
    const legs = this.withheldLegs.slice(lastAmbiguousIndex + 1);
    return calculateEvidenceSeconds(legs) >= MIN_FINAL_EVIDENCE_SECONDS
      ? legs
      : [];
  }

  /** Records that the movement from `start` to `end` was not walked, and drops withheld legs. */
  recordRide(start: TimedPoint, end: TimedPoint): void {
    // A jump may be backwards in GPS time.
    this.rideSeconds += Math.max(0, calculateElapsedSeconds(start, end));
    this.rideStart ??= start;
    this.maxRideDistanceM = Math.max(
      this.maxRideDistanceM,
      calculateDistanceM(this.rideStart, end),
    );
    this.cooldownEndMs = end.timeMs + COOLDOWN_MS;
    this.withheldLegs = [];
  }

  /** Returns the legs that are now confirmed. */
  submitLeg(leg: TimedLeg): TimedLeg[] {
    const legs = [...this.withheldLegs, leg];
    const requiredSeconds = Math.min(
      CONFIRMATION_RATIO * this.rideSeconds,
      MAX_CONFIRMATION_SECONDS,
    );
    if (calculateEvidenceSeconds(legs) < requiredSeconds) {
      this.withheldLegs = legs;
      return [];
    }
    this.rideSeconds = 0;
    this.rideStart = null;
    const departureIndex = findDepartureIndex(legs);
    this.withheldLegs = legs.slice(departureIndex);
    return legs.slice(0, departureIndex);
  }
}
