import type { Page } from '@playwright/test';
import { lightTheme } from '../src/styles/theme';
import {
  allocateLocation,
  chooseRouteAction,
  createWalker,
  openLeaderboard,
  openMapAt,
  pressFirstRoute,
  restartOffline,
} from './support/community';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createAccount, type TestAccount } from './support/testAccount';
import type { TestPhone } from './support/TestPhone';

async function openRouteCard(
  phone: TestPhone,
  visibility: TestAccount['routeVisibility'],
) {
  const start = allocateLocation();
  const walker = await createWalker(start, visibility);
  await openMapAt(phone, start);
  await pressFirstRoute(phone);
  return walker;
}

async function openWalkerMenu(phone: TestPhone) {
  const walker = await createAccount({ routeVisibility: 'public_named' });
  await walker.uploadWalk({ distanceM: 8000 });
  await phone.openAsAccount(await createAccount());
  await openLeaderboard(phone);
  await phone.page.getByRole('button', { name: walker.displayName }).click();
  return walker;
}

async function sendReport(page: Page, reason: string) {
  const request = page.waitForRequest('**/api/community/reports');
  await page.getByRole('radio', { name: reason }).click();
  await pressButton(page, 'Send report');
  await expect(page.getByText('Your report has been sent')).toBeVisible();
  return (await request).postDataJSON();
}

test('reports a route', async ({ page, phone }) => {
  await openRouteCard(phone, 'public_anonymous');
  await chooseRouteAction(page, 'Report this route');

  expect(await sendReport(page, 'It shows someone’s home')).toEqual({
    route_id: expect.any(String),
    reason: 'reveals_home',
  });
});

test('offers Report and Hide without a tap on the map', async ({
  page,
  phone,
}) => {
  const start = allocateLocation();
  await createWalker(start, 'public_anonymous');
  await openMapAt(phone, start);

  await pressButton(page, 'Select the next route');
  await pressButton(page, 'More options');

  await expect(getButton(page, 'Report this route')).toBeVisible();
  await expect(getButton(page, 'Hide this route')).toBeVisible();
});

test('reports a name from the leaderboard', async ({ page, phone }) => {
  await openWalkerMenu(phone);
  await pressButton(page, 'Report this walker');

  expect(await sendReport(page, 'The name is offensive')).toEqual({
    walker_handle: expect.any(String),
    reason: 'offensive_name',
  });
});

test('keeps the chosen reason when a report fails offline', async ({
  page,
  phone,
}) => {
  await openRouteCard(phone, 'public_anonymous');
  await chooseRouteAction(page, 'Report this route');
  const reason = page.getByRole('radio', { name: 'Something else' });
  await reason.click();
  await phone.setOnline(false);

  await pressButton(page, 'Send report');

  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(reason).toBeChecked();
});

test('hides an anonymous route, also in the offline copy', async ({
  page,
  phone,
}) => {
  await openRouteCard(phone, 'public_anonymous');

  await chooseRouteAction(page, 'Hide this route');
  await pressButton(page, 'Hide route');
  await expect(page.getByText('The route is hidden')).toBeVisible();
  await restartOffline(phone);
  await phone.openTab('Community');

  await expect(page.getByText('Last updated')).toBeVisible();
  await expect(phone.map.getLines('community')).toHaveCount(0);
});

test('hides the routes of a blocked walker until they are unblocked', async ({
  page,
  phone,
}) => {
  const { displayName } = await openRouteCard(phone, 'public_named');
  await chooseRouteAction(page, 'Block this walker');
  await pressButton(page, 'Block walker');
  await expect(page.getByText(`${displayName} is blocked`)).toBeVisible();
  await expect(page.getByText('No shared walks here yet')).toBeVisible();

  await phone.openTab('Profile');
  await pressButton(page, 'Blocked walkers');
  await pressButton(page, `Unblock ${displayName}`);
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await phone.openTab('Community');

  await expect(phone.map.getLines('community')).not.toHaveCount(0);
});

test('removes a blocked walker from the leaderboard although the refresh fails', async ({
  page,
  phone,
}) => {
  const { displayName } = await openWalkerMenu(phone);
  await page.route('**/api/leaderboard*', route => route.abort());

  await pressButton(page, 'Block this walker');
  await pressButton(page, 'Block walker');

  await expect(page.getByText(`${displayName} is blocked`)).toBeVisible();
  await expect(page.getByRole('button', { name: displayName })).toBeHidden();
});

test('removes a blocked walker’s routes although the refresh never answers', async ({
  page,
  phone,
}) => {
  const { displayName } = await openRouteCard(phone, 'public_named');
  await page.route('**/api/community/routes*', () => {});

  await chooseRouteAction(page, 'Block this walker');
  await pressButton(page, 'Block walker');

  await expect(page.getByText(`${displayName} is blocked`)).toBeVisible();
  await expect(phone.map.getLines('community')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: displayName })).toBeHidden();
});

test('opens a route’s card in gold, with reporting behind a menu', async ({
  page,
  phone,
}) => {
  await openRouteCard(phone, 'public_named');

  await expect(page.getByText('pray for this walker')).toBeVisible();
  await expect(getButton(page, /Report|Block/)).toHaveCount(0);
  await expect(phone.map.getLines('selected').first()).toHaveAttribute(
    'stroke',
    lightTheme.colors.brandGold,
  );
});
