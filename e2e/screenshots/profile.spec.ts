import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { getButton, getVisibleText, pressButton } from '../support/controls';
import { test } from '../support/fixtures';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.scrollIntoView());
}

test('guest profile', async ({ phone, captureScreen }) => {
  await phone.openAsGuest();
  await phone.openTab('Profile');
  await captureScreen('profile-guest');
});

test('longest name, expired session and queued change', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  await phone.openAsAccount(
    await createAccount({ displayName: 'Newtownmountkennedy Wayfarers!' }),
  );
  await page.route('**/api/**', route =>
    route.fulfill({
      status: 401,
      json: { code: 'unauthorized', message: 'session revoked' },
    }),
  );
  await phone.openTab('Profile');
  await page.getByRole('radio', { name: 'Public anonymous' }).click();
  await page.getByText('Your change is waiting').waitFor();
  await captureScreen('profile-expired');
});

test('missing account', async ({ page, phone, captureScreen }) => {
  await phone.openAsAccount(TEST_LOGINS.empty);
  await page.route('**/api/**', route =>
    route.fulfill({
      status: 401,
      json: { code: 'unauthorized', message: '', account_missing: true },
    }),
  );
  await phone.restartApp();
  await phone.openTab('Profile');
  await captureScreen('profile-account-missing', { includeLargeText: true });
});

test('routes that are still public', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  await phone.openAsAccount(
    await createAccount({ routeVisibility: 'public_named' }),
  );
  await phone.setOnline(false);
  await phone.openTab('Profile');
  await page.getByRole('radio', { name: 'Private' }).click();
  await captureScreen('profile-still-public', {
    includeLargeText: true,
    beforeCapture: () =>
      getVisibleText(page, /still public/).scrollIntoViewIfNeeded(),
  });

  await pressButton(page, 'Sign out');
  await captureScreen('profile-sheet-sign-out-public', {
    includeLargeText: true,
  });
});

test.describe('signed in', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openAsAccount(TEST_LOGINS.belfast);
    await phone.openTab('Profile');
  });

  test('sections', async ({ page, captureScreen }) => {
    await captureScreen('profile', { includeLargeText: true });
    await page.getByRole('switch', { name: 'Reminders' }).click();
    for (const heading of ['Notifications', 'Settings', 'Account']) {
      await captureScreen(`profile-${heading.toLowerCase()}`, {
        includeLargeText: true,
        beforeCapture: () => scrollToHeading(page, heading),
      });
    }
  });

  test('blocked notifications', async ({ page, phone, captureScreen }) => {
    await page.getByRole('switch', { name: 'Reminders' }).click();
    await phone.setPermissions({ notificationAccess: 'blocked' });
    await page.getByText('Blocked in device settings').waitFor();
    await captureScreen('profile-notifications-blocked', {
      beforeCapture: () => scrollToHeading(page, 'Notifications'),
    });
  });

  test('sheets', async ({ page, captureScreen }) => {
    const openers = {
      'edit-name': getButton(page, 'Edit display name'),
      'show-name': page.getByRole('radio', { name: 'Public with name' }),
      'whole-routes': page.getByRole('switch', { name: 'Hide start and end' }),
      'sign-out': getButton(page, 'Sign out'),
      'delete-account': getButton(page, 'Delete account'),
    };
    for (const [name, opener] of Object.entries(openers)) {
      await opener.click();
      await captureScreen(`profile-sheet-${name}`, { includeLargeText: true });
      await pressButton(page, 'Cancel');
    }
  });

  test('sign-out with an unsynced walk', async ({
    page,
    phone,
    captureScreen,
  }) => {
    await phone.setOnline(false);
    await phone.addWalks([{}]);
    await pressButton(page, 'Sign out');
    await captureScreen('profile-sheet-sign-out-unsynced', {
      includeLargeText: true,
    });
  });

  test('change password', async ({ page, captureScreen }) => {
    await pressButton(page, 'Change password');
    await captureScreen('change-password');
  });

  test('data export', async ({ page, captureScreen }) => {
    await pressButton(page, 'Download my data');
    await page.getByText('A copy of everything').waitFor();
    await captureScreen('export');

    await pressButton(page, 'Prepare my copy');
    await page.getByText('Your copy is ready').waitFor();
    await captureScreen('export-ready');
  });

  for (const status of ['pending', 'failed']) {
    test(`${status} data export`, async ({ page, captureScreen }) => {
      await page.route('**/api/me/export', route =>
        route.fulfill({
          json: { status, download_url: null, expires_at: null },
        }),
      );
      await pressButton(page, 'Download my data');
      await page.getByText('Prepare my copy').waitFor();
      await captureScreen(`export-${status}`);
    });
  }

  test('data export loading', async ({ page, captureScreen }) => {
    await page.route('**/api/me/export', () => {});
    await pressButton(page, 'Download my data');
    await captureScreen('export-loading');
  });

  test('data export offline', async ({ page, phone, captureScreen }) => {
    await phone.setOnline(false);
    await pressButton(page, 'Download my data');
    await page.getByText('Retry').waitFor();
    await captureScreen('export-offline');
  });

  test('about and the in-app browser', async ({
    page,
    phone,
    captureScreen,
  }) => {
    await pressButton(page, 'About Turas');
    await captureScreen('about');

    await pressButton(page, 'Privacy policy');
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await captureScreen('browser');

    await pressButton(page, 'Back');
    await page.route('**/api/privacy', () => {});
    await pressButton(page, 'Privacy policy');
    await captureScreen('browser-loading');

    await pressButton(page, 'Back');
    await phone.setOnline(false);
    await pressButton(page, 'Terms of use');
    await page.getByText('Retry').waitFor();
    await captureScreen('browser-error');
  });
});
