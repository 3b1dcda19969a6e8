import { SMALL_VIEWPORT } from './support/captureScreen';
import {
  countTextLines,
  getButton,
  getVisibleText,
  pressButton,
} from './support/controls';
import { expect, test } from './support/fixtures';

test.use({ viewport: SMALL_VIEWPORT });

test.beforeEach(async ({ phone }) => {
  await phone.openAsGuest();
  await phone.setFontScale(2);
});

test('shows the whole of a placeholder', async ({ page }) => {
  const placeholder = getVisibleText(page, /^A place or an intention/);

  await placeholder.scrollIntoViewIfNeeded();

  await expect(placeholder).toBeInViewport({ ratio: 0.99 });
});

test('breaks no label of a segmented control', async ({ page, phone }) => {
  await phone.openTab('Profile');

  for (const label of ['System', 'Kilometres']) {
    expect(await countTextLines(getVisibleText(page, label))).toBe(1);
  }
});

test('shows an arrow until a long screen is scrolled', async ({
  page,
  phone,
}) => {
  await phone.openTab('Profile');

  await pressButton(page, 'Scroll down');

  await expect(page.getByRole('heading').first()).not.toBeInViewport();
  await expect(getButton(page, 'Scroll down')).toBeHidden();
});

test('shows an arrow until a long list is scrolled', async ({
  page,
  phone,
}) => {
  await phone.addWalks([{ focus: 'Schools' }, { focus: 'Shops' }]);
  await phone.openTab('History');

  await pressButton(page, 'Scroll down');

  await expect(getButton(page, 'Scroll down')).toBeHidden();
});

test('shows a toast below Back', async ({ page, phone }) => {
  await phone.addWalks([{ focus: 'Schools' }]);
  await phone.openTab('History');
  await pressButton(page, /Schools/);
  await pressButton(page, 'Edit walk');
  await page.getByRole('textbox', { name: 'Note' }).fill('A still morning');

  await pressButton(page, 'Save changes');

  const toastBox = (await page.getByRole('alert').boundingBox())!;
  const backBox = (await getButton(page, 'Back').boundingBox())!;
  expect(toastBox.y).toBeGreaterThan(backBox.y + backBox.height);
});
