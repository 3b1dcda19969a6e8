import { TEST_LOGINS } from '../../dev/seed/testLogins';
import type { TownCoverage } from '../../src/api/generated';
import { openAcrossIreland } from '../support/community';
import { expect, test } from '../support/fixtures';

const TOWNS_URL = '**/api/community/towns';

test.beforeEach(({ phone }) => phone.openAsAccount(TEST_LOGINS.empty));

test('island and county', async ({ page, phone, captureScreen }) => {
  await openAcrossIreland(phone);
  await expect(page.getByRole('heading', { name: 'Counties' })).toBeVisible();
  await captureScreen('across-ireland', { includeLargeText: true });

  await page.getByRole('button', { name: 'Derry/Londonderry' }).click();
  await captureScreen('county', { includeLargeText: true });

  await phone.setOnline(false);
  await captureScreen('county-offline');
});

test('loading and offline', async ({ page, phone, captureScreen }) => {
  await page.route(TOWNS_URL, () => {});
  await openAcrossIreland(phone);
  await captureScreen('across-ireland-loading');

  await phone.setOnline(false);
  await captureScreen('across-ireland-offline');
});

test('no covered town', async ({ page, phone, captureScreen }) => {
  await page.route(TOWNS_URL, async route => {
    const { towns }: TownCoverage = await (await route.fetch()).json();
    await route.fulfill({
      json: { towns: towns.map(town => ({ ...town, covered: false })) },
    });
  });
  await openAcrossIreland(phone);
  await expect(page.getByRole('heading', { name: 'Counties' })).toBeVisible();
  await captureScreen('across-ireland-empty');
});
