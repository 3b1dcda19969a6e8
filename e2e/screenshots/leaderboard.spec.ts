import { TEST_LOGINS } from '../../dev/seed/testLogins';
import type { Leaderboard } from '../../src/api/generated';
import { openLeaderboard } from '../support/community';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { LONGEST_NAME } from './longestTexts';

const LEADERBOARD_URL = '**/api/leaderboard*';

test('ranking', async ({ page, phone, captureScreen }) => {
  await phone.openAsAccount(TEST_LOGINS.belfast);
  await openLeaderboard(phone, 'This month');
  await expect(page.getByText('Together this month')).toBeVisible();
  await captureScreen('leaderboard', { includeLargeText: true });

  await phone.setOnline(false);
  await captureScreen('leaderboard-offline');

  await page.getByRole('radio', { name: 'All time' }).click();
  await captureScreen('leaderboard-offline-no-copy');

  await phone.setOnline(true);
  await page.getByRole('button', { name: /^Rank/ }).first().click();
  await captureScreen('leaderboard-walker-sheet');
});

test('pinned row', async ({ page, phone, captureScreen, createAccount }) => {
  const account = await createAccount();
  await phone.openAsAccount(account);
  await openLeaderboard(phone);
  await expect(page.getByText('Together so far')).toBeVisible();
  await captureScreen('leaderboard-unranked', { includeLargeText: true });

  await account.uploadWalk();
  await expect(page.getByLabel('You, 25 points').last()).toBeVisible();
  await captureScreen('leaderboard-pinned');
});

test('longest texts', async ({ page, phone, captureScreen }) => {
  const rows = [1, 2, 3].map(rank => ({
    rank,
    display_name: LONGEST_NAME,
    walker_handle: null,
    points: 128_450 - rank * 5,
    distance_m: 12_345_000,
    walks: 2048,
    is_current_user: rank === 2,
  }));
  const json: Leaderboard = {
    rows,
    current_user_row: rows[1],
    total_distance_km: 1_284_500,
    walker_count: 48_200,
  };
  await page.route(LEADERBOARD_URL, route => route.fulfill({ json }));
  await phone.openAsAccount(TEST_LOGINS.empty);
  await openLeaderboard(phone);
  await captureScreen('leaderboard-longest', {
    includeLargeText: true,
    beforeCapture: () => page.getByLabel('Rank 1,').scrollIntoViewIfNeeded(),
  });
});

test('without rows', async ({ page, phone, captureScreen }) => {
  await page.route(LEADERBOARD_URL, () => {});
  await phone.openAsAccount(TEST_LOGINS.empty);
  await openLeaderboard(phone);
  await captureScreen('leaderboard-loading');

  await page.route(LEADERBOARD_URL, route => route.fulfill({ status: 503 }));
  await page.getByRole('radio', { name: 'This month' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('leaderboard-error');

  const json: Leaderboard = {
    rows: [],
    current_user_row: null,
    total_distance_km: 0,
    walker_count: 0,
  };
  await page.route(LEADERBOARD_URL, route => route.fulfill({ json }));
  await page.getByRole('radio', { name: 'This week' }).click();
  await expect(page.getByText('No walks yet this week')).toBeVisible();
  await captureScreen('leaderboard-empty');
});
