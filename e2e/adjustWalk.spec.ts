import { getPublicRoute, listWalkChanges } from '../src/api/generated';
import { getButton, getVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { doubleTapControl } from './support/touch';
import { finishWalk, startWalk } from './support/walkSteps';

test.use({ hasTouch: true });

test('an adjustment on Summary survives a kill, and is scored', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await phone.openAsAccount(account);
  await startWalk(page);
  await phone.replayDistance({ distanceM: 2400, minutes: 30 });
  await finishWalk(page);
  await pressButton(page, 'Adjust start or end');
  await pressButton(page, '10 minutes earlier');
  await doubleTapControl(getButton(page, 'Save changes'));
  await expect(getVisibleText(page, /^Adjusted to/)).toBeVisible();

  await phone.restartApp();
  await pressButton(page, 'Save walk');

  await expect(getButton(page, /Synced/)).toBeVisible();
  const { data } = await listWalkChanges({ client: account.api });
  expect(data.walks).toMatchObject([
    { points: 15, adjusted_ended_at: expect.any(String) },
  ]);
});

test('Summary keeps the share switch when an adjustment leaves no route', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(
    await createAccount({ routeVisibility: 'public_anonymous' }),
  );
  await startWalk(page);
  await phone.advanceMinutes(5);
  await phone.replayDistance({ distanceM: 600, minutes: 8 });
  await finishWalk(page);
  await pressButton(page, 'Adjust start or end');
  await pressButton(page, '10 minutes earlier');

  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, /^Adjusted to/)).toBeVisible();
  await expect(getVisibleText(page, '0.00 km')).toBeVisible();
  await expect(
    page.getByRole('switch', { name: /^Share on the community map/ }),
  ).toBeChecked();
});

test('the public route follows an adjustment, and its undo on a second phone', async ({
  page,
  phone,
  secondPhone,
  createAccount,
}) => {
  const account = await createAccount({ routeVisibility: 'public_anonymous' });
  const { local_id } = await account.uploadWalk({ isShared: true });
  const fetchRoute = async () =>
    (await getPublicRoute({ client: account.api, path: { local_id } })).data;
  const originalRoute = await fetchRoute();
  for (const device of [phone, secondPhone]) {
    await device.openAsAccount(account);
    await device.openTab('History');
    await pressButton(device.page, /^Morning walk/);
  }

  await pressButton(page, 'Adjust start or end');
  await pressButton(page, '10 minutes earlier');
  await pressButton(page, 'Save changes');
  await expect.poll(fetchRoute).not.toEqual(originalRoute);
  await pressButton(secondPhone.page, /^Adjust start or end, Adjusted/);
  await pressButton(secondPhone.page, /^Undo/);
  await pressButton(secondPhone.page, 'Save changes');

  await expect(getButton(page, 'Adjust start or end')).toBeVisible();
  expect(await fetchRoute()).toEqual(originalRoute);
});
