import type { Locator, Page } from '@playwright/test';
import type { Credentials } from '../../src/account/types';

export async function pressButton(scope: Page | Locator, name: string) {
  await scope.getByRole('button', { name, exact: true }).click();
}

async function fillCredentials(page: Page, { email, password }: Credentials) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function submitSignIn(page: Page, credentials: Credentials) {
  await fillCredentials(page, credentials);
  await pressButton(page, 'Sign in');
}

export async function submitRegistration(page: Page, email: string) {
  await page.getByRole('tab', { name: 'Create account' }).click();
  await page.getByLabel('Display name').fill('Foyle Pilgrim');
  await fillCredentials(page, { email, password: 'a long password' });
  await page.getByRole('checkbox', { name: 'I agree' }).click();
  await pressButton(page, 'Create account');
}
