import type {
  LocationError,
  LocationFix,
  LocationListener,
  LocationService,
} from '../../src/services/location';

export interface FakeLocationService extends LocationService {
  /** Without a watcher, `fix` is dropped. */
  emitFix(fix: LocationFix): void;
  emitError(error: LocationError): void;
  isWatching(): boolean;
}

export function createFakeLocationService(): FakeLocationService {
  let watcher: LocationListener | null = null;

  return {
    watchLocation(listener) {
      if (watcher) {
        throw new Error('watchLocation supports one watcher at a time');
      }
      watcher = listener;
      return () => {
        if (watcher === listener) {
          watcher = null;
        }
      };
    },
    emitFix: fix => watcher?.onFix(fix),
    emitError: error => watcher?.onError(error),
    isWatching: () => watcher !== null,
  };
}
