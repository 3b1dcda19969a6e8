import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { changePassword } from '../../src/api/generated';
import {
  allocateLocation,
  chooseRouteAction,
  createWalker,
  openMapAt,
  pressFirstRoute,
  restartOffline,
} from '../support/community';
import { getButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { LONGEST_NAME } from './longestTexts';

const WITH_LARGE_TEXT = { includeLargeText: true };

test('signed out', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await phone.openTab('Community');
  await captureScreen('community-guest', WITH_LARGE_TEXT);

  const { api, password } = await openMapAt(phone, allocateLocation());
  await changePassword({
    client: api,
    body: { current_password: password, new_password: 'a new password' },
  });
  await page.getByRole('heading', { name: 'Please sign in again' }).waitFor();
  await captureScreen('community-expired');
});

test('map', async ({ page, phone, captureScreen }) => {
  await phone.openAsAccount(TEST_LOGINS.belfast);
  await phone.openTab('Community');
  await expect(page.getByText(/of [\d,]+ towns/)).toBeVisible();
  await captureScreen('community-map', WITH_LARGE_TEXT);

  await restartOffline(phone);
  await phone.openTab('Community');
  await captureScreen('community-map-offline', WITH_LARGE_TEXT);
});

test('map of Ireland', async ({ page, phone, captureScreen }) => {
  await phone.openAsAccount(TEST_LOGINS.empty);
  await phone.openTab('Community');
  await expect(page.getByText('Covered in this view')).toBeVisible();
  await captureScreen('community-map-ireland');
});

test('map without data', async ({ page, phone, captureScreen }) => {
  await page.route('**/api/community/{routes,towns}*', () => {});
  await phone.openAsAccount(TEST_LOGINS.belfast);
  await phone.openTab('Community');
  await captureScreen('community-map-loading');

  await page.route('**/api/community/{routes,towns}*', route =>
    route.fulfill({ status: 503 }),
  );
  await phone.restartApp();
  await phone.openTab('Community');
  await captureScreen('community-map-error', {
    ...WITH_LARGE_TEXT,
    beforeCapture: () => getButton(page, 'Retry').waitFor(),
  });
});

test('empty map', async ({ phone, captureScreen }) => {
  await openMapAt(phone, allocateLocation());
  await captureScreen('community-map-empty', WITH_LARGE_TEXT);
});

test('own route', async ({ phone, captureScreen }) => {
  await phone.openAsAccount(
    await createWalker(allocateLocation(), 'public_anonymous'),
  );
  await phone.openTab('Community');
  await pressFirstRoute(phone);
  await captureScreen('community-route-own');
});

test('anonymous route', async ({ page, phone, captureScreen }) => {
  const start = allocateLocation();
  await createWalker(start, 'public_anonymous');
  await openMapAt(phone, start);
  await pressFirstRoute(phone);
  await captureScreen('community-route-anonymous', WITH_LARGE_TEXT);

  await chooseRouteAction(page, 'Hide this route');
  await captureScreen('community-hide-sheet');

  await pressButton(page, 'Cancel');
  await chooseRouteAction(page, 'Report this route');
  await page.getByRole('radio', { name: 'It shows someone’s home' }).click();
  await captureScreen('community-report-sheet', WITH_LARGE_TEXT);
});

test('blocking', async ({ page, phone, captureScreen, createAccount }) => {
  const start = allocateLocation();
  const walker = await createAccount({
    displayName: LONGEST_NAME,
    routeVisibility: 'public_named',
  });
  await walker.uploadWalk({ start, isShared: true });
  await openMapAt(phone, start);
  await pressFirstRoute(phone);
  await captureScreen('community-route-named', WITH_LARGE_TEXT);

  await pressButton(page, 'More options');
  await captureScreen('community-route-menu', WITH_LARGE_TEXT);

  await pressButton(page, 'Block this walker');
  await captureScreen('community-block-sheet');

  await pressButton(page, 'Block walker');
  await phone.openTab('Profile');
  await pressButton(page, 'Blocked walkers');
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen('blocked-walkers', WITH_LARGE_TEXT);

  await page.getByRole('button', { name: 'Unblock' }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen('blocked-walkers-empty');
});
