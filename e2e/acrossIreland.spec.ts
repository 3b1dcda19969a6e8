import type { Page } from '@playwright/test';
import { getTownCoverage, updateProfile } from '../src/api/generated';
import {
  allocateLocation,
  createWalker,
  openAcrossIreland,
  restartOffline,
} from './support/community';
import { expect, test } from './support/fixtures';

// Tests share a database, so each one walks in a different county.
const BOYLE = { latitude: 53.96667, longitude: -8.3 };
const CLONES = { latitude: 54.18333, longitude: -7.23333 };
const ENNISKILLEN = { latitude: 54.34615, longitude: -7.64133 };

test.beforeEach(async ({ phone, createAccount }) => {
  await phone.openAsAccount(await createAccount());
});

function getCountyRow(page: Page, county: string) {
  return page.getByRole('button', { name: new RegExp(`^${county}, \\d+ of`) });
}

test('shows the total of 675 towns and 32 counties', async ({
  page,
  phone,
}) => {
  await openAcrossIreland(phone);

  await expect(
    page.getByText('of 675 towns prayed through', { exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /of \d+ towns$/ })).toHaveCount(
    32,
  );
});

test('lists the uncovered towns of a county first', async ({ page, phone }) => {
  await createWalker(BOYLE, 'public_anonymous');
  await openAcrossIreland(phone);

  await getCountyRow(page, 'Roscommon').click();

  const towns = page.getByRole('button', {
    name: /, (Waiting for a walker|Prayed through)$/,
  });
  await expect(towns).toContainText([
    'Ballaghaderreen',
    'Castlerea',
    'Elphin',
    'Roscommon',
    'Strokestown',
    'Boyle',
  ]);
  await expect(towns.last()).toHaveAccessibleName('Boyle, Prayed through');
});

test('opens the map on a town', async ({ page, phone }) => {
  await createWalker(ENNISKILLEN, 'public_anonymous');
  await phone.addWalks([{ start: allocateLocation() }]);
  await openAcrossIreland(phone);
  await getCountyRow(page, 'Fermanagh').click();

  await page.getByRole('button', { name: 'Enniskillen' }).click();

  await expect(phone.map.getLines('community').first()).toBeInViewport();
});

test('uncovers a town when its walker becomes Private', async ({
  page,
  phone,
}) => {
  const walker = await createWalker(CLONES, 'public_anonymous');
  await openAcrossIreland(phone);
  await expect(getCountyRow(page, 'Monaghan')).toContainText('1 of 6 towns');

  await updateProfile({
    client: walker.api,
    body: { route_visibility: 'private' },
  });

  await expect(getCountyRow(page, 'Monaghan')).toContainText('0 of 6 towns');
});

test('shows the last copy after an offline restart', async ({
  page,
  phone,
}) => {
  await openAcrossIreland(phone);
  await expect(getCountyRow(page, 'Antrim')).toBeVisible();

  await restartOffline(phone);
  await openAcrossIreland(phone);

  await expect(getCountyRow(page, 'Antrim')).toBeVisible();
  await expect(page.getByText('Last updated').last()).toBeVisible();
});

test('notifies of a county that was completed while the app was closed', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openTab('Profile');
  await Promise.all([
    page.waitForResponse('**/api/devices'),
    page.getByRole('switch', { name: 'Community notifications' }).click(),
  ]);
  await phone.setForeground(false);
  const walker = await createAccount({ routeVisibility: 'public_anonymous' });
  const { data } = await getTownCoverage({ client: walker.api });
  for (const town of data.towns.filter(({ county }) => county === 'Longford')) {
    await walker.uploadWalk({
      start: { latitude: town.lat, longitude: town.lng },
      distanceM: 4000,
      isShared: true,
    });
  }

  await phone.setForeground(true);

  await expect
    .poll(async () => (await phone.getNotifications()).communityNotifications)
    .toContainEqual(
      expect.objectContaining({ title: 'All of Longford prayed through' }),
    );
});
