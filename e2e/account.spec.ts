import { requestPasswordReset } from '../src/api/generated';
import {
  submitNewPassword,
  submitRegistration,
  submitSignIn,
} from './support/accountSteps';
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

test('focuses the first invalid field of a registration', async ({
  page,
  phone,
}) => {
  await phone.openApp();
  await page.getByRole('tab', { name: 'Create account' }).click();

  await pressButton(page, 'Create account');

  await expect(page.getByLabel('Display name')).toBeFocused();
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
