import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  type LocationAccuracy,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {
  LocationAccess,
  NotificationChannel,
  PermissionService,
} from '../services/permissions';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
} = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

/** Android 12 ignores a request for fine location alone. */
const ANDROID_LOCATION_PERMISSIONS = [
  ACCESS_FINE_LOCATION,
  ACCESS_COARSE_LOCATION,
];

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'RecordWalk';

function convertDeniedStatus(status: PermissionStatus): LocationAccess {
  return status === 'denied' ? 'denied' : 'blocked';
}

function convertAndroidStatuses(
  statuses: Record<string, PermissionStatus>,
): LocationAccess {
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'granted';
  }
  return statuses[ACCESS_COARSE_LOCATION] === 'granted'
    ? 'approximate'
    : convertDeniedStatus(statuses[ACCESS_FINE_LOCATION]);
}

/** `getAccuracy` rejects unless `status` is `granted`. */
async function convertIosStatus(
  status: PermissionStatus,
  getAccuracy: () => Promise<LocationAccuracy>,
): Promise<LocationAccess> {
  if (status !== 'granted') {
    return convertDeniedStatus(status);
  }
  return (await getAccuracy()) === 'full' ? 'granted' : 'approximate';
}

export async function hasNotificationPermission(): Promise<boolean> {
  const { status } = await checkNotifications();
  return status === 'granted';
}

async function checkNotificationAccess(
  channel: NotificationChannel,
): Promise<boolean> {
  return (
    (await hasNotificationPermission()) &&
    !(await notifee.isChannelBlocked(channel))
  );
}

export const permissionService: PermissionService = {
  async checkLocationAccess() {
    if (!(await isLocationEnabled())) {
      return 'servicesOff';
    }
    return Platform.OS === 'android'
      ? convertAndroidStatuses(
          await checkMultiple(ANDROID_LOCATION_PERMISSIONS),
        )
      : convertIosStatus(
          await check(LOCATION_WHEN_IN_USE),
          checkLocationAccuracy,
        );
  },
  async requestLocationAccess() {
    if (!(await isLocationEnabled())) {
      return 'servicesOff';
    }
    return Platform.OS === 'android'
      ? convertAndroidStatuses(
          await requestMultiple(ANDROID_LOCATION_PERMISSIONS),
        )
      : convertIosStatus(await request(LOCATION_WHEN_IN_USE), () =>
          requestLocationAccuracy({ purposeKey: ACCURACY_PURPOSE_KEY }),
        );
  },
  async canRequestBackgroundLocation() {
    // The status is `unavailable` below Android 10.
    return (
      Platform.OS === 'android' &&
      (await check(ACCESS_BACKGROUND_LOCATION)) === 'denied'
    );
  },
  async requestBackgroundLocation() {
    await request(ACCESS_BACKGROUND_LOCATION);
  },
  checkNotificationAccess,
  async requestNotificationAccess(channel) {
    await requestNotifications(['alert', 'sound']);
    return checkNotificationAccess(channel);
  },
  openSettings(page) {
    if (Platform.OS === 'android' && page === 'location') {
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    }
    if (Platform.OS === 'android' && page === 'battery') {
      return notifee.openBatteryOptimizationSettings();
    }
    if (Platform.OS === 'android' && page === 'speech') {
      return Linking.sendIntent('com.android.settings.TTS_SETTINGS');
    }
    // iOS lets an app open only its own settings.
    return openSettings(page === 'notifications' ? page : 'application');
  },
};
