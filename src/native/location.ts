import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type {
  LocationError,
  LocationFix,
  LocationService,
} from '../services/location';

/** Omits code 3, which Android 9 and earlier report for a temporary loss of signal. */
const ERRORS_BY_CODE: Partial<Record<number, LocationError>> = {
  1: 'permissionDenied',
  2: 'unavailable',
};

function convertPosition({
  coords,
  timestamp,
}: GeolocationResponse): LocationFix {
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports fractional milliseconds, and a negative speed when it is unknown.
    timeMs: Math.round(timestamp),
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
  };
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    // Takes effect only with the patch in patches/.
    enableBackgroundLocationUpdates: true,
    // `playServices` registers asynchronously, so a watch that is cleared early keeps running.
    locationProvider: 'android',
  });

  return {
    watchLocation(listener) {
      const watchId = Geolocation.watchPosition(
        position => listener.onFix(convertPosition(position)),
        ({ code }) => {
          const error = ERRORS_BY_CODE[code];
          if (error) {
            listener.onError(error);
          }
        },
        // The default filter is 100 m, and iOS may suspend a filtered background watch.
        { enableHighAccuracy: true, distanceFilter: 0 },
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
