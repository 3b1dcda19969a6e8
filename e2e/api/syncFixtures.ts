import { test as baseTest } from '@playwright/test';
import { SyncClient } from '../../__tests__/support/SyncClient';
import type { Credentials } from '../../src/account/types';
import { createAccount, type TestAccount } from '../support/testAccount';
import { getTestEnvironment } from '../support/testEnvironment';

/** Lets a test advance a clock without passing the server's. */
const CLOCK_LAG_MS = 60 * 60_000;

// The app logs each injected fault.
console.warn = () => {};

/** Returns a client that is signed in to `account` and has not synced yet. */
export async function startOfflineClient(
  account: Credentials,
  apiUrl = getTestEnvironment().apiUrl,
) {
  const client = await SyncClient.start(apiUrl, Date.now() - CLOCK_LAG_MS);
  await client.goOffline();
  await client.session.signIn(account);
  return client;
}

async function provideClient(
  { account }: { account: TestAccount },
  provide: (client: SyncClient) => Promise<void>,
) {
  const client = await startOfflineClient(account);
  await provide(client);
  await client.close();
}

/** Both clients are signed in to `account`, and offline. */
export const test = baseTest.extend<{
  account: TestAccount;
  client: SyncClient;
  otherClient: SyncClient;
}>({
  account: async ({}, provide) => provide(await createAccount()),
  client: provideClient,
  otherClient: provideClient,
});
