import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import type { TownCoverage } from '../../src/api/generated';
import { openAcrossIreland } from '../support/community';
import { getButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const TOWNS_URL = '**/api/community/towns';

async function serveWaitingTowns(page: Page) {
  await page.route(TOWNS_URL, async route => {
    const { towns }: TownCoverage = await (await route.fetch()).json();
    await route.fulfill({
      json: { towns: towns.map(town => ({ ...town, covered: false })) },
    });
  });
}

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

test('large county, search and town', async ({
  page,
  phone,
  captureScreen,
}) => {
  await openAcrossIreland(phone);
  await pressButton(page, /^Cork, /);
  await captureScreen('county-large');

  await pressButton(page, 'Cork, Prayed through');
  await expect(phone.map.getLines('community')).not.toHaveCount(0);
  await captureScreen('town', { includeLargeText: true });

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Find a town');
  await captureScreen('town-search-blank', { includeLargeText: true });

  await page.getByRole('textbox').fill('bally');
  await captureScreen('town-search', { includeLargeText: true });
});

test('uncounted walk', async ({ page, phone, captureScreen }) => {
  await page.route('**/api/walks/*', route => route.abort());
  await phone.addWalks([{ start: { latitude: 53.0914, longitude: -7.9133 } }]);
  await serveWaitingTowns(page);
  await phone.pressNotification('county:Offaly');
  await captureScreen('county-uncounted', {
    beforeCapture: () => getButton(page, /^Birr,/).waitFor(),
  });

  await pressButton(page, /^Birr,/);
  await captureScreen('town-uncounted', { includeLargeText: true });
});

test('loading and offline', async ({ page, phone, captureScreen }) => {
  await page.route(TOWNS_URL, () => {});
  await openAcrossIreland(phone);
  await captureScreen('across-ireland-loading');

  await phone.setOnline(false);
  await captureScreen('across-ireland-offline');
});

test('no covered town', async ({ page, phone, captureScreen }) => {
  await serveWaitingTowns(page);
  await openAcrossIreland(phone);
  await expect(page.getByRole('heading', { name: 'Counties' })).toBeVisible();
  await captureScreen('across-ireland-empty');
});
