import {
  createFakePhone,
  PLATFORMS,
} from '../../support/phone/createFakePhone';
import type { PhoneState } from '../../support/phone/phoneState';

const REMINDER_TITLE = 'Time for a prayer walk';
const EXACT_WHILE_IDLE_ALARM_TYPE = 3;

async function enableReminders(
  platform: PhoneState['platform'],
  {
    now = '2027-01-06T09:00:00Z',
    days = [1],
    time = '07:30',
    settings = {} as Partial<PhoneState>,
  } = {},
) {
  const phone = createFakePhone(platform, settings);
  jest.setSystemTime(new Date(now));
  const runtime = await phone.launchRuntime();
  await runtime.reminders.updateReminders({ isEnabled: true, days, time });
  return {
    phone,
    runtime,
    notifications: phone.notifications,
    reminders: runtime.reminders,
  };
}

describe.each(PLATFORMS)('on %s', platform => {
  test('acceptance check 10: a Monday 07:30 reminder shows, and none after reminders are off', async () => {
    const { notifications, reminders } = await enableReminders(platform);

    await notifications.fireTriggersUntil('2027-01-11T07:30:00Z');
    expect(notifications.getDisplayed()).toMatchObject([
      { title: REMINDER_TITLE },
    ]);

    await reminders.updateReminders({ isEnabled: false });
    await notifications.fireTriggersUntil('2027-03-01T00:00:00Z');
    expect(notifications.deliveryTimes).toEqual(['2027-01-11T07:30:00.000Z']);
  });

  test('a reminder set on 22 March fires at 07:30 on 29 March, after the clocks go forward', async () => {
    const { notifications } = await enableReminders(platform, {
      now: '2027-03-22T07:00:00Z',
    });

    await notifications.fireTriggersUntil('2027-03-30T00:00:00Z');

    expect(notifications.deliveryTimes).toEqual([
      '2027-03-22T07:30:00.000Z',
      '2027-03-29T06:30:00.000Z',
    ]);
  });

  test('keeps the wall time when the clocks go back', async () => {
    const { notifications } = await enableReminders(platform, {
      now: '2027-10-24T12:00:00Z',
    });

    await notifications.fireTriggersUntil('2027-11-02T00:00:00Z');

    expect(notifications.deliveryTimes).toEqual([
      '2027-10-25T06:30:00.000Z',
      '2027-11-01T07:30:00.000Z',
    ]);
  });

  test('a time that the clock change skips does not shift the other weeks', async () => {
    const { notifications } = await enableReminders(platform, {
      now: '2027-03-03T12:00:00Z',
      days: [0],
      time: '01:30',
    });

    await notifications.fireTriggersUntil('2027-03-08T00:00:00Z');

    expect(notifications.deliveryTimes).toEqual(['2027-03-07T01:30:00.000Z']);
  });

  test('keeps firing for 12 weeks while the app is never opened', async () => {
    const { phone, notifications } = await enableReminders(platform);
    await phone.setAppState('background');

    await notifications.fireTriggersUntil('2027-03-31T00:00:00Z');

    expect(notifications.deliveryTimes).toHaveLength(12);
  });

  test('a change of days and time replaces the schedule', async () => {
    const { notifications, reminders } = await enableReminders(platform);

    await reminders.updateReminders({ days: [0, 5], time: '18:00' });
    await notifications.fireTriggersUntil('2027-01-13T00:00:00Z');

    expect(notifications.deliveryTimes).toEqual([
      '2027-01-08T18:00:00.000Z',
      '2027-01-10T18:00:00.000Z',
    ]);
  });

  test('a press on a reminder opens the Walk tab', async () => {
    const { runtime, notifications } = await enableReminders(platform);
    await notifications.fireTriggersUntil('2027-01-12T00:00:00Z');

    await notifications.pressNotification(REMINDER_TITLE);

    expect(runtime.notificationTarget.getState()).toBe('walk');
  });

  test('blocked reminders fire after notifications are allowed in Settings', async () => {
    const { phone, notifications, reminders } = await enableReminders(
      platform,
      {
        settings: { hasNotificationPermission: false },
      },
    );
    expect(reminders.getState().isBlocked).toBe(true);

    await phone.setAppState('background');
    phone.state.hasNotificationPermission = true;
    await phone.setAppState('active');
    await notifications.fireTriggersUntil('2027-01-12T00:00:00Z');

    expect(reminders.getState().isBlocked).toBe(false);
    expect(notifications.getDisplayed()).toHaveLength(1);
  });

  test('turning reminders off keeps the request to finish a paused walk', async () => {
    const { runtime, notifications, reminders } =
      await enableReminders(platform);
    await runtime.recorder.startWalk();
    await runtime.recorder.pauseWalk();
    await jest.advanceTimersByTimeAsync(0);

    await reminders.updateReminders({ isEnabled: false });

    expect(notifications.getTriggers()).toMatchObject([
      { notification: { title: 'Your walk is still paused' } },
    ]);
  });
});

test('Android uses exact alarms when they are permitted', async () => {
  const { notifications } = await enableReminders('android', {
    settings: { canScheduleExactAlarms: true },
  });

  expect(notifications.getTriggers()[0].alarmManager).toEqual({
    type: EXACT_WHILE_IDLE_ALARM_TYPE,
  });
});

test('a reminder press that launches the Android app opens the Walk tab', async () => {
  const { phone, notifications } = await enableReminders('android');
  await notifications.fireTriggersUntil('2027-01-12T00:00:00Z');
  notifications.setInitialPress(REMINDER_TITLE);

  const runtime = await phone.launchRuntime();

  expect(runtime.notificationTarget.getState()).toBe('walk');
});
