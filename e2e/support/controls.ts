import type { Locator, Page } from '@playwright/test';

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  return getButton(scope, name).click();
}

/** Other screens stay in the page: hidden if lower in a stack, and only `aria-hidden` if in another tab. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"]:has(button) *)'))
    .filter({ visible: true });
}

export function countTextLines(text: Locator): Promise<number> {
  return text.evaluate(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getClientRects().length;
  });
}
