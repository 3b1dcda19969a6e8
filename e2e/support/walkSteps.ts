import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Screens lower in a stack stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function startWalk(page: Page): Promise<void> {
  await getButton(page, 'Start prayer walk').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
}

export async function finishWalk(page: Page): Promise<void> {
  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish walk').click();
  await expect(getButton(page, 'Save walk')).toBeVisible();
}
