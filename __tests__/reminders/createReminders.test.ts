import { createFakeServices } from '../../dev/standIns';
import { createReminders } from '../../src/reminders/createReminders';

const SETTINGS = { isEnabled: true, days: [2, 4], time: '18:15' };

async function loadReminders(services = createFakeServices()) {
  const reminders = createReminders(services);
  await reminders.loadReminders();
  return { services, reminders };
}

test('starts switched off', async () => {
  const { reminders } = await loadReminders();

  expect(reminders.getState()).toMatchObject({
    isEnabled: false,
    isBlocked: false,
  });
});

test('keeps the settings across launches', async () => {
  const { services, reminders } = await loadReminders();
  await reminders.updateReminders(SETTINGS);

  const nextLaunch = await loadReminders(services);

  expect(nextLaunch.reminders.getState()).toMatchObject(SETTINGS);
});

test('ignores corrupt stored settings', async () => {
  const services = createFakeServices();
  await services.storage.setItem('reminders', '{');

  const { reminders } = await loadReminders(services);

  expect(reminders.getState().isEnabled).toBe(false);
});

test('shows a change before it is stored', async () => {
  const { reminders } = await loadReminders();

  const update = reminders.updateReminders({ time: '06:00' });

  expect(reminders.getState().time).toBe('06:00');
  await update;
});

test('switching on and off in quick succession schedules nothing', async () => {
  const { services, reminders } = await loadReminders();

  await Promise.all([
    reminders.updateReminders(SETTINGS),
    reminders.updateReminders({ isEnabled: false }),
  ]);

  expect(services.notifications.getState().reminders).toBeNull();
});

test('prompts for permission only when switched on', async () => {
  const { services, reminders } = await loadReminders();
  const requestAccess = jest.spyOn(
    services.permissions,
    'requestNotificationAccess',
  );

  await reminders.updateReminders(SETTINGS);
  await reminders.updateReminders({ days: [0] });
  await reminders.refreshReminders();

  expect(requestAccess).toHaveBeenCalledTimes(1);
});

test('is blocked only while switched on', async () => {
  const { services, reminders } = await loadReminders();
  jest
    .spyOn(services.permissions, 'checkNotificationAccess')
    .mockResolvedValue(false);

  await reminders.updateReminders(SETTINGS);
  expect(reminders.getState().isBlocked).toBe(true);

  await reminders.updateReminders({ isEnabled: false });
  expect(reminders.getState().isBlocked).toBe(false);
});

test('the switch returns to on when switching off cannot be stored', async () => {
  const { services, reminders } = await loadReminders();
  await reminders.updateReminders(SETTINGS);
  services.storage.setWriteError(new Error('disk is full'));

  await expect(reminders.updateReminders({ isEnabled: false })).rejects.toThrow(
    'disk is full',
  );

  expect(reminders.getState().isEnabled).toBe(true);
});
