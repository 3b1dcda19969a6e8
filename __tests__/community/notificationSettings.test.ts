import { createSignedInCommunity } from '../support/testCommunity';
import { flushPromises } from '../support/flushPromises';

beforeEach(() => jest.useFakeTimers());

test('is off by default', async () => {
  const { notifications } = await createSignedInCommunity();

  expect(notifications.getState().isEnabled).toBe(false);
});

test('asks for permission when it is enabled', async () => {
  const { notifications, services } = await createSignedInCommunity();
  services.permissions.updateState({ notificationAccess: 'denied' });

  await notifications.setEnabled(true);

  expect(services.permissions.getState().shownPrompts).toEqual([
    'notifications',
  ]);
});

test('is blocked until the permission is granted in the system settings', async () => {
  const { notifications, services } = await createSignedInCommunity();
  services.permissions.updateState({ notificationAccess: 'blocked' });
  await notifications.setEnabled(true);
  expect(notifications.getState().isBlocked).toBe(true);

  services.isForeground.setState(false);
  services.permissions.updateState({ notificationAccess: 'granted' });
  services.isForeground.setState(true);
  await flushPromises();

  expect(notifications.getState().isBlocked).toBe(false);
});

test('is restored with its device token after a restart', async () => {
  const { notifications, services } = await createSignedInCommunity();
  await notifications.setEnabled(true);

  const restartedApp = await createSignedInCommunity({
    storage: services.storage,
  });

  expect(restartedApp.notifications.getState()).toEqual(
    notifications.getState(),
  );
});

test('does not apply to another account', async () => {
  const { notifications, signIn } = await createSignedInCommunity();
  await notifications.setEnabled(true);

  await signIn('second');

  expect(notifications.getState()).toMatchObject({
    isEnabled: false,
    deviceToken: null,
  });
});

test('stays off when storage fails', async () => {
  const { notifications, services } = await createSignedInCommunity();
  services.storage.setWriteError(new Error('disk full'));

  await expect(notifications.setEnabled(true)).rejects.toThrow('disk full');
  expect(notifications.getState().isEnabled).toBe(false);
});
