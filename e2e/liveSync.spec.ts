import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('shows an edit from another phone in the open History', async ({
  page,
  phone,
  secondPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk({ focus: 'Schools' });
  await phone.openAsAccount(account);
  await secondPhone.openAsAccount(account);
  await secondPhone.openTab('History');
  await phone.openTab('History');
  await pressButton(page, /^Schools/);
  await pressButton(page, 'Edit walk');

  await page.getByRole('textbox', { name: 'Prayer focus' }).fill('The harbour');
  await pressButton(page, 'Save changes');

  await expect(getButton(secondPhone.page, /^The harbour/)).toBeVisible();
});
