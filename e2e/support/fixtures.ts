import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import type { StoredState } from '../../dev/preview/phone/storedState';
import { createFakePermissionService } from '../../dev/standIns';
import {
  captureScreen,
  checkScreen,
  type CaptureOptions,
} from './captureScreen';
import { readMail } from './readMail';
import { createAccount } from './testAccount';
import { getTestEnvironment } from './testEnvironment';
import { TestPhone } from './TestPhone';

export { expect };

interface Fixtures {
  /** The server's own address, not the preview's proxy. */
  apiUrl: string;
  /** The phone that shows `page`. */
  phone: TestPhone;
  /** A phone with its own storage and page. */
  secondPhone: TestPhone;
  createAccount: typeof createAccount;
  readMail: typeof readMail;
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
}

/** Returns the state of a phone with all permissions, whose walker and clock the test moves. */
function createStorageState(): BrowserContextOptions['storageState'] {
  const { previewUrl, clockStartMs } = getTestEnvironment();
  const state: { [Key in keyof StoredState]?: Partial<StoredState[Key]> } = {
    clock: { lagMs: Date.now() - clockStartMs },
    permissions: createFakePermissionService().getState(),
    settings: { replaySpeed: 'manual' },
  };
  const localStorage = Object.entries(state).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return {
    cookies: [],
    origins: [{ origin: new URL(previewUrl).origin, localStorage }],
  };
}

function collectUncaughtErrors(context: BrowserContext): Error[] {
  const errors: Error[] = [];
  context.on('weberror', webError => errors.push(webError.error()));
  return errors;
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, provide) => provide(getTestEnvironment().previewUrl),
  storageState: ({}, provide) => provide(createStorageState()),
  apiUrl: ({}, provide) => provide(getTestEnvironment().apiUrl),
  createAccount: ({}, provide) => provide(createAccount),
  readMail: ({}, provide) => provide(readMail),
  captureScreen: ({ phone }, provide, { project }) =>
    provide(async (name, options) => {
      await checkScreen(phone, name, options);
      if (project.name === 'pictures') {
        await captureScreen(phone, name, options);
      }
    }),

  phone: async ({ page, context }, provide) => {
    const errors = collectUncaughtErrors(context);
    await provide(new TestPhone(page));
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },

  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const errors = collectUncaughtErrors(context);
    await provide(new TestPhone(await context.newPage()));
    await context.close();
    expect(errors, 'uncaught errors in the second app').toEqual([]);
  },
});
