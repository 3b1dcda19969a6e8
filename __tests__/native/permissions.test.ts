import type { PermissionService } from '../../src/services/permissions';
import {
  createFakePhone,
  type FakePhone,
  PLATFORMS,
} from '../support/phone/createFakePhone';

function loadPermissions(phone: FakePhone): PermissionService {
  phone.startProcess();
  return require('../../src/native/permissions').permissionService;
}

function createPermissions(...args: Parameters<typeof createFakePhone>) {
  return loadPermissions(createFakePhone(...args));
}

test.each([
  ['android', null, 'denied'],
  ['android', 'precise', 'granted'],
  ['android', 'approximate', 'approximate'],
  ['android', 'blocked', 'denied'],
  ['ios', null, 'denied'],
  ['ios', 'precise', 'granted'],
  ['ios', 'approximate', 'approximate'],
  ['ios', 'refused', 'blocked'],
] as const)(
  '%s with the earlier choice %s checks as %s',
  async (platform, location, expectedAccess) => {
    const permissions = createPermissions(platform, { location });

    expect(await permissions.checkLocationAccess()).toBe(expectedAccess);
  },
);

test.each([
  ['android', 'precise', 'granted'],
  ['android', 'approximate', 'approximate'],
  ['android', 'refused', 'denied'],
  ['android', 'blocked', 'blocked'],
  ['ios', 'precise', 'granted'],
  ['ios', 'approximate', 'approximate'],
  ['ios', 'refused', 'blocked'],
] as const)(
  '%s with the answer %s to the prompt gives %s',
  async (platform, locationAnswer, expectedAccess) => {
    const permissions = createPermissions(platform, {
      location: null,
      locationAnswer,
    });

    expect(await permissions.requestLocationAccess()).toBe(expectedAccess);
  },
);

describe.each(PLATFORMS)('on %s', platform => {
  test('reports the global location switch', async () => {
    const permissions = createPermissions(platform, {
      isLocationEnabled: false,
    });

    expect(await permissions.checkLocationAccess()).toBe('servicesOff');
    expect(await permissions.requestLocationAccess()).toBe('servicesOff');
  });

  test('upgrades approximate access on request', async () => {
    const permissions = createPermissions(platform, {
      location: 'approximate',
      locationAnswer: 'precise',
    });

    expect(await permissions.requestLocationAccess()).toBe('granted');
  });

  test.each([true, false])(
    'returns the answer %s to the notification prompt',
    async notificationAnswer => {
      const permissions = createPermissions(platform, {
        hasNotificationPermission: null,
        notificationAnswer,
      });

      expect(await permissions.requestNotificationAccess('reminders')).toBe(
        notificationAnswer,
      );
    },
  );
});

test('Android offers background location until it is granted', async () => {
  const permissions = createPermissions('android');
  expect(await permissions.canRequestBackgroundLocation()).toBe(true);

  await permissions.requestBackgroundLocation();

  expect(await permissions.canRequestBackgroundLocation()).toBe(false);
});

test('Android 9 has no background location to request', async () => {
  const permissions = createPermissions('android', {
    backgroundLocation: 'unavailable',
  });

  expect(await permissions.canRequestBackgroundLocation()).toBe(false);
});

test('iOS never requests background location', async () => {
  expect(await createPermissions('ios').canRequestBackgroundLocation()).toBe(
    false,
  );
});

test('a blocked Android channel affects only that channel', async () => {
  const permissions = createPermissions('android', {
    blockedChannelIds: ['reminders'],
  });

  expect(await permissions.checkNotificationAccess('reminders')).toBe(false);
  expect(await permissions.checkNotificationAccess('community')).toBe(true);
});

test.each([
  ['android', 'app', 'application'],
  ['android', 'notifications', 'notifications'],
  ['ios', 'location', 'application'],
  ['ios', 'battery', 'application'],
] as const)(
  '%s opens the page %s as the %s settings',
  async (platform, page, expectedType) => {
    const phone = createFakePhone(platform);

    await loadPermissions(phone).openSettings(page);

    expect(phone.permissions.openSettings).toHaveBeenCalledWith(expectedType);
  },
);

test('Android opens the global location settings', async () => {
  await createPermissions('android').openSettings('location');

  expect(require('react-native').Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

test('Android opens the battery optimisation settings', async () => {
  const phone = createFakePhone('android');

  await loadPermissions(phone).openSettings('battery');

  expect(
    phone.notifications.nativeModule.openBatteryOptimizationSettings,
  ).toHaveBeenCalled();
});
