import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { getVisibleText, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { startWalk } from '../support/walkSteps';
import { LONGEST_PRAYER } from './longestTexts';

const LARGE_TEXT = { includeLargeText: true };

test('my prayers', async ({ page, phone, captureScreen }) => {
  await phone.openAsAccount(TEST_LOGINS.belfast);
  await pressButton(page, /^My prayers/);
  await captureScreen('prayers', LARGE_TEXT);

  await pressButton(page, 'Change the order');
  await page.getByRole('radio').nth(1).click();
  await captureScreen('prayers-reorder', LARGE_TEXT);
  await pressButton(page, 'Done');

  await pressButton(page, 'Search prayers');
  await page.getByLabel('Search your prayers').fill('family');
  await captureScreen('prayers-search');
  await pressButton(page, 'Close search');

  await page.getByRole('tab', { name: /^Answered/ }).click();
  await captureScreen('prayers-answered', LARGE_TEXT);
  await pressButton(page, /^The family next door/);
  await captureScreen('prayer-edit', LARGE_TEXT);
});

test('a first prayer', async ({
  page,
  phone,
  createAccount,
  captureScreen,
}) => {
  await phone.openAsAccount(await createAccount());
  await pressButton(page, /^My prayers/);
  await captureScreen('prayers-empty', LARGE_TEXT);

  await pressButton(page, 'Add a prayer');
  const field = page.getByLabel('Who or what are you praying for?');
  await field.fill(`- Mam\n- ${LONGEST_PRAYER} again`);
  await pressButton(page, 'Add 2 prayers');
  await captureScreen('prayers-add-too-long', LARGE_TEXT);

  await page.route('**/api/prayers/*', route =>
    route.fulfill({
      status: 422,
      json: { code: 'prayer_limit_reached', message: 'too many prayers' },
    }),
  );
  await field.fill(LONGEST_PRAYER);
  await pressButton(page, 'Add to my list');
  await getVisibleText(page, /couldn’t be backed up/).waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen('prayers-refused', LARGE_TEXT);
});

test('a walk with my list', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await page.getByRole('radio', { name: 'My list' }).click();
  await pressButton(page, /^Voice off/);
  await page.getByRole('switch', { name: /^Spoken prayer/ }).click();
  await captureScreen('prayer-settings', LARGE_TEXT);
  await pressButton(page, 'Done');

  await startWalk(page);
  await phone.replayDistance({ distanceM: 400 });
  await captureScreen('active-list-empty');

  await page.evaluate(
    text => window.preview.runtime.prayerList.addPrayers([text, 'Mam']),
    LONGEST_PRAYER,
  );
  await captureScreen('active-list-no-headphones', LARGE_TEXT);

  await page.evaluate(() =>
    window.preview.phone.speech.updateState({ hasVoice: false }),
  );
  await pressButton(page, 'Next prayer');
  await expect(getVisibleText(page, /has no voice/)).toBeVisible();
  await captureScreen('active-no-voice', LARGE_TEXT);
});
