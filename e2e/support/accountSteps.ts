import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Credentials } from '../../src/account/types';
import { changePassword } from '../../src/api/generated';
import { pressButton } from './controls';
import { readMail } from './readMail';
import type { TestAccount } from './testAccount';

async function fillCredentials(page: Page, { email, password }: Credentials) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function submitSignIn(page: Page, credentials: Credentials) {
  await fillCredentials(page, credentials);
  await pressButton(page, 'Sign in');
}

export async function submitRegistration(
  page: Page,
  email = `${randomUUID()}@turas.test`,
) {
  await page.getByRole('tab', { name: 'Create account' }).click();
  await page.getByLabel('Display name').fill('Foyle Pilgrim');
  await fillCredentials(page, { email, password: 'a long password' });
  await page.getByRole('checkbox', { name: 'I agree' }).click();
  await pressButton(page, 'Create account');
}

/** Uses the code in the latest mail to `email`. */
export async function submitNewPassword(page: Page, email: string) {
  const [code] = (await readMail(email)).text.match(/\b\d{6}\b/)!;
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await pressButton(page, 'Set new password');
}

export async function submitPasswordChange(page: Page, password: string) {
  await page.getByLabel('Current password').fill(password);
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await pressButton(page, 'Set new password');
}

export async function confirmAccountDeletion(page: Page) {
  await page.getByLabel('To confirm, type DELETE').fill('delete ');
  await pressButton(page, 'Delete everything');
}

/** Revokes the session of every phone, and keeps the password. */
export async function revokeSessions({ api, password }: TestAccount) {
  await changePassword({
    client: api,
    body: { current_password: password, new_password: password },
  });
}

/** Delays the requests to `path` until the returned function is called. */
export async function holdRequests(page: Page, path: string) {
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await page.route(`**/api${path}`, async route => {
    await release;
    await route.continue();
  });
  return releaseRequests;
}
