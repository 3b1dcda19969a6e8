import { unzipSync } from 'fflate';
import { getProfile } from '../src/api/generated';
import { submitSignIn } from './support/accountSteps';
import { openLeaderboard } from './support/community';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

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
  await page.getByLabel('Current password').fill(account.password);
  await page.getByLabel('New password', { exact: true }).fill('a new password');

  await pressButton(page, 'Set new password');
  await page.getByText('Your password has been changed.').waitFor();
  await secondPhone.restartApp();

  await expect(
    secondPhone.page.getByText('Sign in again to keep syncing'),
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

test('downloads a zip with one GPX file for each walk', async ({
  page,
  context,
  request,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk({ daysAgo: 1 });
  await account.uploadWalk({ daysAgo: 2 });
  await phone.openAsAccount(account);
  await phone.openTab('Profile');
  await pressButton(page, 'Download my data');
  await pressButton(page, 'Prepare my copy');

  const [downloadRequest] = await Promise.all([
    context.waitForEvent('request', candidate =>
      candidate.url().includes('.zip'),
    ),
    pressButton(page, 'Download'),
  ]);

  const response = await request.get(downloadRequest.url());
  const fileNames = Object.keys(unzipSync(await response.body()));
  expect(fileNames.filter(name => name.endsWith('.gpx'))).toHaveLength(2);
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
  await pressButton(page, 'Delete everything');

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
  await pressButton(page, 'Delete everything');

  await expect(page.getByRole('dialog')).toContainText('You’re offline');
});
