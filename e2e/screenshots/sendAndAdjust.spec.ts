import { getButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('send and adjust a walk', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  const account = await createAccount();
  await account.uploadWalk({ distanceM: 3400, focus: 'Our neighbours' });
  await phone.openAsAccount(account);
  await phone.openTab('History');
  await pressButton(page, /^Our neighbours/);

  await pressButton(page, 'Send this walk');
  await expect(getButton(page, 'Send picture')).toBeEnabled();
  await captureScreen('send-walk', { includeLargeText: true });
  await phone.setOnline(false);
  await captureScreen('send-walk-offline');
  await pressButton(page, 'Back');

  await pressButton(page, 'Adjust start or end');
  await pressButton(page, '10 minutes earlier');
  await captureScreen('adjust-walk', { includeLargeText: true });
  await pressButton(page, 'Save changes');
  await captureScreen('walk-detail-adjusted');
});
