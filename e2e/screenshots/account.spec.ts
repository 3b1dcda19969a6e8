import { deleteAccount } from '../../src/api/generated';
import {
  createUniqueEmail,
  revokeSessions,
  submitEmailChange,
  submitEmailCode,
  submitRegistration,
  submitSignIn,
} from '../support/accountSteps';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { finishWalk, startWalk } from '../support/walkSteps';

test('welcome', async ({ page, phone, captureScreen }) => {
  await phone.openApp();
  await captureScreen('welcome', { includeLargeText: true });

  await page.getByRole('tab', { name: 'Create account' }).click();
  await captureScreen('welcome-create-account');

  await pressButton(page, 'Create account');
  await captureScreen('welcome-field-errors', {
    beforeCapture: () =>
      page.getByText('Continue without account').scrollIntoViewIfNeeded(),
  });
});

test('welcome offline', async ({ page, phone, captureScreen }) => {
  await phone.openApp();
  await phone.setOnline(false);
  await submitSignIn(page, {
    email: 'walker@turas.test',
    password: 'a long password',
  });
  await captureScreen('welcome-offline', {
    beforeCapture: () => page.getByRole('alert').scrollIntoViewIfNeeded(),
  });
});

test('password reset', async ({ page, phone, captureScreen }) => {
  await phone.openApp();
  await page.getByRole('textbox', { name: 'Email' }).fill('walker@turas.test');
  await pressButton(page, 'Forgot password?');
  await captureScreen('reset-request');

  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  await captureScreen('reset-confirm');
});

test('steps after registration', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await phone.addWalks([{ daysAgo: 1 }, { daysAgo: 2 }]);
  await phone.openTab('Profile');
  await pressButton(page, 'Create account');
  await submitRegistration(page);
  await page.getByText('Who can see your routes?').waitFor();
  await captureScreen('setup-visibility', { includeLargeText: true });

  await pressButton(page, 'Continue');
  await captureScreen('setup-guest-walks');

  await pressButton(page, 'Keep separate');
  await captureScreen('setup-confirm-email', { includeLargeText: true });
});

test('changing the email', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  const account = await createAccount();
  const email = createUniqueEmail();
  await phone.openAsAccount(account);
  await phone.openTab('Profile');
  await pressButton(page, 'Confirm email');
  await captureScreen('email-send-code');

  await pressButton(page, 'Not right? Change it');
  await captureScreen('email-change', { includeLargeText: true });

  await submitEmailChange(page, { ...account, email });
  await submitEmailCode(page, email);
  await page.getByText('Your email is confirmed').waitFor();
  await captureScreen('email-confirmed', { includeLargeText: true });
});

test('signing in with an unsaved walk', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  await phone.openAsGuest();
  await startWalk(page);
  await phone.replayDistance({ distanceM: 600 });
  await finishWalk(page);
  await pressButton(page, /^Kept on this phone only/);
  await submitSignIn(page, await createAccount());
  await page.getByText('Add your walk to this account?').waitFor();
  await captureScreen('guest-unsaved-walk', { includeLargeText: true });

  await pressButton(page, 'Keep separate');
  await captureScreen('summary-separate', { includeLargeText: true });
});

test('expired session', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  const account = await createAccount();
  await phone.openAsAccount(account);
  await phone.openTab('Profile');
  await pressButton(page, 'Delete account');
  await revokeSessions(account);
  await page.getByText('Please sign in first').waitFor();
  await captureScreen('sign-in-required-sheet', { includeLargeText: true });

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Download my data');
  await captureScreen('sign-in-required', { includeLargeText: true });
});

test('account deleted on another phone', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  const account = await createAccount();
  await phone.openAsAccount(account);
  await deleteAccount({ client: account.api });
  await page.getByText('Your account was deleted').waitFor();
  await captureScreen('welcome-account-deleted', { includeLargeText: true });
});
