import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type { LocationFix, LocationService } from '../services/location';

const PERMISSION_DENIED_CODE = 1;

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
        ({ code }) =>
          listener.onError(
            code === PERMISSION_DENIED_CODE
              ? 'permissionDenied'
              : 'unavailable',
          ),
        // The default filter is 100 m, and iOS may suspend a filtered background watch.
        { enableHighAccuracy: true, distanceFilter: 0 },
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
