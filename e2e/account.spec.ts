import { unzipSync } from 'fflate';
import { getProfile, requestPasswordReset } from '../src/api/generated';
import {
  submitNewPassword,
  submitRegistration,
  submitSignIn,
} from './support/accountSteps';
import { openLeaderboard } from './support/community';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { finishWalk, getShareSwitch, startWalk } from './support/walkSteps';

test('signs in with an email typed in capitals and with spaces', async ({
  page,
  phone,
  createAccount,
}) => {
  const { email, password } = await createAccount();
  await phone.openApp();

  await submitSignIn(page, { email: ` ${email.toUpperCase()} `, password });

  await expect(getButton(page, 'Start prayer walk')).toBeVisible();
});

test('reports a wrong password inline', async ({
  page,
  phone,
  createAccount,
}) => {
  const { email } = await createAccount();
  await phone.openApp();

  await submitSignIn(page, { email, password: 'incorrect password' });

  await expect(page.getByRole('alert')).toContainText(
    'Wrong email or password',
  );
});

test('reports an email that is already used inline', async ({
  page,
  phone,
  createAccount,
}) => {
  const { email } = await createAccount();
  await phone.openApp();

  await submitRegistration(page, email);

  await expect(page.getByRole('alert')).toContainText('already has an account');
});

test('offers the visibility choices after registration, with Private selected', async ({
  page,
  phone,
}) => {
  await phone.openApp();

  await submitRegistration(page);

  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
});

test('adds the guest’s walks to a new account and syncs them', async ({
  page,
  phone,
}) => {
  await phone.openAsGuest();
  await phone.addWalks([{ distanceM: 2400 }]);
  await phone.openTab('Profile');
  await pressButton(page, 'Create account');
  await submitRegistration(page);
  await pressButton(page, 'Continue');

  await pressButton(page, 'Add to my account');

  await phone.openTab('History');
  await expect(page.getByText('Synced')).toBeVisible();
});

test('returns to an unsaved walk, unshared, after signing in from Summary', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount({ routeVisibility: 'public_named' });
  await phone.openAsGuest();
  await startWalk(page);
  await phone.replayDistance({ distanceM: 300 });
  await finishWalk(page);
  await page.getByLabel('Note').fill('A still morning');
  await pressButton(page, /^Kept on this phone only/);

  await submitSignIn(page, account);

  await expect(getShareSwitch(page)).not.toBeChecked();
  await expect(page.getByLabel('Note')).toHaveValue('A still morning');
});

test('resets a forgotten password with the emailed code', async ({
  page,
  phone,
  createAccount,
}) => {
  const { email } = await createAccount();
  await phone.openApp();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');

  await submitNewPassword(page, email);

  await expect(getButton(page, 'Start prayer walk')).toBeVisible();
});

test('accepts a reset code that was requested before the app opened', async ({
  page,
  phone,
  createAccount,
}) => {
  const { api, email } = await createAccount();
  await requestPasswordReset({ client: api, body: { email } });
  await phone.openApp();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'I already have a code');

  await submitNewPassword(page, email);

  await expect(getButton(page, 'Start prayer walk')).toBeVisible();
});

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
