import { listWalkChanges } from '../src/api/generated';
import { chooseImportFiles, createSampleGpx } from './support/importSteps';
import { getButton, getVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('an imported walk syncs unshared and unscored, and is a duplicate on a second phone', async ({
  page,
  phone,
  secondPhone,
  createAccount,
}) => {
  const account = await createAccount({ routeVisibility: 'public_named' });
  const files = { 'CAMINO.GPX': await createSampleGpx({ focus: 'Camino' }) };
  await phone.openAsAccount(account);

  await chooseImportFiles(phone, files);
  await pressButton(page, 'Import 1 walk');
  await pressButton(page, 'Done');

  await expect(getButton(page, /^Camino.*Imported.*Synced/)).toBeVisible();
  const { data } = await listWalkChanges({ client: account.api });
  expect(data.walks).toMatchObject([
    { source: 'imported', shared: false, points: 0 },
  ]);
  await secondPhone.openAsAccount(account);
  await chooseImportFiles(secondPhone, files);
  await expect(getVisibleText(secondPhone.page, /^Duplicate/)).toBeVisible();
});

test('a walk added by hand syncs', async ({ page, phone, createAccount }) => {
  const account = await createAccount();
  await phone.openAsAccount(account);
  await phone.openTab('History');
  await pressButton(page, 'Add or import a walk');
  await pressButton(page, /^Add a walk/);

  await pressButton(page, /^Date/);
  await page.getByLabel('Day, month and year').fill('2026-07-01');
  await pressButton(page, 'OK');
  await pressButton(page, /^Start time/);
  await page.getByLabel('Hour and minute').fill('00:30');
  await pressButton(page, 'OK');
  await pressButton(page, 'Add walk');

  await expect(getButton(page, /Added by hand.*Synced/)).toBeVisible();
  const { data } = await listWalkChanges({ client: account.api });
  expect(data.walks).toMatchObject([
    {
      source: 'manual',
      local_date: '2026-07-01',
      local_time: '00:30',
      moving_seconds: 1800,
      points: 0,
    },
  ]);
});
