import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Coordinate } from '../../src/types/geo';
import { pressButton } from './controls';
import { expect, test } from './fixtures';
import { createAccount, type TestAccount } from './testAccount';
import type { TestPhone } from './TestPhone';

/** Tests share a database, so each gets its own location, in Australia. */
export function allocateLocation(): Coordinate {
  const { testId, retry } = test.info();
  const hash = createHash('sha256').update(`${testId}/${retry}`).digest();
  return { latitude: -20 - hash[0] / 25, longitude: 120 + hash[1] / 10 };
}

/** Creates an account whose latest walk is at `start`. */
export async function createWalker(
  start: Coordinate,
  routeVisibility: TestAccount['routeVisibility'],
): Promise<TestAccount> {
  const account = await createAccount({ routeVisibility });
  await account.uploadWalk({
    start,
    distanceM: 4000,
    isShared: routeVisibility !== 'private',
  });
  return account;
}

/** Opens the community map on `start`, as a new Private account. */
export async function openMapAt(
  phone: TestPhone,
  start: Coordinate,
): Promise<TestAccount> {
  const viewer = await createWalker(start, 'private');
  await phone.openAsAccount(viewer);
  await phone.openTab('Community');
  await phone.page.getByText(/Covered in this view|isn’t answering/).waitFor();
  return viewer;
}

export async function pressFirstRoute({ map }: TestPhone): Promise<void> {
  await map.pressLine(map.getLines('community').first());
}

export async function panMap({ page }: TestPhone): Promise<void> {
  await page.mouse.move(340, 350);
  await page.mouse.down();
  await page.mouse.move(40, 350, { steps: 4 });
  await page.mouse.up();
}

/** Makes each socket stay in its connecting state. Call it before the app opens. */
export async function disableLiveUpdates(page: Page): Promise<void> {
  await page.addInitScript(
    'window.WebSocket = class extends EventTarget { close() {} }',
  );
}

export async function openLeaderboard(
  phone: TestPhone,
  period = 'All time',
): Promise<void> {
  await phone.openTab('Community');
  await phone.page.getByRole('tab', { name: 'Leaderboard' }).click();
  await phone.page.getByRole('radio', { name: period }).click();
}

export async function openAcrossIreland(phone: TestPhone): Promise<void> {
  await phone.openTab('Community');
  await phone.page.getByRole('button', { name: 'Across Ireland' }).click();
}

/** Waits for the throttled write of the community cache, then restarts without a network. */
export async function restartOffline(phone: TestPhone): Promise<void> {
  await phone.setOnline(false);
  await expect
    .poll(() =>
      phone.page.evaluate(async () => {
        const { community, services } = window.preview.runtime;
        const keys = await services.storage.getAllKeys();
        const json = await services.storage.getItem(
          keys.find(key => key.endsWith('communityCache')) ?? '',
        );
        return community.queryClient
          .getQueriesData({ queryKey: ['community'] })
          .every(([, data]) => !data || json?.includes(JSON.stringify(data)));
      }),
    )
    .toBe(true);
  await phone.restartApp();
}

export async function chooseRouteAction(
  page: Page,
  action: string,
): Promise<void> {
  await pressButton(page, 'More options');
  await pressButton(page, action);
}
