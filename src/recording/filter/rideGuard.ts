import type { TimedLeg } from './legBuilder';

const COOLDOWN_MS = 10_000;
const MAX_CONFIRMATION_SECONDS = 120;
/** Confirmation takes this many times the ride's duration, so a false detection costs little. */
const CONFIRMATION_RATIO = 10;
/** A leg that took longer includes waiting, which is no evidence of walking. */
const MAX_LEG_EVIDENCE_SECONDS = 10;

/**
 * Withholds legs after a ride until walking is confirmed. A bus in traffic
 * moves at walking pace too, but not for long before it speeds up again.
 */
export class RideGuard {
  private rideSeconds = 0;
  private cooldownEndMs = -Infinity;
  private withheldLegs: TimedLeg[] = [];
  private walkingSeconds = 0;

  /** True from a ride until walking is confirmed. */
  isRideSuspected(): boolean {
    return this.rideSeconds > 0;
  }

  isInCooldown(timeMs: number): boolean {
    return timeMs < this.cooldownEndMs;
  }

  /** Records that the `durationSeconds` up to `timeMs` were not walked, and drops withheld legs. */
  recordRide(timeMs: number, durationSeconds: number): void {
    this.rideSeconds += durationSeconds;
    this.cooldownEndMs = timeMs + COOLDOWN_MS;
    this.withheldLegs = [];
    this.walkingSeconds = 0;
  }

  /** Returns the legs that are now confirmed: none, or all up to `leg`. */
  submitLeg(leg: TimedLeg): TimedLeg[] {
    this.withheldLegs.push(leg);
    this.walkingSeconds += Math.min(
      leg.durationSeconds,
      MAX_LEG_EVIDENCE_SECONDS,
    );
    const requiredSeconds = Math.min(
      CONFIRMATION_RATIO * this.rideSeconds,
      MAX_CONFIRMATION_SECONDS,
    );
    if (this.walkingSeconds < requiredSeconds) {
      return [];
    }
    this.rideSeconds = 0;
    return this.withheldLegs.splice(0);
  }
}
