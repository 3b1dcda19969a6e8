import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, pressButton } from './controls';

export function getShareSwitch(page: Page): Locator {
  return page.getByRole('switch', { name: 'Share on the community map' });
}

export async function startWalk(page: Page): Promise<void> {
  await pressButton(page, 'Start prayer walk');
  await expect(getButton(page, 'Pause')).toBeVisible();
}

export async function finishWalk(page: Page): Promise<void> {
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish walk');
  await expect(getButton(page, /^Save (walk|and share)$/)).toBeVisible();
}
