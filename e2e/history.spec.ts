import { DUBLIN } from '../dev/streets/cities';
import { getWalk, listWalkChanges } from '../src/api/generated';
import { expect, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';
import type { TestPhone } from './support/TestPhone';
import { getButton, getVisibleText } from './support/walkSteps';

/** No other test walks here, so the town is uncovered. */
const BELMULLET = { latitude: 54.225, longitude: -9.99083 };

async function openWalkDetail(phone: TestPhone, account: TestAccount) {
  await phone.openAsAccount(account);
  await phone.openTab('History');
  await getButton(phone.page, /^Morning walk/).click();
}

async function fetchWalk(account: TestAccount, localId: string) {
  const { data } = await getWalk({
    client: account.api,
    path: { local_id: localId },
  });
  return data;
}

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

  await getButton(page, 'Search walks').click();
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
  await getButton(page, 'My map').click();

  await phone.map.pressLine(phone.map.getLines('route'));
  await getButton(page, /^Schools/).click();

  await expect(page.getByLabel('Note')).toHaveValue('A bright morning');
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
  await getButton(page, 'My map').click();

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
  await getButton(page, 'My map').click();
  await expect(phone.map.getLines('route')).toHaveCount(1);

  await getButton(page, 'Show all my walks').click();

  await expect(phone.map.getLines('route')).toHaveCount(2);
});

test('syncs a prayer that is marked as answered later', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  const walk = await account.uploadWalk({
    markers: [{ text: 'Work for Aoife' }],
  });
  await openWalkDetail(phone, account);

  await getButton(page, /^Work for Aoife/).click();
  await page.getByRole('switch', { name: 'This prayer was answered' }).click();
  await getButton(page, 'Done').click();

  await expect(phone.map.getPins('answeredPrayer')).toHaveCount(1);
  await expect
    .poll(() => fetchWalk(account, walk.local_id))
    .toMatchObject({ markers: [{ answered: true }] });
});

test('saves and syncs a typed note when the user goes back', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  const walk = await account.uploadWalk();
  await openWalkDetail(phone, account);

  await page.getByLabel('Note').fill('Met a neighbour');
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'My map')).toBeVisible();
  await expect
    .poll(() => fetchWalk(account, walk.local_id))
    .toMatchObject({ note: 'Met a neighbour' });
});

test('draws the part that others see once a walk is shared', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount({ routeVisibility: 'public_anonymous' });
  await account.uploadWalk({ start: DUBLIN });
  await openWalkDetail(phone, account);

  await page
    .getByRole('switch', { name: /Share on the community map/ })
    .click();

  await expect(getVisibleText(page, 'Others see')).toBeVisible();
  const measureLine = (path: SVGPathElement) => path.getTotalLength();
  expect(
    await phone.map.getLines('route').first().evaluate(measureLine),
  ).toBeLessThan(await phone.map.getLines('hidden').evaluate(measureLine));
});

test('says so when trimming leaves nothing of a shared route', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount({ routeVisibility: 'public_anonymous' });
  await account.uploadWalk({ distanceM: 300, isShared: true });
  await phone.openAsAccount(account);
  await phone.openTab('History');

  await getButton(page, /^Morning walk/).click();

  await expect(getVisibleText(page, /^Nothing is left/)).toBeVisible();
});

test('deletes a walk from the phone and the server', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.uploadWalk();
  await openWalkDetail(phone, account);

  await getButton(page, 'Delete walk').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, /^No walks yet/)).toBeVisible();
  await expect
    .poll(
      async () => (await listWalkChanges({ client: account.api })).data.walks,
    )
    .toEqual([]);
});

test('shows why a walk failed to sync, and syncs it on Retry', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(await createAccount());
  await page.route(
    '**/api/walks/*',
    route =>
      route.fulfill({
        status: 422,
        json: { code: 'walk_too_fast', message: 'speed exceeds 4.5 m/s' },
      }),
    { times: 1 },
  );
  await phone.addWalks([{}]);
  await phone.openTab('History');
  await getButton(page, /Not synced/).click();
  await expect(
    getVisibleText(page, /faster than anyone can walk/),
  ).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'Synced')).toBeVisible();
});

test('says that unsharing offline applies only after a sync', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount({ routeVisibility: 'public_anonymous' });
  await account.uploadWalk({ distanceM: 300, isShared: true });
  await openWalkDetail(phone, account);
  await phone.setOnline(false);

  await page
    .getByRole('switch', { name: /Share on the community map/ })
    .click();

  await expect(
    getVisibleText(page, /applies once it has synced/),
  ).toBeVisible();
});

test('names a newly covered town, and leads to Across Ireland', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(
    await createAccount({ routeVisibility: 'public_anonymous' }),
  );
  await phone.addWalks([{ start: BELMULLET, isShared: true }]);
  await phone.openTab('History');

  await getButton(page, /Newly covered: Belmullet/).click();
  await getButton(page, 'See Across Ireland').click();

  await expect(
    page.getByRole('heading', { name: 'Across Ireland' }),
  ).toBeVisible();
});
