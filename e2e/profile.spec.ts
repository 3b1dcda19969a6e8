import { getProfile } from '../src/api/generated';
import {
  confirmAccountDeletion,
  holdRequests,
  revokeSessions,
  submitPasswordChange,
  submitSignIn,
} from './support/accountSteps';
import { openLeaderboard } from './support/community';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';

test('asks another phone to sign in again after a password change', async ({
  page,
  phone,
  secondPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await secondPhone.openAsAccount(account);
  await phone.openAsAccount(account);
  await phone.openTab('Profile');
  await pressButton(page, 'Change password');

  await submitPasswordChange(page, account.password);
  await page.getByText('Your password has been changed.').waitFor();
  await secondPhone.restartApp();

  await expect(
    secondPhone.page.getByText('Sign in again to keep syncing'),
  ).toBeVisible();
});

test('stays on Profile when a password change ends after Back', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await phone.openAsAccount(account);
  await phone.openTab('Profile');
  await pressButton(page, 'Change password');
  const releaseRequests = await holdRequests(page, '/me/password');
  await submitPasswordChange(page, account.password);
  await pressButton(page, 'Back');

  releaseRequests();
  await page.getByText('Your password has been changed.').waitFor();

  await expect(
    page.getByRole('tab', { name: 'Profile', selected: true }),
  ).toBeVisible();
});

test('sends a visibility change made offline once the phone reconnects', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount({ routeVisibility: 'public_named' });
  await phone.openAsAccount(account);
  await phone.setOnline(false);
  await phone.openTab('Profile');
  await page.getByRole('radio', { name: 'Private' }).click();
  await page.getByText('Your change is waiting to be sent').waitFor();

  await phone.setOnline(true);

  await expect
    .poll(async () => (await getProfile({ client: account.api })).data)
    .toMatchObject({ route_visibility: 'private' });
});

test('changes the display name', async ({ page, phone, createAccount }) => {
  await phone.openAsAccount(await createAccount());
  await phone.openTab('Profile');
  await pressButton(page, 'Edit display name');

  await page
    .getByRole('textbox', { name: 'Display name' })
    .fill('  Siúlóir  na Life ');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('heading', { name: 'Siúlóir na Life' }),
  ).toBeVisible();
});

test('says why the server refuses a display name', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(await createAccount());
  await phone.openTab('Profile');
  await pressButton(page, 'Edit display name');

  await page.getByRole('textbox', { name: 'Display name' }).fill('Y\u043Eu');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('looks like “You”');
});

test('warns about unsynced walks before signing out', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(await createAccount());
  await phone.setOnline(false);
  await phone.addWalks([{ distanceM: 1500 }]);
  await phone.openTab('Profile');

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('dialog')).toContainText(
    '1 walk or change hasn’t synced yet',
  );
});

test('syncs a walk that was unsynced at sign-out when its account returns', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await phone.openAsAccount(account);
  await phone.setOnline(false);
  await phone.addWalks([{ distanceM: 1500 }]);
  await phone.openTab('Profile');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await page.getByText('Continue without account').waitFor();
  await phone.setOnline(true);

  await submitSignIn(page, account);

  await phone.openTab('History');
  await expect(page.getByText('Synced')).toBeVisible();
});

test('acceptance check 11: deleting the account returns to Welcome and leaves the leaderboard', async ({
  page,
  phone,
  secondPhone,
  createAccount,
}) => {
  const account = await createAccount({ routeVisibility: 'public_named' });
  await account.uploadWalk({ distanceM: 19_500, daysAgo: 2 });
  await secondPhone.openAsAccount(await createAccount());
  await openLeaderboard(secondPhone);
  const leaderboardRow = secondPhone.page.getByText(account.displayName);
  await leaderboardRow.waitFor();
  await phone.openAsAccount(account);
  await phone.openTab('Profile');

  await pressButton(page, 'Delete account');
  await confirmAccountDeletion(page);

  await expect(page.getByText('Continue without account')).toBeVisible();
  // Live updates are rate-limited.
  await expect(leaderboardRow).toBeHidden({ timeout: 30_000 });
});

test('keeps the account when deletion is attempted offline', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(await createAccount());
  await phone.setOnline(false);
  await phone.openTab('Profile');

  await pressButton(page, 'Delete account');
  await confirmAccountDeletion(page);

  await expect(page.getByRole('dialog')).toContainText('You’re offline');
});

test('refuses to delete the account until the keyword is typed', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(await createAccount());
  await phone.openTab('Profile');
  await pressButton(page, 'Delete account');

  await page.getByLabel('To confirm, type DELETE').fill('DEL');

  await expect(getButton(page, 'Delete everything')).toBeDisabled();
});

test.describe('deletion with an expired session', () => {
  let account: TestAccount;

  test.beforeEach(async ({ page, phone, createAccount }) => {
    account = await createAccount();
    await phone.openAsAccount(account);
    await revokeSessions(account);
    await phone.restartApp();
    await phone.openTab('Profile');
    await pressButton(page, 'Delete account');
    await pressButton(page.getByRole('dialog'), 'Sign in');
  });

  test('continues after sign-in', async ({ page }) => {
    await submitSignIn(page, account);

    await confirmAccountDeletion(page);

    await expect(page.getByText('Your account has been deleted')).toBeVisible();
  });

  test('does not continue for another account', async ({
    page,
    createAccount,
  }) => {
    const otherAccount = await createAccount();

    await submitSignIn(page, otherAccount);

    await page
      .getByRole('heading', { name: otherAccount.displayName })
      .waitFor();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
