import type { Page } from '@playwright/test';
import { getButton, getVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { doubleTapControl, locateControl } from './support/touch';
import { startWalk } from './support/walkSteps';

test.use({ hasTouch: true });

async function pasteList(page: Page) {
  await pressButton(page, /^My prayers/);
  await pressButton(page, 'Add a prayer');
  await page
    .getByLabel('Who or what are you praying for?')
    .fill('1. Mam\n2. Seán’s exams\n\n3. Peace');
  await doubleTapControl(getButton(page, 'Add 3 prayers'));
  await expect(page.getByRole('tab', { name: 'Praying 3' })).toBeVisible();
}

test('an answer appears on a second phone, where a search finds it', async ({
  page,
  phone,
  secondPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await phone.openAsAccount(account);
  await secondPhone.openAsAccount(account);
  await pasteList(page);

  await pressButton(page, /^Seán’s exams/);
  await page.getByRole('switch', { name: 'This prayer was answered' }).click();
  await page.getByLabel('How was it answered?').fill('He passed');
  await pressButton(page, /^Date of the answer/);
  await page.getByLabel('Day, month and year').fill('2024-08-23');
  await pressButton(page, 'OK');
  await pressButton(page, 'Save');

  const secondPage = secondPhone.page;
  await pressButton(secondPage, 'My prayers, 2 on your list · 1 answered');
  await pressButton(secondPage, 'Search prayers');
  await secondPage.getByLabel('Search your prayers').fill('sean');
  await expect(getButton(secondPage, /Added today$/)).toHaveText([
    /Answered 23 August 2024.*Seán’s exams.*He passed/,
  ]);
});

test('a walk follows the order that dragging and the arrows gave the list', async ({
  page,
  phone,
}) => {
  await phone.openAsGuest();
  await pasteList(page);
  await pressButton(page, 'Change the order');
  const rows = page.getByRole('radio');

  const target = await locateControl(rows.nth(0));
  await rows.nth(2).hover();
  await page.mouse.down();
  await expect(rows.nth(2)).toBeChecked();
  await page.mouse.move(target.x, target.y - 20, { steps: 20 });
  await page.mouse.up();
  await expect(rows).toHaveText([/Peace/, /Mam/, /Seán’s exams/]);
  await rows.nth(2).click();
  await pressButton(page, 'Up');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'My list' }).click();
  await startWalk(page);

  await expect(getVisibleText(page, 'Peace')).toBeVisible();
  await pressButton(page, 'Next prayer');
  await expect(getVisibleText(page, 'Seán’s exams')).toBeVisible();
});
