import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';

test('start-up failure', async ({ page, captureScreen }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('simulated storage error');
    };
  });
  await page.goto('/');
  await page.getByText('Turas couldn’t open').waitFor();
  await page.addStyleTag({ content: '.panel-toggle { display: none }' });
  await captureScreen('startup-failure', { includeLargeText: true });
});

test('refused marker', async ({ page, phone, captureScreen }) => {
  await phone.openAsGuest();
  await pressButton(page, 'Start prayer walk');
  await captureScreen('active-no-position', {
    includeLargeText: true,
    beforeCapture: () => pressButton(page, 'Prayed here'),
  });
});

test('rendering error', async ({ page, phone, captureScreen }) => {
  await phone.openApp();
  await page.evaluate(() => {
    window.preview.runtime.services.WebPage = () => {
      throw new Error('simulated rendering error');
    };
  });
  await page.getByRole('tab', { name: 'Create account' }).click();
  await pressButton(page, 'Privacy policy');
  await captureScreen('rendering-error');
});
