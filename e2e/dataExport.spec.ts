import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { deleteWalk, type Walk } from '../src/api/generated';
import { revokeSessions, submitSignIn } from './support/accountSteps';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';

let account: TestAccount;
let firstWalk: Walk;

test.beforeEach(async ({ page, phone, createAccount }) => {
  account = await createAccount();
  firstWalk = await account.uploadWalk({ daysAgo: 1 });
  await account.uploadWalk({ daysAgo: 2 });
  await phone.openAsAccount(account);
  await phone.openTab('Profile');
  await pressButton(page, 'Download my data');
});

async function prepareExport(page: Page) {
  await pressButton(page, 'Prepare my copy');
  await page.getByText('Your copy is ready').waitFor();
}

async function countDownloadedWalks(page: Page) {
  const [downloadRequest] = await Promise.all([
    page
      .context()
      .waitForEvent('request', request => request.url().includes('.zip')),
    pressButton(page, 'Download'),
  ]);
  const response = await page.request.get(downloadRequest.url());
  const fileNames = Object.keys(unzipSync(await response.body()));
  return fileNames.filter(name => name.endsWith('.gpx')).length;
}

test('downloads a zip with one GPX file for each walk', async ({ page }) => {
  await prepareExport(page);

  expect(await countDownloadedWalks(page)).toBe(2);
});

test('prepares a new copy after a walk is added', async ({ page, phone }) => {
  await prepareExport(page);
  await phone.openTab('Walk');
  await phone.addWalks([{}]);
  await phone.openTab('Profile');

  await prepareExport(page);

  expect(await countDownloadedWalks(page)).toBe(3);
});

test('withdraws a ready copy after another phone deletes a walk', async ({
  page,
  phone,
}) => {
  await prepareExport(page);
  await phone.setForeground(false);

  await deleteWalk({
    client: account.api,
    path: { local_id: firstWalk.local_id },
  });
  await phone.setForeground(true);

  await expect(getButton(page, 'Prepare my copy')).toBeVisible();
});

test('sends a queued walk before preparing the copy', async ({
  page,
  phone,
}) => {
  await page.route('**/api/walks/*', route => route.abort());
  await phone.addWalks([{}]);
  await page.getByText('haven’t reached Turas yet').waitFor();
  await page.unroute('**/api/walks/*');

  await prepareExport(page);

  expect(await countDownloadedWalks(page)).toBe(3);
});

test('offers sign-in for an expired session, and then returns', async ({
  page,
}) => {
  await revokeSessions(account);
  await pressButton(page, 'Sign in');

  await submitSignIn(page, account);

  await expect(getButton(page, 'Prepare my copy')).toBeVisible();
});
