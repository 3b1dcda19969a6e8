import { act, screen } from '@testing-library/react-native';
import {
  createFakePermissionService,
  createFakeServices,
  FRESH_INSTALL_PERMISSIONS,
  type FakeServices,
  type PermissionState,
} from '../../dev/standIns';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton, setForeground } from '../support/walkScreens';

jest.useFakeTimers();

async function renderPrimer(
  platform: FakeServices['platform'],
  overrides: Partial<PermissionState> = {},
) {
  const permissions = createFakePermissionService({
    ...FRESH_INSTALL_PERMISSIONS,
    ...overrides,
  });
  const { runtime, services } = await renderApp({
    services: createFakeServices({ platform, permissions }),
  });
  await enterText('Prayer focus', 'The quays');
  await pressButton('Start prayer walk');
  return { services, permissions, recorder: runtime.recorder };
}

async function visitSettings(
  services: FakeServices,
  changes: Partial<PermissionState>,
) {
  await setForeground(services, false);
  services.permissions.updateState(changes);
  await setForeground(services, true);
}

test('explains background use before any system prompt', async () => {
  const { permissions } = await renderPrimer('android');

  expect(screen.getByText(/used in the background/)).toBeOnTheScreen();
  expect(permissions.getState().shownPrompts).toEqual([]);
});

test('asks on Android for location, then background location, then notifications', async () => {
  const { permissions } = await renderPrimer('android');

  await pressButton('Continue');
  await pressButton('Continue');

  expect(permissions.getState().shownPrompts).toEqual([
    'location',
    'background',
    'notifications',
  ]);
});

test('asks on iOS for location, then notifications', async () => {
  const { permissions } = await renderPrimer('ios');

  await pressButton('Continue');

  expect(permissions.getState().shownPrompts).toEqual([
    'location',
    'notifications',
  ]);
});

test('offers only Continue on iOS before the system prompt', async () => {
  await renderPrimer('ios');

  expect(screen.getByRole('button')).toHaveAccessibleName('Continue');
});

test('starts the walk although background location and notifications are refused', async () => {
  const { recorder } = await renderPrimer('android', {
    backgroundAnswer: 'denied',
    notificationAnswer: 'denied',
  });

  await pressButton('Continue');
  await pressButton('Continue');

  expect(recorder.getState()).toMatchObject({
    status: 'active',
    focus: 'The quays',
  });
});

test('does not ask for background location before the second walk', async () => {
  const { recorder } = await renderPrimer('android');
  await pressButton('Continue');
  await pressButton('Start without it');
  await pressButton('Minimise walk');
  await act(() => recorder.discardWalk());

  await pressButton('Start prayer walk');

  expect(recorder.getState().status).toBe('active');
});

test.each([
  ['blocked', 'Turas needs your location', 'app'],
  ['approximate', 'Turn on precise location', 'app'],
  ['servicesOff', 'Location is switched off', 'location'],
] as const)(
  'leads to the settings when location access is %s',
  async (locationAccess, title, settingsPage) => {
    const { permissions } = await renderPrimer('android', { locationAccess });

    await pressButton('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(permissions.getState().openedSettings).toEqual([settingsPage]);
  },
);

test('offers Start after location is granted in the settings', async () => {
  const { services, recorder } = await renderPrimer('ios', {
    locationAccess: 'blocked',
  });

  await visitSettings(services, { locationAccess: 'granted' });
  await pressButton('Start prayer walk');

  expect(recorder.getState().status).toBe('active');
});

test('keeps Open settings when Android reports a blocked permission as denied', async () => {
  const { services } = await renderPrimer('android', {
    locationAnswer: 'blocked',
  });
  await pressButton('Continue');

  await visitSettings(services, { locationAccess: 'denied' });

  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});
