import { requestPasswordReset } from '../src/api/generated';
import {
  holdRequests,
  submitNewPassword,
  submitRegistration,
  submitSignIn,
} from './support/accountSteps';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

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

test('returns to Community after signing in from there', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsGuest();
  await phone.openTab('Community');
  await pressButton(page, 'Sign in');

  await submitSignIn(page, await createAccount());

  await expect(page.getByRole('tab', { name: 'Leaderboard' })).toBeVisible();
});

test('stays a guest on the same screen when a sign-in ends after Back', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsGuest();
  await phone.openTab('Profile');
  await pressButton(page, 'Sign in');
  const releaseRequests = await holdRequests(page, '/auth/login');
  await submitSignIn(page, await createAccount());
  await pressButton(page, 'Back');

  const revocation = page.waitForResponse('**/api/auth/logout');
  releaseRequests();
  await revocation;

  await expect(page.getByRole('heading', { name: 'Guest' })).toBeVisible();
});

test('says that the account exists when a registration ends after Back', async ({
  page,
  phone,
}) => {
  await phone.openAsGuest();
  await phone.openTab('Profile');
  await pressButton(page, 'Create account');
  const releaseRequests = await holdRequests(page, '/auth/register');
  await submitRegistration(page);
  await pressButton(page, 'Back');

  releaseRequests();

  await expect(page.getByText('Your account was created')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Guest' })).toBeVisible();
});

test.describe('password reset', () => {
  let email: string;

  test.beforeEach(async ({ page, phone, createAccount }) => {
    ({ email } = await createAccount());
    await phone.openApp();
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await pressButton(page, 'Forgot password?');
    await pressButton(page, 'Send code');
  });

  test('signs in and confirms the new password', async ({ page }) => {
    await submitNewPassword(page, email);

    await expect(
      page.getByText('Your password has been changed'),
    ).toBeVisible();
    await expect(getButton(page, 'Start prayer walk')).toBeVisible();
  });

  test('stays on Welcome when it ends after Back', async ({ page }) => {
    const releaseRequests = await holdRequests(
      page,
      '/auth/password-reset/confirm',
    );
    await submitNewPassword(page, email);
    await pressButton(page, 'Back');

    releaseRequests();

    await expect(page.getByText('Sign in with the new one')).toBeVisible();
    await expect(getButton(page, 'Continue without account')).toBeVisible();
  });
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
