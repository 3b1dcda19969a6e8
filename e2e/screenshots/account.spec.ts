import { submitRegistration, submitSignIn } from '../support/accountSteps';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';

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
});
