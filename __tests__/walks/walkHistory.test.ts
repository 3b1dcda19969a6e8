import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { encodePolyline } from '../../src/domain/polyline';
import type { SyncClient } from '../support/SyncClient';
import {
  readEntries,
  registerAccount,
  setUpSyncFixture,
} from '../support/syncFixture';
import {
  buildSegment,
  DEFAULT_START_MS,
  GALWAY,
  moveNorth,
} from '../support/walkBuilders';

const fixture = setUpSyncFixture();
let client: SyncClient;

beforeEach(async () => {
  client = await fixture.startClient();
  await client.session.continueAsGuest();
});

describe('as a guest', () => {
  test('keeps a walk local and unshared, with a provisional score', async () => {
    const { localId } = await client.saveWalk({ isShared: true });

    await client.restartApp();

    expect(client.walks).toMatchObject([
      { localId, syncState: 'local', isShared: false, points: 25 },
    ]);
    expect(client.proxy.getRequests()).toEqual([]);
  });

  test('keeps one walk, with the later note, when it is saved twice', async () => {
    const { localId } = await client.saveWalk({ note: 'First' });

    await client.saveWalk({ localId, note: 'Second' });

    expect(client.walks).toMatchObject([{ localId, note: 'Second' }]);
  });

  test('moves the provisional bonus when the first walk of the day is deleted', async () => {
    const { localId } = await client.saveWalk();
    await client.saveWalk({
      startedAtMs: DEFAULT_START_MS + millisecondsInHour,
    });
    expect(client.walks.map(walk => walk.points)).toEqual([20, 25]);

    await client.walkHistory.deleteWalk(localId);

    expect(client.walks.map(walk => walk.points)).toEqual([25]);
  });

  test('removes the record and the track of a deleted walk', async () => {
    const { localId } = await client.saveWalk();

    await client.walkHistory.deleteWalk(localId);

    expect(await readEntries(client, localId)).toEqual({});
  });

  test('keeps the identity of the walks that an edit does not change', async () => {
    const { localId } = await client.saveWalk();
    await client.saveWalk({
      startedAtMs: DEFAULT_START_MS + millisecondsInHour,
    });
    const [newestWalk] = client.walks;

    await client.walkHistory.editWalk(localId, { note: 'Edited' });

    expect(client.walks[0]).toBe(newestWalk);
  });

  test('stores a long track in chunks and reads it back', async () => {
    const path = Array.from({ length: 50_000 }, (_, index) =>
      moveNorth(GALWAY, index * 3),
    );
    const track = [{ ...buildSegment(), polylines: [encodePolyline(path)] }];

    const { localId } = await client.saveWalk({ track });

    expect(Object.keys(await readEntries(client, 'track/'))).toHaveLength(3);
    expect(await client.walkHistory.readTrack(localId)).toEqual(track);
  });
});

describe('after sign-in', () => {
  test('reports a pending download until the first page arrives, even an empty one', async () => {
    await client.goOffline();
    await registerAccount(client);
    expect(client.walkHistory.getState().isDownloadPending).toBe(true);

    await client.goOnline();

    expect(client.walkHistory.getState().isDownloadPending).toBe(false);
  });

  test('leaves the guest walks out of the account until they are imported', async () => {
    await client.saveWalk();

    await registerAccount(client);

    expect(client.walks).toEqual([]);
    expect(client.proxy.getRequests('PUT')).toEqual([]);
    expect(await client.walkHistory.readGuestWalks()).toHaveLength(1);
  });

  test('moves the imported guest walks to the account, unshared', async () => {
    const { localId } = await client.saveWalk();
    await client.walkHistory.editWalk(localId, { isShared: true });
    await registerAccount(client);
    await client.session.updateProfile({ route_visibility: 'public_named' });

    await client.session.importGuestData();
    await client.waitForSync();

    expect(client.walks).toMatchObject([
      { localId, syncState: 'synced', isShared: false },
    ]);
    expect(await client.walkHistory.readGuestWalks()).toHaveLength(0);
  });
});

describe('launch with 450 walks', () => {
  let newestFirstIds: string[];

  function waitUntilLoaded() {
    return new Promise<void>(resolve => {
      client.walkHistory.subscribe(() => {
        if (!client.walkHistory.getState().isLoading) {
          resolve();
        }
      });
    });
  }

  beforeEach(async () => {
    newestFirstIds = [];
    for (let index = 0; index < 450; index++) {
      const startedAtMs = DEFAULT_START_MS - index * millisecondsInDay;
      newestFirstIds.push((await client.saveWalk({ startedAtMs })).localId);
    }
  });

  test('restores the newest 20 without listing the stored keys', async () => {
    const getAllKeys = jest.spyOn(client.storage, 'getAllKeys');

    await client.restartApp();

    expect(client.walks.map(walk => walk.localId)).toEqual(
      newestFirstIds.slice(0, 20),
    );
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('reads the rest afterwards, in batches', async () => {
    await client.restartApp();
    const getMany = jest.spyOn(client.storage, 'getMany');

    await waitUntilLoaded();

    expect(client.walks.map(walk => walk.localId)).toEqual(newestFirstIds);
    expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([
      100, 100, 100, 100, 30,
    ]);
  });

  test('reads no track', async () => {
    const getItem = jest.spyOn(client.storage, 'getItem');
    const getMany = jest.spyOn(client.storage, 'getMany');

    await client.restartApp();
    await waitUntilLoaded();

    const readKeys = [...getItem.mock.calls, ...getMany.mock.calls].flat(2);
    expect(readKeys.filter(key => key.includes('track/'))).toEqual([]);
  });
});
