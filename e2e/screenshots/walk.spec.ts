import { millisecondsInDay } from 'date-fns/constants';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { FRESH_INSTALL_PERMISSIONS } from '../../dev/standIns';
import { getButton, getVisibleText, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { finishWalk, startWalk } from '../support/walkSteps';
import { LONGEST_FOCUS } from './longestTexts';

test('walk tab', async ({ page, phone, captureScreen }) => {
  await phone.openAsAccount(TEST_LOGINS.belfast);
  await captureScreen('walk', { includeLargeText: true });

  await startWalk(page);
  await pressButton(page, 'Minimise walk');
  await captureScreen('walk-in-progress');
});

test('walk tab of a new user', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await captureScreen('walk-new-user');

  await pressButton(page, 'Ideas for a focus');
  await captureScreen('walk-focus-ideas', { includeLargeText: true });
  await pressButton(page, 'Close');

  await page.evaluate(() =>
    window.preview.runtime.preferences.updatePreferences({
      showsPrayerPrompts: false,
    }),
  );
  await page.getByLabel('Prayer focus').fill(`${LONGEST_FOCUS} today`);
  await captureScreen('walk-no-prompts-focus-too-long');
});

test('location primer', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await phone.setPermissions({
    ...FRESH_INSTALL_PERMISSIONS,
    locationAnswer: 'denied',
  });
  await pressButton(page, 'Start prayer walk');
  await captureScreen('primer', { includeLargeText: true });

  await pressButton(page, 'Continue');
  await captureScreen('primer-denied', { includeLargeText: true });
  await phone.setPermissions({ locationAccess: 'approximate' });
  await captureScreen('primer-approximate');
  await phone.setPermissions({ locationAccess: 'servicesOff' });
  await captureScreen('primer-location-off');
  await phone.setPermissions({ locationAccess: 'granted' });
  await captureScreen('primer-background');
  await phone.setPermissions({ backgroundAccess: 'granted' });
  await captureScreen('primer-ready');
});

test('active walk and summary', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  await phone.openAsAccount(
    await createAccount({ routeVisibility: 'public_anonymous' }),
  );
  await page.getByLabel('Prayer focus').fill('The university');
  await startWalk(page);
  await captureScreen('active-searching');

  await phone.replayDistance({ distanceM: 1500 });
  await pressButton(page, 'Prayed here');
  await phone.replayDistance({ distanceM: 200 });
  await captureScreen('active', { includeLargeText: true });

  await phone.map.getPins('prayer').click();
  await page.getByLabel('Who or what did you pray for?').fill('Seán’s exams');
  await captureScreen('marker-sheet', { includeLargeText: true });
  await pressButton(page, 'Remove marker');
  await captureScreen('marker-remove');
  await pressButton(page, 'Keep marker');
  await pressButton(page, 'Done');

  await phone.replayDistance({ distanceM: 800 });
  await pressButton(page, 'Finish');
  await captureScreen('active-finish', { includeLargeText: true });
  await pressButton(page, 'Finish walk');
  await expect(getVisibleText(page, /^25 points/)).toBeVisible();
  await captureScreen('summary', { includeLargeText: true });
  await pressButton(page, 'Discard');
  await captureScreen('summary-discard');
});

test('position pulse and location error', async ({
  page,
  phone,
  captureScreen,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await phone.openAsGuest();
  await startWalk(page);
  await phone.replayDistance({ distanceM: 400 });
  await captureScreen('active-pulse');

  await page.evaluate(() =>
    window.preview.phone.location.emitError('unavailable'),
  );
  await captureScreen('active-location-unavailable');
});

test('active walk notices', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await page.getByLabel('Prayer focus').fill(LONGEST_FOCUS);
  await startWalk(page);
  await phone.replayDistance({ distanceM: 600 });
  await phone.replayDistance({ distanceM: 60, accuracyM: 40 });
  await captureScreen('active-weak-gps', { includeLargeText: true });

  await pressButton(page, 'Pause');
  await captureScreen('active-paused', { includeLargeText: true });
  await pressButton(page, 'Resume');
  await phone.replayDistance({ distanceM: 100 });
  await phone.restartApp();
  await captureScreen('active-restored');
  await phone.setPermissions({ locationAccess: 'blocked' });
  await captureScreen('active-permission-revoked');

  await page.evaluate(() => {
    window.preview.phone.services.storage.setMany = () =>
      Promise.reject(new Error('storage is full'));
  });
  await pressButton(page, 'Resume');
  await captureScreen('active-storage-full');

  await finishWalk(page);
  await captureScreen('summary-not-qualifying-guest');
});

test('summary without a route', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await startWalk(page);
  await phone.replayDistance({ distanceM: 1 });
  await phone.advanceMinutes(20);
  await finishWalk(page);
  await captureScreen('summary-route-unavailable');
});

test('summary with a stretch left out', async ({
  page,
  phone,
  captureScreen,
}) => {
  await phone.openAsGuest();
  await startWalk(page);
  await phone.replayDistance({ distanceM: 500 });
  await phone.replayDistance({ distanceM: 1000, minutes: 1 });
  await phone.replayDistance({ distanceM: 700 });
  await page.evaluate(() =>
    window.preview.phone.location.emitError('unavailable'),
  );
  await phone.advanceMinutes(5);
  await finishWalk(page);
  await captureScreen('summary-omitted-location-off', {
    includeLargeText: true,
  });
});

test('summary of a short shared walk', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  await phone.openAsAccount(
    await createAccount({ routeVisibility: 'public_anonymous' }),
  );
  await startWalk(page);
  await phone.replayDistance({ distanceM: 350 });
  await finishWalk(page);
  await captureScreen('summary-near-endpoints', {
    includeLargeText: true,
    beforeCapture: () =>
      getVisibleText(page, /hidden start and end/).scrollIntoViewIfNeeded(),
  });
});

test('summary at the 12-hour limit', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  await phone.openAsAccount(await createAccount());
  await page.getByLabel('Prayer focus').fill(LONGEST_FOCUS);
  await startWalk(page);
  await phone.replayDistance({ distanceM: 21_500 });
  await phone.advanceMinutes(12 * 60);
  await phone.setForeground(false);
  await phone.setForeground(true);
  await expect(getVisibleText(page, /reached 12 hours/)).toBeVisible();
  await captureScreen('summary-time-limit', { includeLargeText: true });
  await captureScreen('summary-capped-private', {
    includeLargeText: true,
    beforeCapture: () =>
      getButton(page, /Your routes are Private/).scrollIntoViewIfNeeded(),
  });
});

test('summary of an interrupted walk', async ({
  page,
  phone,
  captureScreen,
}) => {
  await phone.openAsGuest();
  await startWalk(page);
  await phone.replayDistance({ distanceM: 1300 });
  await pressButton(page, 'Prayed here');
  await getButton(page, 'Add a few words').waitFor();
  // The clock must advance after the process kill, or the recorder would apply its time limit.
  await page.evaluate(durationMs => {
    const { clock } = window.preview.phone;
    window.addEventListener('pagehide', () =>
      clock.advanceToTime(clock.getTimeMs() + durationMs),
    );
  }, millisecondsInDay);
  await phone.restartApp();
  await expect(getVisibleText(page, /where recording stopped/)).toBeVisible();
  await captureScreen('summary-interrupted');
});

test('ways to pray', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await startWalk(page);
  await phone.replayDistance({ distanceM: 400 });

  for (const [name, screenName] of [
    ['Lord’s Prayer', 'active-lords-prayer'],
    ['Rosary', 'active-rosary'],
    ['Quiet', 'active-quiet'],
  ]) {
    await pressButton(page, /Change how you pray/);
    await page.getByRole('dialog').getByRole('radio', { name }).click();
    await pressButton(page, 'Done');
    await captureScreen(screenName, { includeLargeText: true });
  }
});

test('forgotten finish', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await startWalk(page);
  await phone.replayDistance({ distanceM: 2400, minutes: 30 });
  await phone.advanceMinutes(120);

  await pressButton(page, 'Finish');
  await captureScreen('active-finish-at-stop', { includeLargeText: true });
  await pressButton(page, /^End at/);
  await captureScreen('summary-ended-at-stop');
});
