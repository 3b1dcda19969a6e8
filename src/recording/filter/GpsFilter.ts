import type { TrackLeg } from '../trackPoints';
import { FixValidator } from './FixValidator';
import { LegBuilder } from './LegBuilder';
import { PositionSmoother } from './PositionSmoother';
import { RideGuard } from './RideGuard';
import type { TimedFix } from './timedPoint';
import { VehicleDetector } from './VehicleDetector';

/** The stages that restart after a jump. */
interface MotionEstimate {
  smoother: PositionSmoother;
  vehicleDetector: VehicleDetector;
}

/** Turns the fixes of one segment into track legs. docs/recording.md describes the stages. */
export class GpsFilter {
  private readonly validator = new FixValidator();
  private readonly rideGuard = new RideGuard();
  private motion: MotionEstimate | null = null;
  /** Null between polylines. */
  private legBuilder: LegBuilder | null = null;

  getLatestValidFix(): TimedFix | null {
    return this.motion && this.motion.smoother.getLatestFix();
  }

  /** Returns the legs that `fix` completes or confirms. */
  addFix(fix: TimedFix): readonly TrackLeg[] {
    const fixClass = this.validator.classifyFix(fix);
    if (fixClass === 'rejected') {
      return [];
    }
    if (fixClass === 'first' || !this.motion) {
      this.restartMotion(fix);
      this.legBuilder = new LegBuilder(fix);
      return [];
    }

    const { smoother, vehicleDetector } = this.motion;
    const previousFix = smoother.getLatestFix();
    if (fixClass === 'jump') {
      const finalLegs = this.getPendingLegs();
      this.restartMotion(fix);
      this.recordRide(previousFix, fix);
      return finalLegs;
    }

    smoother.addFix(fix);
    const isVehicle = vehicleDetector.detectVehicle(
      fix,
      smoother.getPosition(),
    );
    const isRideGap = this.rideGuard.isRideGap(previousFix, fix);
    if (isVehicle || isRideGap) {
      this.recordRide(previousFix, fix);
    }
    return this.rideGuard.isInCooldown(fix.timeMs)
      ? []
      : this.extendPolyline(smoother);
  }

  /** Returns whether a ride or jump left out enough distance for the walker to notice. */
  hasOmittedDistance(): boolean {
    return this.rideGuard.hasOmittedDistance();
  }

  /** Returns the unconfirmed legs that count unless a ride follows, for display. */
  getProvisionalLegs(): readonly TrackLeg[] {
    return this.rideGuard.getProvisionalLegs();
  }

  /** Returns the legs that complete the track if the segment ends now. */
  getPendingLegs(): readonly TrackLeg[] {
    const withheldLegs = this.rideGuard.getFinalLegs();
    const isWalking =
      !this.rideGuard.isRideSuspected() || withheldLegs.length > 0;
    if (!this.motion || !isWalking) {
      return [];
    }
    const leg = this.legBuilder?.getFinalLeg(
      this.motion.smoother.getLatestFix(),
    );
    return leg ? [...withheldLegs, leg] : withheldLegs;
  }

  private restartMotion(fix: TimedFix): void {
    this.motion = {
      smoother: new PositionSmoother(fix),
      vehicleDetector: new VehicleDetector(fix),
    };
  }

  private recordRide(start: TimedFix, end: TimedFix): void {
    this.rideGuard.recordRide(start, end);
    this.legBuilder = null;
  }

  private extendPolyline(smoother: PositionSmoother): TrackLeg[] {
    const position = smoother.getPosition();
    this.legBuilder ??= new LegBuilder(position);
    const leg = this.legBuilder.addFix(
      smoother.getLatestFix(),
      position,
      smoother.getNoiseM(),
    );
    return leg ? this.rideGuard.submitLeg(leg) : [];
  }
}
