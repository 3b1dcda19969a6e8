import { randomUUID } from 'node:crypto';
import type { Route } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { getTownCoverage } from '../../src/api/generated';
import { interruptFirstDownload } from '../support/interruptDownload';
import { submitSignIn } from '../support/accountSteps';
import { getButton, getVisibleText, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { LONGEST_FOCUS } from './longestTexts';

test('history, search and my map', async ({ page, phone, captureScreen }) => {
  await phone.openAsAccount(TEST_LOGINS.belfast);
  await phone.openTab('History');
  await captureScreen('history', { includeLargeText: true });

  await pressButton(page, 'Search walks');
  await page.getByLabel('Search your walks').fill('family');
  await captureScreen('history-search', { includeLargeText: true });
  await page.getByLabel('Search your walks').fill('zebra');
  await captureScreen('history-search-empty');
  await pressButton(page, 'Close search');

  await pressButton(page, 'My map');
  await captureScreen('my-map', { includeLargeText: true });
  await phone.map.getPins('prayer').first().dispatchEvent('click');
  await captureScreen('my-map-selected', { includeLargeText: true });
});

test('empty history and map', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await phone.openTab('History');
  await captureScreen('history-empty', { includeLargeText: true });
  await pressButton(page, 'My map');
  await captureScreen('my-map-empty');
});

test('before the first download', async ({ page, phone, captureScreen }) => {
  const pendingRoutes: Route[] = [];
  await page.route('**/api/walks*', route => pendingRoutes.push(route));
  await phone.openApp();
  await submitSignIn(page, TEST_LOGINS.belfast);
  await phone.openTab('Profile');
  await captureScreen('profile-loading');
  await phone.openTab('History');
  await captureScreen('history-loading');
  await pressButton(page, 'My map');
  await captureScreen('my-map-loading');
  await pressButton(page, 'Back');

  await page.route('**/api/walks*', route => route.fulfill({ status: 503 }));
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await getButton(page, 'Retry').waitFor();
  await captureScreen('history-download-error');
  await phone.setOnline(false);
  await captureScreen('history-download-offline');
});

test('history during a download', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  const account = await createAccount();
  await account.uploadWalk();
  await interruptFirstDownload(page);
  await phone.openApp();
  await submitSignIn(page, account);
  await phone.openTab('History');
  await expect(getVisibleText(page, /Bringing back your walks/)).toBeVisible();
  await captureScreen('history-downloading', { includeLargeText: true });
  await pressButton(page, 'Search walks');
  await captureScreen('history-search-downloading', { includeLargeText: true });
});

test('history with a delayed deletion', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  const account = await createAccount({ routeVisibility: 'public_named' });
  await account.uploadWalk({ isShared: true });
  await phone.openAsAccount(account);
  await phone.setOnline(false);
  await phone.openTab('History');
  await pressButton(page, /^Morning walk/);
  await pressButton(page, 'Delete walk');
  await pressButton(page, 'Delete');
  await getVisibleText(page, /still public/).waitFor();
  await captureScreen('history-still-public', { includeLargeText: true });
});

test('history with an unreadable walk', async ({
  page,
  phone,
  captureScreen,
}) => {
  const localId = randomUUID();
  await phone.openAsGuest();
  await phone.addWalks([{}, { localId, daysAgo: 1 }]);
  await page.evaluate(async corruptId => {
    const { storage } = window.preview.phone.services;
    const keys = await storage.getAllKeys();
    for (const key of keys.filter(name => name.includes(corruptId))) {
      await storage.setItem(key, '{');
    }
  }, localId);
  await phone.restartApp();
  await phone.openTab('History');
  await captureScreen('history-unreadable-guest');
});

test('walk detail', async ({ page, phone, createAccount, captureScreen }) => {
  await phone.openAsAccount(
    await createAccount({ routeVisibility: 'public_anonymous' }),
  );
  await phone.addWalks([
    {
      focus: 'The university',
      note: 'Quiet around the library. Prayed for the first years.',
      markers: [{ text: 'Seán’s exams', isAnswered: true }, { text: null }],
      isShared: true,
    },
  ]);
  await phone.openTab('History');
  await pressButton(page, /The university.*Synced/);
  await expect(getVisibleText(page, 'Others see')).toBeVisible();
  await captureScreen('walk-detail', { includeLargeText: true });

  await pressButton(page, 'Enlarge map');
  await captureScreen('walk-detail-large-map');

  const deleteButton = getButton(page, 'Delete walk');
  await pressButton(page, /^25 points/);
  await captureScreen('walk-detail-end', {
    includeLargeText: true,
    beforeCapture: () => deleteButton.scrollIntoViewIfNeeded(),
  });

  await pressButton(page, 'Edit walk');
  await captureScreen('edit-walk', { includeLargeText: true });
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Lord, have mercy. '.repeat(30));
  await pressButton(page, 'Back');
  await captureScreen('edit-walk-unsaved');
  await pressButton(page, 'Discard changes');
  await deleteButton.click();
  await captureScreen('walk-detail-delete');
});

test('add a walk', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await phone.openTab('History');
  await pressButton(page, 'Add or import a walk');
  await captureScreen('history-add-menu', { includeLargeText: true });
  await pressButton(page, /^Add a walk/);
  await captureScreen('add-walk', { includeLargeText: true });
  await page.getByLabel('Minutes walked').fill('700');
  await pressButton(page, 'Add walk');
  await captureScreen('add-walk-error', { includeLargeText: true });

  await page.getByLabel('Minutes walked').fill('40');
  await pressButton(page, 'Add walk');
  await pressButton(page, /Added by hand/);
  await captureScreen('walk-detail-manual', { includeLargeText: true });
});

test('sync states and a newly covered town', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  const account = await createAccount({ routeVisibility: 'public_named' });
  const { data } = await getTownCoverage({ client: account.api });
  const town = data.towns.find(({ covered }) => !covered)!;
  const start = { latitude: town.lat, longitude: town.lng };
  await phone.openAsAccount(account);
  await phone.openTab('History');
  await phone.addWalks([
    { focus: 'The main street', start, isShared: true, daysAgo: 2 },
  ]);
  await expect(getButton(page, /Newly covered/)).toBeVisible();

  await page.route('**/api/walks/*', route =>
    route.fulfill({
      status: 422,
      json: { code: 'walk_too_fast', message: 'speed exceeds 4.5 m/s' },
    }),
  );
  await phone.addWalks([
    { focus: LONGEST_FOCUS, distanceM: 21_300, isShared: true, daysAgo: 1 },
  ]);
  await expect(getButton(page, /Not synced/)).toBeVisible();
  await phone.setOnline(false);
  await phone.addWalks([{ distanceM: 0, minutes: 20 }]);
  await captureScreen('history-sync-states');

  await pressButton(page, /Not synced/);
  await captureScreen('walk-detail-failed-sync', { includeLargeText: true });
  await pressButton(page, 'Back');
  await pressButton(page, /Newly covered/);
  await captureScreen('walk-detail-new-town-offline');
});
