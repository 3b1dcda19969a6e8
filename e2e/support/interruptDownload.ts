import type { Page } from '@playwright/test';

/** Makes the first page of the change feed announce 4 more walks, and the next pages fail. */
export async function interruptFirstDownload(page: Page) {
  await page.route('**/api/walks?*', route => route.abort());
  await page.route(
    '**/api/walks?*',
    async route => {
      const changes = await (await route.fetch()).json();
      await route.fulfill({
        json: { ...changes, has_more: true, remaining_count: 4 },
      });
    },
    { times: 1 },
  );
}
