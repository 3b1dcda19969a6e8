import type { PhoneState } from './phoneState';

const PERMISSIONS = {
  ANDROID: {
    ACCESS_BACKGROUND_LOCATION: 'android.permission.ACCESS_BACKGROUND_LOCATION',
    ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION',
    ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
  },
  IOS: { LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE' },
};
const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
} = PERMISSIONS.ANDROID;

/** Replaces react-native-permissions. */
export function createFakePermissionsLibrary(state: PhoneState) {
  function hasLocationPermission() {
    return state.location === 'precise' || state.location === 'approximate';
  }

  function getStatus(permission: string, { isRequest = false } = {}) {
    if (!permission.startsWith(state.platform)) {
      return 'unavailable';
    }
    if (permission === ACCESS_BACKGROUND_LOCATION) {
      return state.backgroundLocation;
    }
    const isGranted =
      permission === ACCESS_FINE_LOCATION
        ? state.location === 'precise'
        : hasLocationPermission();
    if (isGranted) {
      return 'granted';
    }
    // iOS prompts only once. Android reports `blocked` only from a request.
    const isBlocked =
      state.platform === 'ios'
        ? state.location !== null
        : isRequest && state.location === 'blocked';
    return isBlocked ? 'blocked' : 'denied';
  }

  function getStatuses(permissions: string[], options = {}) {
    return Object.fromEntries(
      permissions.map(permission => [
        permission,
        getStatus(permission, options),
      ]),
    );
  }

  async function checkLocationAccuracy() {
    if (state.platform === 'android' || !hasLocationPermission()) {
      throw new Error(
        'location accuracy requires iOS and a granted permission',
      );
    }
    return state.location === 'precise' ? 'full' : 'reduced';
  }

  async function checkNotifications() {
    return { status: state.hasNotificationPermission ? 'granted' : 'denied' };
  }

  return {
    PERMISSIONS,
    check: async (permission: string) => getStatus(permission),
    checkMultiple: async (permissions: string[]) => getStatuses(permissions),
    checkLocationAccuracy,
    checkNotifications,
    openSettings: jest.fn(),
    async request(permission: string) {
      if (permission === ACCESS_BACKGROUND_LOCATION) {
        state.backgroundLocation = 'granted';
      } else {
        state.location ??= state.locationAnswer;
      }
      return getStatus(permission, { isRequest: true });
    },
    async requestMultiple(permissions: string[]) {
      // Android ignores a request without coarse location, or with background location.
      if (
        permissions.includes(ACCESS_COARSE_LOCATION) &&
        !permissions.includes(ACCESS_BACKGROUND_LOCATION)
      ) {
        state.location = state.locationAnswer;
      }
      return getStatuses(permissions, { isRequest: true });
    },
    async requestLocationAccuracy() {
      if (hasLocationPermission() && state.locationAnswer === 'precise') {
        state.location = 'precise';
      }
      return checkLocationAccuracy();
    },
    requestNotifications() {
      state.hasNotificationPermission ??= state.notificationAnswer;
      return checkNotifications();
    },
  };
}
