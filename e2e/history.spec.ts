import { DUBLIN } from '../dev/streets/cities';
import { submitSignIn } from './support/accountSteps';
import { getButton, getVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance check 12: History of a new account shows the empty state', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(await createAccount());

  await phone.openTab('History');

  await expect(
    getVisibleText(page, 'No walks yet — start your first prayer walk.'),
  ).toBeVisible();
});

test('offers Retry instead of the empty state when the first download fails', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk();
  await page.route('**/api/walks*', route => route.fulfill({ status: 503 }));
  await phone.openApp();
  await submitSignIn(page, account);
  await phone.openTab('History');
  await expect(getVisibleText(page, /hasn’t loaded yet/)).toBeVisible();

  await page.unroute('**/api/walks*');
  await pressButton(page, 'Retry');

  await expect(getButton(page, /^Morning walk/)).toBeVisible();
});

test('says that walks saved offline are safe and will sync', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(await createAccount());
  await phone.setOnline(false);
  await phone.addWalks([{}, { daysAgo: 1 }]);

  await phone.openTab('History');

  await expect(
    getVisibleText(page, /^2 walks are safe on this phone/),
  ).toBeVisible();
});

test('finds a downloaded walk by its marker, ignoring case and accents', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk({
    focus: 'Schools',
    markers: [{ text: 'Seán’s exams' }],
  });
  await account.uploadWalk({ focus: 'The hospital', daysAgo: 1 });
  await phone.openAsAccount(account);
  await phone.openTab('History');

  await pressButton(page, 'Search walks');
  await page.getByLabel('Search your walks').fill('sean');

  await expect(getVisibleText(page, '1 walk found')).toBeVisible();
  await expect(getButton(page, /^Schools.*Seán’s exams/)).toBeVisible();
});

test('opens a walk from its route on My map, offline', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk({ focus: 'Schools', note: 'A bright morning' });
  await phone.openAsAccount(account);
  await phone.setOnline(false);
  await phone.openTab('History');
  await pressButton(page, 'My map');

  await phone.map.pressLine(phone.map.getLines('route'));
  await pressButton(page, /^Schools/);

  await expect(getVisibleText(page, 'A bright morning')).toBeVisible();
});

test('shows a guest the text of a marker on My map', async ({
  page,
  phone,
}) => {
  await phone.openAsGuest();
  await phone.addWalks([
    { markers: [{ text: 'Work for Aoife', isAnswered: true }] },
  ]);
  await phone.openTab('History');
  await pressButton(page, 'My map');

  await phone.map.getPins('answeredPrayer').click();

  await expect(getVisibleText(page, 'Answered: Work for Aoife')).toBeVisible();
});

test('widens My map from the latest walk to all walks', async ({
  page,
  phone,
}) => {
  await phone.openAsGuest();
  await phone.addWalks([{}, { start: DUBLIN, daysAgo: 1 }]);
  await phone.openTab('History');
  await pressButton(page, 'My map');
  await expect(phone.map.getLines('route')).toHaveCount(1);

  await pressButton(page, 'Show all my walks');

  await expect(phone.map.getLines('route')).toHaveCount(2);
});
