import { DUBLIN } from '../dev/streets/cities';
import { getWalk, listWalkChanges } from '../src/api/generated';
import { getVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';
import type { TestPhone } from './support/TestPhone';
import { getShareSwitch } from './support/walkSteps';

/** No other test walks here, so the town is uncovered. */
const BELMULLET = { latitude: 54.225, longitude: -9.99083 };

async function openWalkDetail(phone: TestPhone, account: TestAccount) {
  await phone.openAsAccount(account);
  await phone.openTab('History');
  await pressButton(phone.page, /^Morning walk/);
}

async function fetchWalk(account: TestAccount, localId: string) {
  const { data } = await getWalk({
    client: account.api,
    path: { local_id: localId },
  });
  return data;
}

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

  await pressButton(page, /^Work for Aoife/);
  await page.getByRole('switch', { name: 'This prayer was answered' }).click();
  await pressButton(page, 'Done');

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

  await pressButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Met a neighbour');
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Met a neighbour')).toBeVisible();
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

  await getShareSwitch(page).click();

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

  await openWalkDetail(phone, account);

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

  await pressButton(page, 'Delete walk');
  await pressButton(page, 'Delete');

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
  await pressButton(page, /Not synced/);
  await expect(
    getVisibleText(page, /faster than anyone can walk/),
  ).toBeVisible();

  await pressButton(page, 'Retry');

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

  await getShareSwitch(page).click();

  await expect(
    getVisibleText(page, /applies once it has synced/),
  ).toBeVisible();
});

test('says that unsharing applies only after a sync while the server fails', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount({ routeVisibility: 'public_anonymous' });
  await account.uploadWalk({ distanceM: 300, isShared: true });
  await openWalkDetail(phone, account);
  await page.route('**/api/walks/*', route => route.fulfill({ status: 503 }));

  await getShareSwitch(page).click();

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

  await pressButton(page, /Newly covered: Belmullet/);
  await pressButton(page, 'See Across Ireland');

  await expect(
    page.getByRole('heading', { name: 'Across Ireland' }),
  ).toBeVisible();
});

test('finds a walk by street and lists its streets, offline after a kill', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  const [streetName] = (await account.uploadWalk()).street_names;
  await openWalkDetail(phone, account);
  await phone.setOnline(false);
  await phone.restartApp();

  await phone.openTab('History');
  await pressButton(page, 'Search walks');
  await page.getByLabel('Search your walks').fill(streetName.toUpperCase());
  await pressButton(page, /^Morning walk/);

  await expect(getVisibleText(page, 'Streets you prayed')).toBeVisible();
  await expect(
    getVisibleText(page, new RegExp(`^${streetName} · `)),
  ).toBeVisible();
});
