import {
  dropRequest,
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

  test('block shared uploads while they are unconfirmed', async () => {
    client.proxy.setInterceptor('PATCH', respondWithError(500, 'internal'));
    await client.session.updateProfile({
      route_visibility: 'public_anonymous',
    });

    await uploadSharedWalk();

    expect(client.proxy.getRequests('PUT')).toEqual([]);
  });

  test('that reveal more wait for an unconfirmed withdrawal', async () => {
    const localId = await uploadSharedWalk();
    client.proxy.setInterceptor('PUT', respondWithError(500, 'internal'));
    await client.walkHistory.editWalk(localId, { isShared: false });

    await client.session.updateProfile({ trim_ends: false });
    await client.waitForSync();

    expect(client.proxy.getRequests('PATCH')).toEqual([]);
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

describe.each([
  [
    'deleting a shared walk',
    'DELETE',
    (localId: string) => client.walkHistory.deleteWalk(localId),
  ],
  [
    'unsharing a walk',
    'PUT',
    (localId: string) =>
      client.walkHistory.editWalk(localId, { isShared: false }),
  ],
  [
    'going Private',
    'PATCH',
    () => client.session.updateProfile({ route_visibility: 'private' }),
  ],
])(
  '%s and signing out while the server is unreachable',
  (_name, method, withdrawRoute) => {
    beforeEach(async () => {
      const localId = await uploadSharedWalk();
      client.proxy.setInterceptor('', dropRequest);
      await withdrawRoute(localId);
      await client.saveWalk();
      await client.session.signOut();
      await client.restartApp();
      await client.waitForSync();
    });

    test('reports that the route is still public', () => {
      expect(client.unsentChanges.getState().publicWithdrawalCount).toBe(1);
    });

    test('later sends only that change, and then revokes the session', async () => {
      client.proxy.clearInterceptor();
      client.proxy.clearRequests();

      await client.flushSyncQueue();

      expect(client.proxy.getRequests()).toMatchObject([
        { method },
        { path: '/auth/logout' },
      ]);
      expect(client.unsentChanges.getState().publicWithdrawalCount).toBe(0);
    });
  },
);
