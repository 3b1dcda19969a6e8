import {
  createUniqueEmail,
  REGISTRATION_PASSWORD,
  submitEmailChange,
  submitEmailCode,
  submitRegistration,
} from './support/accountSteps';
import { getButton, getVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';

test.describe('after registration', () => {
  let email: string;

  test.beforeEach(async ({ page, phone }) => {
    email = createUniqueEmail();
    await phone.openApp();
    await submitRegistration(page, email);
    await pressButton(page, 'Continue');
    await getVisibleText(page, email).waitFor();
  });

  test('confirms the address and leads to the Walk tab', async ({ page }) => {
    await submitEmailCode(page, email);
    await pressButton(page, 'Done');

    await expect(getButton(page, 'Start prayer walk')).toBeVisible();
  });

  test('corrects a mistyped address', async ({ page }) => {
    const newEmail = createUniqueEmail();
    await pressButton(page, 'Not right? Change it');
    await submitEmailChange(page, {
      email: newEmail,
      password: REGISTRATION_PASSWORD,
    });

    await submitEmailCode(page, newEmail);

    await expect(page.getByText(`Use ${newEmail} to sign in`)).toBeVisible();
  });

  test('accepts the code later, from Profile', async ({ page, phone }) => {
    await pressButton(page, 'Not now');
    await phone.openTab('Profile');
    await pressButton(page, 'Confirm email');
    await pressButton(page, 'I already have a code');

    await submitEmailCode(page, email);
    await pressButton(page, 'Done');

    await getButton(page, 'Edit display name').waitFor();
    await expect(getButton(page, 'Confirm email')).toBeHidden();
  });
});

test.describe('in Profile', () => {
  let account: TestAccount;
  let newEmail: string;

  test.beforeEach(async ({ phone, createAccount }) => {
    account = await createAccount();
    newEmail = createUniqueEmail();
    await phone.openAsAccount(account);
    await phone.openTab('Profile');
  });

  test('confirms an address that never had a code', async ({ page }) => {
    await pressButton(page, 'Confirm email');
    await pressButton(page, 'Send code');

    await submitEmailCode(page, account.email);

    await expect(page.getByText('Your email is confirmed')).toBeVisible();
  });

  test('reports a wrong code inline', async ({ page }) => {
    await pressButton(page, 'Confirm email');
    await pressButton(page, 'I already have a code');

    await page.getByLabel('Six-digit code').fill('123456');
    await pressButton(page, 'Confirm');

    await expect(page.getByRole('alert')).toContainText('That code is wrong');
  });

  test('reports a wrong password inline', async ({ page }) => {
    await pressButton(page, /^Change email/);

    await submitEmailChange(page, { email: newEmail, password: 'incorrect' });

    await expect(page.getByRole('alert')).toContainText(
      'isn’t your current password',
    );
  });

  test('finishes a change after a kill', async ({ page, phone }) => {
    await pressButton(page, /^Change email/);
    await submitEmailChange(page, { ...account, email: newEmail });
    await page.getByLabel('Six-digit code').waitFor();
    await phone.restartApp();
    await phone.openTab('Profile');
    await pressButton(page, 'Confirm email');

    await submitEmailCode(page, newEmail);

    await expect(page.getByText(`Use ${newEmail} to sign in`)).toBeVisible();
  });

  test('cancels a change', async ({ page }) => {
    await pressButton(page, /^Change email/);
    await submitEmailChange(page, { ...account, email: newEmail });

    await pressButton(page, 'Keep my current email');

    await expect(getVisibleText(page, account.email)).toBeVisible();
  });
});
