import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { isLocationEnabled } from 'react-native-device-info';
import type {
  LocationError,
  LocationFix,
  LocationService,
} from '../services/location';

const PERMISSION_DENIED_CODE = 1;

/**
 * Returns null for a loss of signal. `code` alone is ambiguous: the location switch
 * gives 1 on iOS and 2 on Android, and a loss of signal gives 2 or 3.
 */
async function convertErrorCode(code: number): Promise<LocationError | null> {
  if (!(await isLocationEnabled())) {
    return 'unavailable';
  }
  return code === PERMISSION_DENIED_CODE ? 'permissionDenied' : null;
}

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
        async ({ code }) => {
          const error = await convertErrorCode(code);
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
