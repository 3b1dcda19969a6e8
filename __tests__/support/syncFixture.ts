import type { CapturedMail, RunningServer } from '../../dev/backend/types';
import { startMockServer } from '../../dev/mockServer/startMockServer';
import { SyncClient } from './SyncClient';

/** The time on the server and on each new client. */
export const NOW_MS = Date.parse('2027-01-08T12:00:00Z');
export const CREDENTIALS = {
  email: 'lagan@turas.test',
  password: 'first password',
};
export const OTHER_CREDENTIALS = {
  email: 'liffey@turas.test',
  password: 'other password',
};

/** Gives each test of the file its own in-memory server, and closes its clients. */
export function setUpSyncFixture() {
  const clients: SyncClient[] = [];
  const mails: CapturedMail[] = [];
  let server: RunningServer;
  let serverTimeMs: number;

  beforeEach(async () => {
    // The app logs each injected fault.
    jest.spyOn(console, 'warn').mockImplementation().mockClear();
    serverTimeMs = NOW_MS;
    mails.length = 0;
    server = await startMockServer({
      getTimeMs: () => serverTimeMs,
      onMail: mail => mails.push(mail),
    });
  });

  afterEach(async () => {
    await Promise.all(clients.splice(0).map(client => client.close()));
    await server.close();
  });

  async function startClient() {
    const client = await SyncClient.start(server.url, serverTimeMs);
    clients.push(client);
    return client;
  }

  return {
    mails,
    startClient,
    async startRegisteredClient() {
      const client = await startClient();
      await registerAccount(client);
      return client;
    },
    async startSignedInClient() {
      const client = await startClient();
      await client.session.signIn(CREDENTIALS);
      await client.waitForSync();
      return client;
    },
    /** Advances the clocks of the server and of every client. */
    advanceMinutes(minutes: number) {
      serverTimeMs += minutes * 60_000;
      clients.forEach(client => client.clock.advanceMinutes(minutes));
    },
  };
}

export async function registerAccount(
  client: SyncClient,
  credentials = CREDENTIALS,
) {
  await client.session.createAccount({
    ...credentials,
    displayName: 'Lagan Pilgrim',
  });
  await client.waitForSync();
}

/** Returns the stored entries whose key contains `keyPart`. */
export async function readEntries({ storage }: SyncClient, keyPart: string) {
  const keys = await storage.getAllKeys();
  return storage.getMany(keys.filter(key => key.includes(keyPart)));
}

export async function corruptEntry(client: SyncClient, keyPart: string) {
  const [key] = Object.keys(await readEntries(client, keyPart));
  await client.storage.setItem(key, '{"formatVer');
}
