import type { Page } from '@playwright/test';
import { getTownCoverage, updateProfile } from '../src/api/generated';
import {
  createWalker,
  openAcrossIreland,
  restartOffline,
} from './support/community';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

// Tests share a database, so each one walks in a different county.
const BIRR = { latitude: 53.0914, longitude: -7.9133 };
const BOYLE = { latitude: 53.96667, longitude: -8.3 };
const CLONES = { latitude: 54.18333, longitude: -7.23333 };
const ENNISKILLEN = { latitude: 54.34615, longitude: -7.64133 };

test.beforeEach(async ({ phone, createAccount }) => {
  await phone.openAsAccount(await createAccount());
});

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

function getCountyRow(page: Page, county: string) {
  return page.getByRole('button', { name: new RegExp(`^${county}, \\d+ of`) });
}

test('shows the total of all towns, and 32 counties', async ({
  createAccount,
  page,
  phone,
}) => {
  const { data } = await getTownCoverage({
    client: (await createAccount()).api,
  });

  await openAcrossIreland(phone);

  await expect(
    page.getByText(
      `of ${data.towns.length.toLocaleString('en-IE')} towns prayed through`,
      { exact: true },
    ),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /of \d+ towns$/ })).toHaveCount(
    32,
  );
});

test('lists the uncovered towns of a county first', async ({ page, phone }) => {
  await createWalker(BOYLE, 'public_anonymous');
  await openAcrossIreland(phone);

  await getCountyRow(page, 'Roscommon').click();
  await pressButton(page, /^Show all \d+ towns$/);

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

test('opens a town with its name, pin and routes, and returns to its county', async ({
  page,
  phone,
}) => {
  await createWalker(ENNISKILLEN, 'public_anonymous');
  await openAcrossIreland(phone);
  await getCountyRow(page, 'Fermanagh').click();

  await pressButton(page, 'Enniskillen, Prayed through');

  await expect(getHeading(page, 'Enniskillen')).toBeVisible();
  await expect(phone.map.getPins('town')).toBeInViewport();
  await expect(phone.map.getLines('community').first()).toBeInViewport();
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'Fermanagh')).toBeVisible();
});

test('draws covered towns instead of routes when the whole island is in view', async ({
  phone,
}) => {
  await createWalker(ENNISKILLEN, 'public_anonymous');

  await phone.openTab('Community');

  await expect(phone.page.getByText('Covered in this view')).toBeVisible();
  await expect(phone.map.getDots('town').first()).toBeInViewport();
  await expect(phone.map.getLines('community')).toHaveCount(0);
});

test('finds a town by its name', async ({ page, phone }) => {
  await openAcrossIreland(phone);
  await pressButton(page, 'Find a town');

  await page.getByRole('textbox').fill('carrick on shannon');
  await pressButton(page, /^Carrick-on-Shannon, County Leitrim/);

  await expect(getHeading(page, 'Carrick-on-Shannon')).toBeVisible();
});

test('opens the county that is tapped on the island', async ({
  page,
  phone,
}) => {
  await openAcrossIreland(phone);
  await expect(getCountyRow(page, 'Kerry')).toBeVisible();

  await page
    .getByRole('img', { name: 'Map of Ireland’s towns' })
    .click({ position: { x: 110, y: 285 } });

  await expect(getHeading(page, 'Kerry')).toBeVisible();
});

test('opens the town that is tapped on its county', async ({ page, phone }) => {
  await createWalker(ENNISKILLEN, 'public_anonymous');
  await phone.pressNotification('county:Fermanagh');
  const label = page
    .getByRole('img', { name: 'Map of the county’s towns' })
    .getByText('Enniskillen');
  const { x, y, width, height } = (await label.boundingBox())!;

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(getHeading(page, 'Enniskillen')).toBeVisible();
});

for (const { routeVisibility, explanation, link, destination } of [
  {
    routeVisibility: 'private',
    explanation: 'your routes are Private',
    link: 'Choose who sees your routes',
    destination: 'Profile',
  },
  {
    routeVisibility: 'public_named',
    explanation: 'hidden to protect where you start and stop',
    link: 'Open your walk',
    destination: 'History',
  },
] as const) {
  test(`explains why a short ${routeVisibility} walk left its town waiting`, async ({
    secondPhone,
    createAccount,
  }) => {
    const walker = await createAccount({ routeVisibility });
    await walker.uploadWalk({
      start: BIRR,
      distanceM: 300,
      isShared: routeVisibility !== 'private',
    });
    await secondPhone.openAsAccount(walker);
    await openAcrossIreland(secondPhone);

    await getCountyRow(secondPhone.page, 'Offaly').click();

    await expect(getButton(secondPhone.page, /^Birr,/)).toContainText(
      explanation,
    );
    await pressButton(secondPhone.page, /^Birr,/);
    await pressButton(secondPhone.page, link);
    await expect(
      secondPhone.page.getByRole('tab', { name: destination, selected: true }),
    ).toBeVisible();
  });
}

test('uncovers a town when its walker becomes Private', async ({
  page,
  phone,
}) => {
  const walker = await createWalker(CLONES, 'public_anonymous');
  await openAcrossIreland(phone);
  await expect(getCountyRow(page, 'Monaghan')).toHaveAccessibleName(/, 1 of/);

  await updateProfile({
    client: walker.api,
    body: { route_visibility: 'private' },
  });

  await expect(getCountyRow(page, 'Monaghan')).toHaveAccessibleName(/, 0 of/);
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

test('notifies of a county that was completed while the app was closed, and opens it', async ({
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
  const { communityNotifications } = await phone.getNotifications();
  await phone.pressNotification(
    communityNotifications.find(({ title }) => title.includes('Longford'))!
      .target!,
  );
  await expect(getHeading(page, 'Longford')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Leaderboard' })).toBeVisible();
});
