import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Credentials } from '../../src/account/types';
import { changePassword } from '../../src/api/generated';
import { pressButton } from './controls';
import { readMail } from './readMail';
import type { TestAccount } from './testAccount';

export const REGISTRATION_PASSWORD = 'a long password';

export function createUniqueEmail() {
  return `walker-${randomUUID().slice(0, 8)}@turas.test`;
}

async function fillCredentials(page: Page, { email, password }: Credentials) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page
    .getByLabel('Password', { exact: true })
    .filter({ visible: true })
    .fill(password);
}

export async function submitSignIn(page: Page, credentials: Credentials) {
  await fillCredentials(page, credentials);
  await pressButton(page, 'Sign in');
}

export async function submitRegistration(
  page: Page,
  email = createUniqueEmail(),
) {
  await page.getByRole('tab', { name: 'Create account' }).click();
  await page.getByLabel('Display name').fill('Foyle Pilgrim');
  await fillCredentials(page, { email, password: REGISTRATION_PASSWORD });
  await page.getByRole('checkbox', { name: 'I agree' }).click();
  await pressButton(page, 'Create account');
}

export async function readCode(email: string, subjectPattern: RegExp) {
  const { text } = await readMail(email, subjectPattern);
  return text.match(/\b\d{6}\b/)![0];
}

export async function submitEmailCode(page: Page, email: string) {
  await page
    .getByLabel('Six-digit code')
    .fill(await readCode(email, /Confirm/));
  await pressButton(page, 'Confirm');
}

export async function submitEmailChange(page: Page, details: Credentials) {
  await page.getByLabel('New email').fill(details.email);
  await page.getByLabel('Your Turas password').fill(details.password);
  await pressButton(page, 'Send code');
}

export async function submitNewPassword(page: Page, email: string) {
  await page.getByLabel('Six-digit code').fill(await readCode(email, /reset/));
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
