import { expect, type Page } from '@playwright/test';
import { getButton, pressButton } from './controls';

export async function startWalk(page: Page): Promise<void> {
  await pressButton(page, 'Start prayer walk');
  await expect(getButton(page, 'Pause')).toBeVisible();
}

export async function finishWalk(page: Page): Promise<void> {
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish walk');
  await expect(getButton(page, 'Save walk')).toBeVisible();
}
