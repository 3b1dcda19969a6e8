import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { FRESH_INSTALL_PERMISSIONS } from '../../dev/standIns';
import { expect, test } from '../support/fixtures';
import {
  finishWalk,
  getButton,
  getVisibleText,
  startWalk,
} from '../support/walkSteps';
import { LONGEST_FOCUS } from './longestFocus';

test('walk tab', async ({ page, phone, captureScreen }) => {
  await phone.openAsAccount(TEST_LOGINS.belfast);
  await captureScreen('walk', { includeLargeText: true });

  await startWalk(page);
  await getButton(page, 'Minimise walk').click();
  await captureScreen('walk-in-progress');
});

test('walk tab of a new user', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await captureScreen('walk-new-user');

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
  await getButton(page, 'Start prayer walk').click();
  await captureScreen('primer', { includeLargeText: true });

  await getButton(page, 'Continue').click();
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
  await getButton(page, 'Prayed here').click();
  await phone.replayDistance({ distanceM: 200 });
  await captureScreen('active', { includeLargeText: true });

  await phone.map.getPins('prayer').click();
  await page.getByLabel('Who or what did you pray for?').fill('Seán’s exams');
  await captureScreen('marker-sheet', { includeLargeText: true });
  await getButton(page, 'Remove marker').click();
  await captureScreen('marker-remove');
  await getButton(page, 'Keep marker').click();
  await getButton(page, 'Done').click();

  await phone.replayDistance({ distanceM: 800 });
  await getButton(page, 'Finish').click();
  await captureScreen('active-finish', { includeLargeText: true });
  await getButton(page, 'Finish walk').click();
  await expect(getVisibleText(page, '25 points')).toBeVisible();
  await captureScreen('summary', { includeLargeText: true });
  await getButton(page, 'Discard').click();
  await captureScreen('summary-discard');
});

test('active walk notices', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await page.getByLabel('Prayer focus').fill(LONGEST_FOCUS);
  await startWalk(page);
  await phone.replayDistance({ distanceM: 600 });
  await phone.replayDistance({ distanceM: 60, accuracyM: 40 });
  await captureScreen('active-weak-gps', { includeLargeText: true });

  await getButton(page, 'Pause').click();
  await captureScreen('active-paused', { includeLargeText: true });
  await getButton(page, 'Resume').click();
  await phone.replayDistance({ distanceM: 100 });
  await phone.restartApp();
  await captureScreen('active-restored');
  await phone.setPermissions({ locationAccess: 'blocked' });
  await captureScreen('active-permission-revoked');

  await page.evaluate(() => {
    window.preview.phone.services.storage.setMany = () =>
      Promise.reject(new Error('storage is full'));
  });
  await getButton(page, 'Resume').click();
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
