import { PLATFORMS } from '../support/phone/createFakePhone';
import { generateFixes, startWalk } from '../support/phone/phoneWalk';
import { GALWAY, generateLineFixes, moveNorth } from '../support/walkBuilders';

const LONG_STOP_TITLE = 'Has your walk ended?';
const LONG_PAUSE_TITLE = 'Your walk is still paused';
const PAUSED_WALKING_TITLE = 'Walking again?';
const MINUTE_MS = 60_000;

describe.each(PLATFORMS)('on %s with no screen mounted', platform => {
  async function walk300Metres() {
    const context = await startWalk(platform);
    const { notifications } = context.phone;
    await context.phone.setAppState('background');
    await context.phone.emitFixes(generateFixes(300));
    return {
      ...context,
      findAlert: title =>
        notifications.getDisplayed().find(alert => alert.title === title),
      /** Runs no JavaScript timer and delivers no fix. */
      advanceMinutes: minutes =>
        notifications.fireTriggersUntil(Date.now() + minutes * MINUTE_MS),
    };
  }

  describe('a forgotten Finish', () => {
    test('is asked about after 20 minutes without a fix', async () => {
      const { findAlert, advanceMinutes } = await walk300Metres();

      await advanceMinutes(19);
      expect(findAlert(LONG_STOP_TITLE)).toBeUndefined();

      await advanceMinutes(2);
      expect(findAlert(LONG_STOP_TITLE)).toBeDefined();
    });

    test('is asked about although fixes arrive from one spot', async () => {
      const { phone, findAlert, advanceMinutes } = await walk300Metres();

      await phone.emitFixes(
        generateLineFixes({
          start: moveNorth(GALWAY, 300),
          startMs: Date.now(),
          speedMps: 0,
          intervalSeconds: 10,
          durationSeconds: 18 * 60,
        }),
      );
      await advanceMinutes(3);

      expect(findAlert(LONG_STOP_TITLE)).toBeDefined();
    });

    test('is asked about once, and the walk continues', async () => {
      const { phone, getWalk, advanceMinutes } = await walk300Metres();

      await advanceMinutes(30);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
      await advanceMinutes(120);

      expect(phone.notifications.deliveryTimes).toHaveLength(1);
      expect(getWalk().status).toBe('active');
    });

    test('is asked about without a sound', async () => {
      const { findAlert, advanceMinutes } = await walk300Metres();

      await advanceMinutes(21);

      const { android, ios } = findAlert(LONG_STOP_TITLE);
      expect({ android: android?.channelId, ios: ios?.sound }).toEqual(
        platform === 'android' ? { android: 'walk' } : {},
      );
    });

    test('is asked about after a process kill, and the press opens Finish', async () => {
      const { phone, advanceMinutes } = await walk300Metres();
      phone.createServices();
      await advanceMinutes(21);

      const runtime = await phone.launchRuntime();
      await phone.notifications.pressNotification(LONG_STOP_TITLE);

      expect(runtime.notificationTarget.getState()).toBe('finishWalk');
    });

    test('is not asked about during 30 minutes of walking', async () => {
      const { phone, advanceMinutes } = await walk300Metres();

      await phone.emitFixes(generateFixes(2700, 300));
      await advanceMinutes(1);

      expect(phone.notifications.deliveryTimes).toEqual([]);
    });

    test('is no longer asked about once the walker moves on', async () => {
      const { phone, findAlert, advanceMinutes } = await walk300Metres();
      await advanceMinutes(25);

      await phone.emitFixes(generateFixes(150, 300));

      expect(findAlert(LONG_STOP_TITLE)).toBeUndefined();
    });

    test.each(['pauseWalk', 'finishWalk', 'discardWalk'])(
      'is not asked about after %s',
      async command => {
        const { phone, recorder, advanceMinutes } = await walk300Metres();

        await recorder[command]();
        await jest.advanceTimersByTimeAsync(0);
        await advanceMinutes(60);

        expect(phone.notifications.deliveryTimes).toEqual([]);
      },
    );
  });

  describe('a pause', () => {
    async function pauseAfter300Metres() {
      const context = await walk300Metres();
      await context.recorder.pauseWalk();
      await jest.advanceTimersByTimeAsync(0);
      return context;
    }

    test('brings an offer to resume after 200 m of walking', async () => {
      const { phone, findAlert } = await pauseAfter300Metres();

      await phone.emitFixes(generateFixes(180, 300));
      expect(findAlert(PAUSED_WALKING_TITLE)).toBeUndefined();

      await phone.emitFixes(generateFixes(45, 480));
      expect(findAlert(PAUSED_WALKING_TITLE)).toBeDefined();
    });

    test('brings one offer only', async () => {
      const { phone, findAlert } = await pauseAfter300Metres();
      await phone.emitFixes(generateFixes(300, 300));
      await phone.notifications.nativeModule.cancelNotification(
        findAlert(PAUSED_WALKING_TITLE).id,
      );

      await phone.emitFixes(generateFixes(600, 600));

      expect(findAlert(PAUSED_WALKING_TITLE)).toBeUndefined();
    });

    test('ends from the Resume action of the offer', async () => {
      const { phone, getWalk, findAlert } = await pauseAfter300Metres();
      await phone.emitFixes(generateFixes(300, 300));

      await phone.notifications.pressNotification(
        PAUSED_WALKING_TITLE,
        'Resume',
      );

      expect(getWalk().status).toBe('active');
      expect(findAlert(PAUSED_WALKING_TITLE)).toBeUndefined();
    });

    test('brings no offer during a ride', async () => {
      const { phone, findAlert } = await pauseAfter300Metres();

      await phone.emitFixes(
        generateLineFixes({
          startMs: Date.now(),
          speedMps: 14,
          durationSeconds: 120,
        }),
      );

      expect(findAlert(PAUSED_WALKING_TITLE)).toBeUndefined();
    });

    test('asks to finish after two hours', async () => {
      const { phone, runtime, advanceMinutes } = await pauseAfter300Metres();

      await advanceMinutes(120);
      await phone.notifications.pressNotification(LONG_PAUSE_TITLE);

      expect(runtime.notificationTarget.getState()).toBe('finishWalk');
    });

    test.each(['resumeWalk', 'finishWalk', 'discardWalk'])(
      'does not ask to finish after %s',
      async command => {
        const { recorder, findAlert, advanceMinutes } =
          await pauseAfter300Metres();

        await recorder[command]();
        await jest.advanceTimersByTimeAsync(0);
        await advanceMinutes(121);

        expect(findAlert(LONG_PAUSE_TITLE)).toBeUndefined();
      },
    );

    test('counts its two hours from a process kill', async () => {
      const { phone, findAlert, advanceMinutes } = await walk300Metres();
      phone.createServices();
      await advanceMinutes(30);
      await phone.launchRuntime();

      await advanceMinutes(89);
      expect(findAlert(LONG_PAUSE_TITLE)).toBeUndefined();

      await advanceMinutes(1);
      expect(findAlert(LONG_PAUSE_TITLE)).toBeDefined();
    });
  });
});
