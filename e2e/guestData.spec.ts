import { listWalkChanges } from '../src/api/generated';
import { submitRegistration, submitSignIn } from './support/accountSteps';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';
import { finishWalk, getShareSwitch, startWalk } from './support/walkSteps';

let account: TestAccount;

test.beforeEach(async ({ phone, createAccount }) => {
  account = await createAccount({ routeVisibility: 'public_named' });
  await phone.openAsGuest();
});

async function listServerWalks() {
  return (await listWalkChanges({ client: account.api })).data.walks;
}

test('adds the guest’s walks to a new account and syncs them', async ({
  page,
  phone,
}) => {
  await phone.addWalks([{ distanceM: 2400 }]);
  await phone.openTab('Profile');
  await pressButton(page, 'Create account');
  await submitRegistration(page);
  await pressButton(page, 'Continue');

  await pressButton(page, 'Add to my account');

  await pressButton(page, 'Not now');
  await phone.openTab('History');
  await expect(page.getByText('Synced')).toBeVisible();
});

test('returns to Summary, where an added walk can be shared', async ({
  page,
  phone,
}) => {
  await startWalk(page);
  await phone.replayDistance({ distanceM: 300 });
  await finishWalk(page);
  await page.getByLabel('Note').fill('A still morning');
  await pressButton(page, /^Kept on this phone only/);
  await submitSignIn(page, account);

  await pressButton(page, 'Add to my account');

  await expect(getShareSwitch(page)).toBeVisible();
  await expect(page.getByLabel('Note')).toHaveValue('A still morning');
});

test.describe('signing in from Walk detail', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.addWalks([{ focus: 'Schools' }]);
    await phone.openTab('History');
    await pressButton(page, /Schools/);
    await pressButton(page, /^Kept on this phone only/);
    await submitSignIn(page, account);
  });

  test('returns to an added walk', async ({ page }) => {
    await pressButton(page, 'Add to my account');

    await expect(getShareSwitch(page)).not.toBeChecked();
  });

  test('does not report a separate walk as deleted', async ({ page }) => {
    await pressButton(page, 'Keep separate');

    await page.getByText('No walks yet').waitFor();
    expect(await page.getByText('Walk deleted').count()).toBe(0);
  });
});

test.describe('signing in during the guest’s only walk', () => {
  test.beforeEach(async ({ page, phone }) => {
    await startWalk(page);
    await phone.replayDistance({ distanceM: 600 });
    await pressButton(page, 'Minimise walk');
    await phone.openTab('Profile');
    await pressButton(page, 'Sign in');
    await submitSignIn(page, account);
    await page.getByText('Add your walk to this account?').waitFor();
  });

  test('keeps a separate walk as the guest’s', async ({ page, phone }) => {
    await pressButton(page, 'Keep separate');
    await phone.pressNotification('activeWalk');
    await finishWalk(page);

    await pressButton(page, 'Save walk');

    await expect(page.getByText('Saved on this phone')).toBeVisible();
    await phone.openTab('Profile');
    await expect(getButton(page, /^Add your walk/)).toBeVisible();
    expect(await listServerWalks()).toEqual([]);
  });

  test('keeps the walk separate after a kill at the question', async ({
    page,
    phone,
  }) => {
    await phone.restartApp();

    await finishWalk(page);

    await expect(page.getByText('Kept separate from your')).toBeVisible();
    await expect(getShareSwitch(page)).toBeHidden();
  });

  test('saves an added walk to the account after a kill', async ({
    page,
    phone,
  }) => {
    await pressButton(page, 'Add to my account');
    await page.getByText('Added to your account').waitFor();
    await phone.restartApp();
    await finishWalk(page);

    await pressButton(page, 'Save and share');

    await expect.poll(listServerWalks).toMatchObject([{ shared: true }]);
  });
});
