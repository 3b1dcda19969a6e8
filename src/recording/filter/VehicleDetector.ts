import { calculateDistanceM } from '../../domain/geometry';
import { MAX_WALK_SPEED_MPS } from '../../domain/walkLimits';
import {
  calculateElapsedSeconds,
  calculateExcessDistanceM,
  interpolatePoint,
  type TimedFix,
  type TimedPoint,
} from './timedPoint';

/** The distance gained on a walker at the speed limit that indicates a vehicle. */
const MAX_POSITION_EXCESS_M = 15;
/** Lower, because the reported (Doppler) speed is less noisy than positions. */
const MAX_REPORTED_EXCESS_M = 5;
/** A reported speed is instantaneous. It applies to a longer interval only if both ends report it. */
const MAX_REPORTED_SPEED_SECONDS = 1;

function calculateExcessSpeedMps({ speedMps }: TimedFix): number {
  return (speedMps ?? 0) - MAX_WALK_SPEED_MPS;
}

/**
 * Detects sustained speed above the walking limit. Thresholds on the excess
 * distance catch a car in seconds and a slow bicycle in time, but not a noisy jogger.
 */
export class VehicleDetector {
  /** Follows the smoothed position at no more than the speed limit. */
  private speedLimitedPoint: TimedPoint;
  private previousFix: TimedFix;
  private reportedExcessM = 0;

  constructor(firstFix: TimedFix) {
    this.speedLimitedPoint = firstFix;
    this.previousFix = firstFix;
  }

  /** Call once for each fix, in order. */
  detectVehicle(fix: TimedFix, smoothedPosition: TimedPoint): boolean {
    const reportedExcessM = this.updateReportedExcess(fix);
    const positionExcessM = this.updatePositionExcess(smoothedPosition);
    return (
      reportedExcessM > MAX_REPORTED_EXCESS_M ||
      positionExcessM > MAX_POSITION_EXCESS_M
    );
  }

  private updateReportedExcess(fix: TimedFix): number {
    const elapsedSeconds = calculateElapsedSeconds(this.previousFix, fix);
    const excessMps = calculateExcessSpeedMps(fix);
    const sustainedExcessMps = Math.min(
      excessMps,
      calculateExcessSpeedMps(this.previousFix),
    );
    const gainM = Math.max(
      excessMps * Math.min(elapsedSeconds, MAX_REPORTED_SPEED_SECONDS),
      sustainedExcessMps * elapsedSeconds,
    );
    const excessM = Math.max(0, this.reportedExcessM + gainM);
    this.reportedExcessM = Math.min(excessM, MAX_REPORTED_EXCESS_M);
    this.previousFix = fix;
    return excessM;
  }

  private updatePositionExcess(position: TimedPoint): number {
    const previousPoint = this.speedLimitedPoint;
    const excessM = calculateExcessDistanceM(previousPoint, position);
    if (excessM <= 0) {
      this.speedLimitedPoint = position;
    } else {
      // The lag is capped, so that detection ends when the vehicle slows down.
      const lagM = Math.min(excessM, MAX_POSITION_EXCESS_M);
      const lagFraction = lagM / calculateDistanceM(previousPoint, position);
      this.speedLimitedPoint = {
        ...interpolatePoint(position, previousPoint, lagFraction),
        timeMs: position.timeMs,
      };
    }
    return excessM;
  }
}
