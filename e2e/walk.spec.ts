import type { Page } from '@playwright/test';
import { FRESH_INSTALL_PERMISSIONS } from '../dev/standIns';
import { getProfile, listWalkChanges } from '../src/api/generated';
import { getButton, getVisibleText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';
import type { TestPhone } from './support/TestPhone';
import { finishWalk, getShareSwitch, startWalk } from './support/walkSteps';

async function saveAndFetchWalk(
  page: Page,
  account: TestAccount,
  buttonName = 'Save walk',
) {
  await pressButton(page, buttonName);
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  const { data } = await listWalkChanges({ client: account.api });
  return data.walks[0];
}

test('acceptance check 1: with location denied, Start shows the primer and creates no walk', async ({
  page,
  phone,
}) => {
  await phone.openAsGuest();
  await phone.setPermissions({
    ...FRESH_INSTALL_PERMISSIONS,
    locationAnswer: 'denied',
  });

  await pressButton(page, 'Start prayer walk');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Open settings');

  expect((await phone.getPermissions()).openedSettings).toEqual(['app']);
  expect(await phone.isWatchingLocation()).toBe(false);
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Start prayer walk')).toBeVisible();
});

test('acceptance check 3: a 5-minute pause adds no moving time and splits the route', async ({
  page,
  phone,
}) => {
  await phone.openAsGuest();
  await startWalk(page);
  await phone.replayDistance({ distanceM: 400, minutes: 5 });

  await pressButton(page, 'Pause');
  await phone.replayDistance({ distanceM: 300, minutes: 5 });
  await pressButton(page, 'Resume');
  await phone.replayDistance({ distanceM: 400, minutes: 5 });
  await finishWalk(page);

  await expect(getVisibleText(page, '10:00')).toBeVisible();
  await expect(phone.map.getLines('route')).toHaveCount(2);
});

test('acceptance check 5: the first 2.4 km, 20-minute walk of the day earns 25 points', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await phone.openAsAccount(account);
  await startWalk(page);
  await phone.replayDistance({ distanceM: 2400, minutes: 20 });

  await finishWalk(page);

  await expect(getVisibleText(page, '25 points · Qualifying')).toBeVisible();
  await pressButton(page, 'Save walk');
  await expect(getButton(page, /25 points, Synced/)).toBeVisible();
  const { data: profile } = await getProfile({ client: account.api });
  expect(profile.total_points).toBe(25);
});

test('acceptance check 6: a 0.8 km walk earns 0 points and says "Under 1 km"', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(await createAccount());
  await startWalk(page);
  await phone.replayDistance({ distanceM: 800, minutes: 16 });

  await finishWalk(page);

  await expect(getVisibleText(page, '0 points · Not qualifying')).toBeVisible();
  await expect(getVisibleText(page, 'Under 1 km')).toBeVisible();
  await pressButton(page, 'Save walk');
  await expect(getButton(page, /, 0 points, Synced/)).toBeVisible();
});

test('acceptance check 7: a walk saved in airplane mode is queued, then syncs', async ({
  page,
  phone,
  createAccount,
}) => {
  await phone.openAsAccount(await createAccount());
  await phone.setOnline(false);
  await startWalk(page);
  await phone.replayDistance({ distanceM: 1200 });
  await finishWalk(page);
  await pressButton(page, 'Save walk');
  await expect(getVisibleText(page, 'Queued')).toBeVisible();

  await phone.setOnline(true);

  await expect(getVisibleText(page, 'Synced')).toBeVisible();
});

test('syncs a marker that was written during the walk', async ({
  page,
  phone,
  createAccount,
}) => {
  const account = await createAccount();
  await phone.openAsAccount(account);
  await startWalk(page);
  await phone.replayDistance({ distanceM: 300 });

  await pressButton(page, 'Prayed here');
  await pressButton(page, 'Add a few words');
  await page.getByLabel('Who or what did you pray for?').fill('Seán’s exams');
  await pressButton(page, 'Done');
  await finishWalk(page);

  await expect(phone.map.getPins('prayer')).toHaveCount(1);
  const { markers } = await saveAndFetchWalk(page, account);
  expect(markers).toMatchObject([{ text: 'Seán’s exams', answered: false }]);
});

test('keeps Finish readable and reachable at 200% text on a 320-wide phone', async ({
  page,
  phone,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.openAsGuest();
  await phone.setFontScale(2);
  await startWalk(page);
  await phone.replayDistance({ distanceM: 300, accuracyM: 40 });

  await expect(getButton(page, 'Finish')).toBeInViewport({ ratio: 1 });
  const labelLineCount = await getVisibleText(page, 'Finish').evaluate(
    label => {
      const range = document.createRange();
      range.selectNodeContents(label);
      return range.getClientRects().length;
    },
  );
  expect(labelLineCount).toBe(1);
  await finishWalk(page);
});

test('shows no totals on the Walk tab until the history is downloaded', async ({
  page,
  phone,
  createAccount,
}) => {
  await page.route(/\/api\/walks/, route => route.abort());
  await phone.openAsAccount(await createAccount());
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await expect(getVisibleText(page, 'Today')).toBeHidden();

  await page.unrouteAll();
  await getVisibleText(page, 'Retry').click();

  await expect(getVisibleText(page, 'Today')).toBeVisible();
});

test.describe('sharing on Summary', () => {
  async function recordWalk(phone: TestPhone, account: TestAccount) {
    await phone.openAsAccount(account);
    await startWalk(phone.page);
    await phone.replayDistance({ distanceM: 300 });
    await finishWalk(phone.page);
  }

  test('shares by default for a public profile', async ({
    page,
    phone,
    createAccount,
  }) => {
    const account = await createAccount({
      routeVisibility: 'public_anonymous',
    });
    await recordWalk(phone, account);

    await expect(
      getVisibleText(
        page,
        'Route only, as “Anonymous walker”, with its ends hidden',
      ),
    ).toBeVisible();
    expect(
      await saveAndFetchWalk(page, account, 'Save and share'),
    ).toMatchObject({
      shared: true,
    });
  });

  test('does not share when the switch is turned off', async ({
    page,
    phone,
    createAccount,
  }) => {
    const account = await createAccount({ routeVisibility: 'public_named' });
    await recordWalk(phone, account);

    await getShareSwitch(page).click();

    expect(await saveAndFetchWalk(page, account)).toMatchObject({
      shared: false,
    });
  });

  test('is on after turning public from its link', async ({
    page,
    phone,
    createAccount,
  }) => {
    await recordWalk(phone, await createAccount());

    await pressButton(page, /Your routes are Private/);
    await page.getByRole('radio', { name: /^Public anonymous/ }).click();
    await pressButton(page, 'Walk not saved yet');

    await expect(getShareSwitch(page)).toBeChecked();
  });

  test('starts off for a walk that reached the 12-hour limit', async ({
    page,
    phone,
    createAccount,
  }) => {
    await phone.openAsAccount(
      await createAccount({ routeVisibility: 'public_named' }),
    );
    await startWalk(page);
    await phone.replayDistance({ distanceM: 300 });
    await phone.setForeground(false);
    await phone.advanceMinutes(12 * 60);

    await phone.setForeground(true);

    await expect(getShareSwitch(page)).not.toBeChecked();
  });

  test('explains and does not share for a Private profile', async ({
    page,
    phone,
    createAccount,
  }) => {
    const account = await createAccount();
    await recordWalk(phone, account);

    await expect(getButton(page, /Your routes are Private/)).toBeVisible();
    expect(await saveAndFetchWalk(page, account)).toMatchObject({
      shared: false,
    });
  });

  test('keeps the switch off after a kill between Finish and Save', async ({
    page,
    phone,
    createAccount,
  }) => {
    const account = await createAccount({
      routeVisibility: 'public_anonymous',
    });
    await recordWalk(phone, account);
    await getShareSwitch(page).click();
    // The switch changes before it is stored. Writes are ordered, so this one ends after it.
    await page.evaluate(() => window.preview.runtime.recorder.setNote(null));

    await phone.restartApp();

    expect(await saveAndFetchWalk(page, account)).toMatchObject({
      shared: false,
    });
  });
});
