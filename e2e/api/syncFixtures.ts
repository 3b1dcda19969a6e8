import { test as baseTest } from '@playwright/test';
import { SyncClient } from '../../__tests__/support/SyncClient';
import { createAccount, type TestAccount } from '../support/testAccount';
import { getTestEnvironment } from '../support/testEnvironment';

/** Returns a client that is signed in to `account` and has not synced yet. */
export async function startOfflineClient(account: TestAccount) {
  const client = await SyncClient.start(
    getTestEnvironment().apiUrl,
    Date.now(),
  );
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
