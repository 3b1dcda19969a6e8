import {
  openAcrossIreland,
  openLeaderboard,
  restartOffline,
} from './support/community';
import { expect, test } from './support/fixtures';

test('shows the rank, name, points, distance and walks of a named walker', async ({
  page,
  phone,
  createAccount,
}) => {
  const walker = await createAccount({ routeVisibility: 'public_named' });
  await walker.uploadWalk({ distanceM: 7400 });
  await phone.openAsAccount(await createAccount());

  await openLeaderboard(phone);

  await expect(page.getByLabel(walker.displayName)).toHaveAccessibleName(
    new RegExp(
      `^Rank \\d+, ${walker.displayName}, 75 points, 7 km · 1\\swalk$`,
    ),
  );
});

test('counts an old walk in All time only', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk({ daysAgo: 40 });
  await phone.openAsAccount(account);
  await openLeaderboard(phone);
  await expect(page.getByLabel('You, 25 points').last()).toBeVisible();

  await page.getByRole('radio', { name: 'This month' }).click();

  await expect(
    page.getByText(/Your next walk will add you here|No walks yet this month/),
  ).toBeVisible();
});

test('pins the own row while it is below the visible rows', async ({
  page,
  phone,
  createAccount,
}) => {
  for (let index = 0; index < 10; index++) {
    await (await createAccount()).uploadWalk({ distanceM: 2400 });
  }
  const account = await createAccount({ displayName: 'Quoile Pilgrim' });
  await account.uploadWalk({ distanceM: 1200 });
  await phone.openAsAccount(account);

  await openLeaderboard(phone);

  const pinnedRow = page.getByLabel('You, 15 points').last();
  await expect(pinnedRow).toBeInViewport();
  await expect(pinnedRow.getByText('Q', { exact: true })).toBeVisible();
  const { x, width } = (await page
    .getByLabel(/^Rank 1,/)
    .first()
    .boundingBox())!;
  expect(await pinnedRow.boundingBox()).toMatchObject({ x, width });
});

test('adds a new walker while the leaderboard is open', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk();
  await phone.openAsAccount(account);
  await openLeaderboard(phone);
  await expect(page.getByText('Together so far')).toBeVisible();

  const walker = await createAccount({ routeVisibility: 'public_named' });
  await walker.uploadWalk({ distanceM: 9000 });

  await expect(page.getByText(walker.displayName)).toBeVisible();
});

test('shows the last ranking and its time after an offline restart', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk();
  await phone.openAsAccount(account);
  await openLeaderboard(phone);
  await expect(page.getByText('Together so far')).toBeVisible();

  await restartOffline(phone);
  await openLeaderboard(phone);

  await expect(page.getByText(/Last updated: Today, \d\d:\d\d/)).toBeVisible();
  await expect(page.getByLabel('You, 25 points').last()).toBeVisible();
});

test('loads on reconnection when there is no stored copy', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk();
  await phone.openAsAccount(account);
  await phone.setOnline(false);
  await openLeaderboard(phone);
  await expect(
    page.getByRole('heading', { name: 'You’re offline' }),
  ).toBeVisible();

  await phone.setOnline(true);

  await expect(page.getByText('Together so far')).toBeVisible();
});

test('rounds others’ miles to the nearest, and shows the own distance exactly', async ({
  page,
  phone,
  createAccount,
}) => {
  const walker = await createAccount({ routeVisibility: 'public_named' });
  const viewer = await createAccount();
  await walker.uploadWalk({ distanceM: 9900 });
  await viewer.uploadWalk({ distanceM: 3900 });
  await phone.openAsAccount(viewer);
  await phone.openTab('Profile');
  await page.getByRole('tab', { name: 'Miles' }).click();

  await openLeaderboard(phone);

  await expect(page.getByLabel(walker.displayName)).toContainText('6 mi');
  await expect(page.getByLabel('You, 35 points').last()).toContainText(
    '2.42 mi',
  );
});

test('states the wait of a rate limit', async ({
  page,
  phone,
  createAccount,
}) => {
  await page.route('**/api/leaderboard*', route =>
    route.fulfill({
      status: 429,
      headers: { 'Retry-After': '3600' },
      json: { code: 'rate_limited', message: 'too many requests' },
    }),
  );
  await phone.openAsAccount(await createAccount());

  await openLeaderboard(phone);

  await expect(page.getByText('Please wait an hour')).toBeVisible();
});

test('opens from a notification while another community screen is shown', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(await createAccount());
  await openAcrossIreland(phone);

  await phone.pressNotification('leaderboard');

  await expect(page.getByRole('radio', { name: 'This week' })).toBeVisible();
});
