import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { getButton, getVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { TestPhone } from './support/TestPhone';
import { doubleTapControl } from './support/touch';

test.use({ hasTouch: true });

async function openSendScreen(phone: TestPhone) {
  await phone.openTab('History');
  await pressButton(phone.page, /^Morning walk/);
  await pressButton(phone.page, 'Send this walk');
}

test('a double tap sends one picture of a Private walk', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk();
  await phone.openAsAccount(account);
  await openSendScreen(phone);
  const paths: string[] = [];
  page.on('download', async download => paths.push(await download.path()));

  await doubleTapControl(getButton(page, 'Send picture'));

  await expect(getButton(page, 'Send picture')).toBeEnabled();
  await expect.poll(() => paths).toHaveLength(1);
  const { width, height } = await sharp(paths[0]).metadata();
  expect(width / height).toBeCloseTo(4 / 5);
});

test('the picture gets its route after a failed request is retried', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk();
  await phone.openAsAccount(account);
  await page.route('**/trimmed-route', route => route.fulfill({ status: 500 }));
  await openSendScreen(phone);
  await expect(getVisibleText(page, /couldn’t be fetched/)).toBeVisible();
  await page.unroute('**/trimmed-route');

  await pressButton(page, 'Retry');

  await expect(
    getVisibleText(page, /^The ends of your route are hidden/),
  ).toBeVisible();
  await expect(getButton(page, 'Send picture')).toBeEnabled();
});

test('a guest exports a walk as GPX with times and without its note', async ({
  page,
  phone,
}) => {
  await phone.openAsGuest();
  await phone.addWalks([{ note: 'Private words' }]);
  await openSendScreen(phone);
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export the full route as GPX');
  await pressButton(page, 'Export GPX');

  const gpx = await readFile(await (await download).path(), 'utf8');
  expect(gpx).toMatch(/<trkpt [^>]+><time>/);
  expect(gpx).not.toContain('Private words');
});
