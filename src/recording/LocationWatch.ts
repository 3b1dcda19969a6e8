import type { Services } from '../services';
import type { LocationError, LocationFix } from '../services/location';
import type { LocationAccess } from '../services/permissions';
import type { Unsubscribe } from '../utils/store';
import type { GpsStatus } from './types';

const MAX_GOOD_ACCURACY_M = 30;
export const FIX_TIMEOUT_MS = 30_000;

interface LocationWatchListener {
  onFix(fix: LocationFix): void;
  onError(): void;
}

/** Owns the platform's location watcher, which stays on through a pause. */
export class LocationWatch {
  private clearWatch: Unsubscribe | null = null;
  private error: LocationError | null = null;
  private status: GpsStatus = 'searching';
  private statusTimeMs = 0;

  constructor(
    private readonly services: Pick<
      Services,
      'clock' | 'location' | 'isForeground'
    >,
    private readonly listener: LocationWatchListener,
  ) {}

  isWatching(): boolean {
    return this.clearWatch !== null;
  }

  getError(): LocationError | null {
    return this.error;
  }

  getGpsStatus(): GpsStatus {
    return this.hasTimedOut() ? 'weak' : this.status;
  }

  /**
   * Starts the watcher, or replaces one that failed or timed out. Both
   * platforms allow that only while the app is visible and permitted.
   */
  ensureWatching(access: LocationAccess): void {
    if (access !== 'granted') {
      this.reportError(
        access === 'servicesOff' ? 'unavailable' : 'permissionDenied',
      );
    } else if (
      this.services.isForeground.getState() &&
      (!this.isWatching() || this.error || this.hasTimedOut())
    ) {
      this.startWatching();
    }
  }

  stopWatching(): void {
    this.clearWatch?.();
    this.clearWatch = null;
    this.error = null;
  }

  private startWatching(): void {
    if (!this.isWatching()) {
      this.setStatus('searching');
    }
    this.stopWatching();
    this.clearWatch = this.services.location.watchLocation({
      onFix: fix => {
        const isGood =
          fix.accuracyM > 0 && fix.accuracyM <= MAX_GOOD_ACCURACY_M;
        this.error = null;
        this.setStatus(isGood ? 'good' : 'weak');
        this.listener.onFix(fix);
      },
      onError: error => this.reportError(error),
    });
  }

  private reportError(error: LocationError): void {
    this.error = error;
    this.listener.onError();
  }

  private setStatus(status: GpsStatus): void {
    this.status = status;
    this.statusTimeMs = this.services.clock.getTimeMs();
  }

  private hasTimedOut(): boolean {
    return (
      this.services.clock.getTimeMs() - this.statusTimeMs >= FIX_TIMEOUT_MS
    );
  }
}
