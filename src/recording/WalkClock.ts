import type { Clock } from '../services/clock';

/** A smaller difference between phone time and GPS time is delivery latency. */
const MIN_FORWARD_STEP_MS = 60_000;

interface TimeSample {
  phoneTimeMs: number;
  gpsTimeMs: number;
  walkTimeMs: number;
}

/**
 * The phone's clock as it was set at Start. Later changes to that clock are
 * subtracted, so that they alter neither moving time nor segment order.
 */
export class WalkClock {
  private latestPhoneTimeMs: number;
  private previousSample: TimeSample | null = null;
  private unconfirmedStepMs = 0;

  /**
   * @param recordedTimeMs The latest walk time that is already recorded.
   * @param offsetMs Phone time minus walk time.
   */
  constructor(
    private readonly phoneClock: Clock,
    recordedTimeMs: number,
    private offsetMs: number,
  ) {
    this.latestPhoneTimeMs = recordedTimeMs + offsetMs;
  }

  getTimeMs(): number {
    return this.readPhoneTimeMs() - this.offsetMs;
  }

  /** As `getTimeMs`, assuming that the next fix confirms a suspected step. */
  getMinTimeMs(): number {
    return this.getTimeMs() - this.unconfirmedStepMs;
  }

  getOffsetMs(): number {
    return this.offsetMs;
  }

  /**
   * Returns the walk time at which a fix was measured. It advances with GPS
   * time, so that a late delivery does not delay it, but never past the present.
   */
  observeGpsTime(gpsTimeMs: number): number {
    const phoneTimeMs = this.readPhoneTimeMs();
    const { previousSample } = this;
    let maxWalkTimeMs = Infinity;
    if (previousSample) {
      const gpsElapsedMs = gpsTimeMs - previousSample.gpsTimeMs;
      this.detectForwardStep(
        phoneTimeMs - previousSample.phoneTimeMs,
        gpsElapsedMs,
      );
      if (gpsElapsedMs >= 0) {
        maxWalkTimeMs = previousSample.walkTimeMs + gpsElapsedMs;
      }
    }
    const walkTimeMs = Math.min(this.getMinTimeMs(), maxWalkTimeMs);
    this.previousSample = { phoneTimeMs, gpsTimeMs, walkTimeMs };
    return walkTimeMs;
  }

  /** Call before a period in which fixes are not observed. */
  clearGpsTime(): void {
    this.previousSample = null;
    this.unconfirmedStepMs = 0;
  }

  /**
   * In a forward step, phone time advances much further than GPS time between
   * two fixes. A late delivery looks the same, so the step counts only if both
   * advance equally up to the next fix.
   */
  private detectForwardStep(
    phoneElapsedMs: number,
    gpsElapsedMs: number,
  ): void {
    const stepMs = phoneElapsedMs - gpsElapsedMs;
    if (Math.abs(stepMs) < gpsElapsedMs / 2) {
      this.offsetMs += this.unconfirmedStepMs;
    }
    this.unconfirmedStepMs =
      gpsElapsedMs >= 0 && stepMs >= MIN_FORWARD_STEP_MS ? stepMs : 0;
  }

  private readPhoneTimeMs(): number {
    const phoneTimeMs = this.phoneClock.getTimeMs();
    this.offsetMs += Math.min(0, phoneTimeMs - this.latestPhoneTimeMs);
    this.latestPhoneTimeMs = phoneTimeMs;
    return phoneTimeMs;
  }
}
