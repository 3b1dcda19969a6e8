import {
  dropResponse,
  respondWithError,
  runBeforeResponse,
} from '../support/faultProxy';
import type { SyncClient } from '../support/SyncClient';
import { setUpSyncFixture } from '../support/syncFixture';

const fixture = setUpSyncFixture();
let client: SyncClient;

beforeEach(async () => {
  client = await fixture.startRegisteredClient();
  await client.session.updateProfile({ route_visibility: 'public_named' });
  await client.waitForSync();
  client.proxy.clearRequests();
});

async function uploadSharedWalk() {
  const { localId } = await client.saveWalk({ isShared: true });
  await client.waitForSync();
  return localId;
}

async function unshareOnOtherPhone(localId: string) {
  const otherClient = await fixture.startSignedInClient();
  fixture.advanceMinutes(1);
  await otherClient.walkHistory.editWalk(localId, { isShared: false });
  await otherClient.waitForSync();
  fixture.advanceMinutes(1);
}

describe('sharing', () => {
  test('saves a walk unshared while the profile is Private', async () => {
    await client.session.updateProfile({ route_visibility: 'private' });

    await uploadSharedWalk();

    expect(client.walks[0].isShared).toBe(false);
  });

  test('keeps isShared when the visibility changes', async () => {
    await uploadSharedWalk();

    await client.session.updateProfile({ route_visibility: 'private' });
    await client.waitForSync();

    expect(client.walks[0].isShared).toBe(true);
  });

  test('sends shared only on the first upload and when it changed', async () => {
    const localId = await uploadSharedWalk();

    await client.walkHistory.editWalk(localId, {
      note: 'Edited',
      isShared: true,
    });
    await client.waitForSync();
    await client.walkHistory.editWalk(localId, { isShared: false });
    await client.waitForSync();

    const sentValues = client.proxy
      .getRequests('PUT')
      .map(({ body }) => body?.shared);
    expect(sentValues).toEqual([true, undefined, false]);
  });

  test('does not republish a route when a stale phone edits the note', async () => {
    const localId = await uploadSharedWalk();
    await unshareOnOtherPhone(localId);

    await client.walkHistory.editWalk(localId, { note: 'Edited' });
    await client.waitForSync();

    expect(client.walks).toMatchObject([
      { note: 'Edited', isShared: false, syncState: 'synced' },
    ]);
  });

  test('does not republish a route when an unconfirmed upload is edited and retried', async () => {
    client.proxy.setInterceptor('PUT', dropResponse);
    const localId = await uploadSharedWalk();
    await unshareOnOtherPhone(localId);
    client.proxy.clearInterceptor();

    await client.walkHistory.editWalk(localId, { note: 'Edited' });
    await client.waitForSync();

    expect(client.walks).toMatchObject([
      { note: 'Edited', isShared: false, syncState: 'synced' },
    ]);
  });

  describe('a request that waited offline on a phone with a fast clock', () => {
    let localId: string;
    let offlineClient: SyncClient;

    beforeEach(async () => {
      ({ localId } = await client.saveWalk());
      await client.waitForSync();
      offlineClient = await fixture.startSignedInClient();
      await offlineClient.goOffline();
      offlineClient.clock.advanceMinutes(600);
      await offlineClient.walkHistory.editWalk(localId, { note: 'Edited' });
      await offlineClient.walkHistory.editWalk(localId, { isShared: true });
    });

    test('publishes a walk that no other phone has changed', async () => {
      await offlineClient.goOnline();

      expect(offlineClient.walks).toMatchObject([
        { isShared: true, syncState: 'synced' },
      ]);
    });

    test('does not republish a route that another phone has withdrawn', async () => {
      for (const isShared of [true, false]) {
        fixture.advanceMinutes(1);
        await client.walkHistory.editWalk(localId, { isShared });
        await client.waitForSync();
      }

      await offlineClient.goOnline();

      expect(offlineClient.walks).toMatchObject([
        { note: 'Edited', isShared: false, syncState: 'synced' },
      ]);
    });
  });

  test('shares again after a withdrawal whose response was lost', async () => {
    const localId = await uploadSharedWalk();
    client.proxy.setInterceptor('PUT', dropResponse);
    fixture.advanceMinutes(1);
    await client.walkHistory.editWalk(localId, { isShared: false });
    await client.waitForSync();
    client.proxy.clearInterceptor();

    await client.walkHistory.editWalk(localId, { isShared: true });
    await client.waitForSync();

    expect(client.walks).toMatchObject([
      { isShared: true, syncState: 'synced' },
    ]);
  });

  test('withdraws a route although the server has a newer edit', async () => {
    const localId = await uploadSharedWalk();
    const staleClient = await fixture.startSignedInClient();
    await staleClient.goOffline();
    await staleClient.walkHistory.editWalk(localId, { isShared: false });
    fixture.advanceMinutes(1);
    await client.walkHistory.editWalk(localId, { note: 'Edited' });
    await client.waitForSync();

    await staleClient.goOnline();
    await client.flushSyncQueue();

    expect(client.walks).toMatchObject([{ note: 'Edited', isShared: false }]);
  });
});

describe('queued privacy settings', () => {
  test('apply at once and survive a restart', async () => {
    await client.goOffline();

    await client.session.updateProfile({ route_visibility: 'private' });
    await client.restartApp();

    expect(client.session.getState()).toMatchObject({
      profile: { route_visibility: 'private' },
      hasQueuedProfileUpdate: true,
    });
  });

  test('are sent before a walk that was queued earlier', async () => {
    await client.goOffline();
    await client.saveWalk({ isShared: true });
    await client.session.updateProfile({ route_visibility: 'private' });

    await client.goOnline();

    const methods = client.proxy.getRequests().map(({ method }) => method);
    expect(methods.slice(0, 2)).toEqual(['PATCH', 'PUT']);
  });

  test('block uploads while they are unconfirmed', async () => {
    client.proxy.setInterceptor('PATCH', respondWithError(500, 'internal'));
    await client.session.updateProfile({ route_visibility: 'private' });

    await uploadSharedWalk();

    expect(client.proxy.getRequests('PUT')).toEqual([]);
  });

  test('keep a change made while an earlier one is being sent', async () => {
    client.proxy.setInterceptor(
      'PATCH',
      runBeforeResponse(() =>
        client.session.updateProfile({ route_visibility: 'private' }),
      ),
    );

    await client.session.updateProfile({
      route_visibility: 'public_anonymous',
    });
    await client.waitForSync();

    expect(client.session.getState()).toMatchObject({
      profile: { route_visibility: 'private' },
      hasQueuedProfileUpdate: false,
    });
  });
});
