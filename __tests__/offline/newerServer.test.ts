import { replaceInResponse, respondWithError } from '../support/faultProxy';
import { CREDENTIALS, setUpSyncFixture } from '../support/syncFixture';
import { DEFAULT_START_MS } from '../support/walkBuilders';

const fixture = setUpSyncFixture();
const LATER_WALK = { startedAtMs: DEFAULT_START_MS + 3_600_000 };

test('an unknown error code fails only its walk', async () => {
  const client = await fixture.startRegisteredClient();
  await client.goOffline();
  const { localId } = await client.saveWalk();
  await client.saveWalk(LATER_WALK);
  client.proxy.setInterceptor(
    `PUT /walks/${localId}`,
    respondWithError(422, 'walk_too_steep'),
  );

  await client.goOnline();

  expect(client.walks.map(walk => walk.syncState)).toEqual([
    'synced',
    'failed',
  ]);
});

test('an unknown error code for the profile does not stop an unshared upload', async () => {
  const client = await fixture.startRegisteredClient();
  client.proxy.setInterceptor('PATCH', respondWithError(403, 'profile_locked'));
  await client.session.updateProfile({ trim_ends: false });

  await client.saveWalk();
  await client.waitForSync();

  expect(client.walks[0].syncState).toBe('synced');
});

test('an unknown visibility allows sign-in, and is not shown as Private', async () => {
  await fixture.startRegisteredClient();
  const client = await fixture.startClient();
  client.proxy.setInterceptor('', replaceInResponse('"private"', '"friends"'));

  await client.session.signIn(CREDENTIALS);
  await client.waitForSync();

  expect(client.session.getState().profile?.route_visibility).toBe(
    'public_named',
  );
});

describe('a walk with an unknown source', () => {
  async function downloadWalks() {
    const otherClient = await fixture.startRegisteredClient();
    await otherClient.saveWalk({ source: 'imported' });
    await otherClient.saveWalk(LATER_WALK);
    await otherClient.waitForSync();
    const client = await fixture.startClient();
    client.proxy.setInterceptor(
      'GET',
      replaceInResponse('"imported"', '"watch"'),
    );
    await client.session.signIn(CREDENTIALS);
    await client.waitForSync();
    return client;
  }

  test('is reported, and the other walks are downloaded', async () => {
    const client = await downloadWalks();

    expect(client.walkHistory.getState()).toMatchObject({
      walks: [LATER_WALK],
      unreadableCount: 1,
      isDownloadPending: false,
    });
  });

  test('arrives once the app can read it', async () => {
    const client = await downloadWalks();
    client.proxy.clearInterceptor();

    await client.restartApp();
    await client.waitForSync();

    expect(client.walks).toHaveLength(2);
  });
});
