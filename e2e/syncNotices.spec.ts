import { deleteAccount, getProfile } from '../src/api/generated';
import { interruptFirstDownload } from './support/interruptDownload';
import { submitSignIn } from './support/accountSteps';
import { getVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

const STILL_LOADING_TEXT = /^Your walks are still loading/;
const STILL_PUBLIC_TEXT = /routes are still public/;

test.describe('a first download that stops halfway', () => {
  test.beforeEach(async ({ page, phone, createAccount }) => {
    const account = await createAccount();
    await account.uploadWalk();
    await interruptFirstDownload(page);
    await phone.openApp();
    await submitSignIn(page, account);
  });

  for (const tabName of ['Walk', 'History', 'Profile'] as const) {
    test(`is reported on ${tabName}`, async ({ page, phone }) => {
      await phone.openTab(tabName);

      await expect(getVisibleText(page, STILL_LOADING_TEXT)).toBeVisible();
    });
  }

  test('is reported with the search results', async ({ page, phone }) => {
    await phone.openTab('History');

    await pressButton(page, 'Search walks');

    await expect(getVisibleText(page, STILL_LOADING_TEXT)).toBeVisible();
  });

  test('completes on Retry', async ({ page, phone }) => {
    await phone.openTab('History');
    await getVisibleText(page, 'Retry').waitFor();
    await page.unrouteAll();

    await getVisibleText(page, 'Retry').click();

    await expect(getVisibleText(page, STILL_LOADING_TEXT)).toBeHidden();
  });
});

test('says that a deleted route is still public while the server is unreachable', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount({ routeVisibility: 'public_named' });
  await account.uploadWalk({ isShared: true });
  await phone.openAsAccount(account);
  await page.route('**/api/**', route => route.abort());
  await phone.openTab('History');

  await pressButton(page, /^Morning walk/);
  await pressButton(page, 'Delete walk');
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, STILL_PUBLIC_TEXT)).toBeVisible();
});

test('goes Private after sign-out, once the phone is online', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount({ routeVisibility: 'public_named' });
  await phone.openAsAccount(account);
  await phone.setOnline(false);
  await phone.openTab('Profile');
  await page.getByRole('radio', { name: /^Private/ }).click();
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await page.getByText('Continue without account').waitFor();
  await getVisibleText(page, STILL_PUBLIC_TEXT).waitFor();

  await phone.setOnline(true);

  await expect(getVisibleText(page, STILL_PUBLIC_TEXT)).toBeHidden();
  expect(
    (await getProfile({ client: account.api })).data.route_visibility,
  ).toBe('private');
});

test.describe('after the account is deleted on another phone', () => {
  test.beforeEach(async ({ page, phone, createAccount }) => {
    const account = await createAccount();
    await phone.openAsAccount(account);
    await phone.openTab('Profile');
    await page.getByRole('switch', { name: /reminder/i }).click();
    await expect
      .poll(async () => (await phone.getNotifications()).reminders)
      .not.toBeNull();
    await deleteAccount({ client: account.api });
  });

  test('Welcome says so', async ({ page }) => {
    await expect(
      getVisibleText(page, /^Your account was deleted/),
    ).toBeVisible();
  });

  test('reminders stop', async ({ phone }) => {
    await expect
      .poll(async () => (await phone.getNotifications()).reminders)
      .toBeNull();
  });
});
