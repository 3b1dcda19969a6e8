import type { Coordinate } from '../types/geo';
import type { Unsubscribe } from '../utils/store';

export interface LocationFix extends Coordinate {
  /** GPS time, which may differ from the phone's clock. */
  timeMs: number;
  accuracyM: number;
  /** Null when unknown. Android may also report 0 for an unknown speed. */
  speedMps: number | null;
}

/** `unavailable`: the phone's location switch is off. A loss of signal is not an error. */
export type LocationError = 'permissionDenied' | 'unavailable';

export interface LocationListener {
  onFix(fix: LocationFix): void;
  onError(error: LocationError): void;
}

export interface LocationService {
  /** Supports one watcher at a time. */
  watchLocation(listener: LocationListener): Unsubscribe;
}
