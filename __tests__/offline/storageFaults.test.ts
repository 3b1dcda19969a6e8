import type { SyncClient } from '../support/SyncClient';
import {
  corruptEntry,
  CREDENTIALS,
  readEntries,
  registerAccount,
  setUpSyncFixture,
} from '../support/syncFixture';
import { buildFinishedWalk } from '../support/walkBuilders';

const fixture = setUpSyncFixture();

describe('a kill at each storage write', () => {
  type Step = (
    client: SyncClient,
    credentials: typeof CREDENTIALS,
  ) => Promise<unknown>;

  /** Repeats the scenario on a new account, with the kill one write later each time. */
  async function killAtEachWrite({
    arrange,
    act,
    assert,
  }: Record<'arrange' | 'act' | 'assert', Step>) {
    let wasKilled = true;
    for (let writeCount = 0; wasKilled; writeCount++) {
      const credentials = {
        ...CREDENTIALS,
        email: `walker${writeCount}@turas.test`,
      };
      const client = await fixture.startClient();
      await registerAccount(client, credentials);
      await arrange(client, credentials);
      await client.waitForSync();

      client.killAfterWrites(writeCount);
      await Promise.allSettled([act(client, credentials)]);
      await client.waitForSync();
      wasKilled = client.isKilled;
      await client.restartApp();
      await client.waitForSync();

      await assert(client, credentials);
    }
  }

  test('of a save and its upload leaves the whole walk once the save has resolved', async () => {
    const walk = buildFinishedWalk({ note: 'A quiet morning' });
    let wasSaved: boolean;

    await killAtEachWrite({
      async arrange() {
        wasSaved = false;
      },
      async act(client) {
        await client.saveWalk(walk);
        wasSaved = true;
      },
      async assert(client) {
        const expectedWalk = {
          note: walk.note,
          syncState: 'synced',
          distanceM: 2400,
        };
        expect(client.walks).toMatchObject(wasSaved ? [expectedWalk] : []);
      },
    });
  });

  test('of a guest import leaves one copy after the import is repeated', () =>
    killAtEachWrite({
      async arrange(client, credentials) {
        await client.session.signOut();
        await client.saveWalk();
        await client.session.signIn(credentials);
      },
      act: client => client.session.importGuestData(),
      async assert(client) {
        await client.session.importGuestData();
        await client.waitForSync();
        expect(client.walks).toMatchObject([
          { syncState: 'synced', points: 25 },
        ]);
      },
    }));

  test('of a deletion leaves the phone and the server in agreement', () =>
    killAtEachWrite({
      arrange: client => client.saveWalk(),
      act: client => client.walkHistory.deleteWalk(client.walks[0].localId),
      async assert(client) {
        const walkCount = client.walks.length;
        expect(client.session.getState().profile?.total_points).toBe(
          25 * walkCount,
        );
        expect(Object.keys(await readEntries(client, 'track/'))).toHaveLength(
          walkCount,
        );
      },
    }));

  test('of an account switch uploads no walk to the other account', async () => {
    const otherClient = await fixture.startRegisteredClient();

    await killAtEachWrite({
      async arrange(client) {
        await client.goOffline();
        await client.saveWalk();
      },
      act: client => client.session.signIn(CREDENTIALS),
      async assert(client) {
        await client.goOnline();
        await otherClient.flushSyncQueue();
        expect(otherClient.walks).toEqual([]);
      },
    });
  });
});

describe('full storage', () => {
  const storageError = new Error('database or disk is full');

  test('rejects a save and lists no walk', async () => {
    const client = await fixture.startRegisteredClient();
    client.storage.setWriteError(storageError);

    await expect(client.saveWalk()).rejects.toThrow(storageError.message);

    expect(client.walks).toEqual([]);
  });

  test('rejects an edit and keeps the previous note', async () => {
    const client = await fixture.startClient();
    const { localId } = await client.saveWalk({ note: 'First' });
    client.storage.setWriteError(storageError);

    await expect(
      client.walkHistory.editWalk(localId, { note: 'Second' }),
    ).rejects.toThrow(storageError.message);

    expect(client.walks[0].note).toBe('First');
  });

  test('repeats a download that could not be stored', async () => {
    const client = await fixture.startRegisteredClient();
    const otherClient = await fixture.startSignedInClient();
    const { localId } = await otherClient.saveWalk();
    await otherClient.waitForSync();
    client.storage.setWriteError(storageError);
    await client.flushSyncQueue();

    client.storage.setWriteError(null);
    await client.flushSyncQueue();

    expect(client.walks).toMatchObject([{ localId }]);
  });
});

describe('corruption', () => {
  test('of one record leaves the others readable', async () => {
    const client = await fixture.startClient();
    const corruptWalk = await client.saveWalk();
    const { localId } = await client.saveWalk();
    await corruptEntry(client, `walk/${corruptWalk.localId}`);

    await client.restartApp();

    expect(client.walkHistory.getState()).toMatchObject({
      walks: [{ localId }],
      unreadableCount: 1,
    });
  });

  test('of a local track makes readTrack reject', async () => {
    const client = await fixture.startClient();
    const { localId } = await client.saveWalk();
    await corruptEntry(client, 'track/');

    await expect(client.walkHistory.readTrack(localId)).rejects.toThrow(
      localId,
    );
  });

  test.each(['/walk/', '/track/', '/newestWalks', '/feedPosition'])(
    'of %s loses nothing of a synced walk',
    async keyPart => {
      const client = await fixture.startRegisteredClient();
      const { localId, track } = await client.saveWalk({
        note: 'A quiet morning',
      });
      await client.waitForSync();
      await corruptEntry(client, keyPart);

      await client.restartApp();
      await client.waitForSync();

      expect(client.walkHistory.getState()).toMatchObject({
        walks: [{ note: 'A quiet morning', syncState: 'synced' }],
        unreadableCount: 0,
      });
      expect(await client.walkHistory.readTrack(localId)).toEqual(track);
    },
  );

  test('of the profile asks for sign-in and keeps the unsynced walks', async () => {
    const client = await fixture.startRegisteredClient();
    await client.goOffline();
    const { localId } = await client.saveWalk();
    await corruptEntry(client, '/profile');

    await client.restartApp();
    expect(client.session.getState().status).toBe('signedOut');
    await client.session.signIn(CREDENTIALS);

    expect(client.walks).toMatchObject([{ localId }]);
  });
});
