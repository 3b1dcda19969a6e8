import { waitFor } from '@testing-library/react-native';
import {
  getProfile,
  logOut,
  requestPasswordReset,
} from '../../src/api/generated';
import {
  dropRequest,
  respondWithError,
  runBeforeResponse,
} from '../support/faultProxy';
import type { SyncClient } from '../support/SyncClient';
import {
  CREDENTIALS,
  OTHER_CREDENTIALS,
  readEntries,
  setUpSyncFixture,
} from '../support/syncFixture';

const REVOCATION_TIMEOUT_MS = 30_000;

const fixture = setUpSyncFixture();
let client: SyncClient;

beforeEach(async () => {
  client = await fixture.startRegisteredClient();
});

async function switchAccount() {
  await client.session.signOut();
  await client.session.createAccount({
    ...OTHER_CREDENTIALS,
    displayName: 'Liffey Pilgrim',
  });
}

describe('restoreSession', () => {
  test('restores the account without the network', async () => {
    await client.goOffline();

    await client.restartApp();

    expect(client.session.getState()).toMatchObject({
      status: 'signedIn',
      profile: { email: CREDENTIALS.email },
    });
  });

  test('restores the choice to continue as a guest', async () => {
    await client.session.signOut();
    await client.session.continueAsGuest();

    await client.restartApp();

    expect(client.session.getState().status).toBe('guest');
  });

  test('keeps the walks visible when the keychain has lost the token', async () => {
    await client.saveWalk();
    await client.tokenStorage.clearSecret();

    await client.restartApp();

    expect(client.session.getState().status).toBe('expired');
    expect(client.walks).toHaveLength(1);
  });
});

describe('signing in', () => {
  test('stores the token in the keychain only', async () => {
    const token = client.session.getToken();

    expect(await client.tokenStorage.readSecret()).toContain(token);
    expect(JSON.stringify(await readEntries(client, ''))).not.toContain(token);
  });

  test('rejects a wrong password and keeps the current session', async () => {
    await expect(
      client.session.signIn({ ...CREDENTIALS, password: 'wrong password' }),
    ).rejects.toMatchObject({ code: 'invalid_credentials' });

    expect(client.session.getState().status).toBe('signedIn');
  });

  test('works with an emailed reset code', async () => {
    const { email } = CREDENTIALS;
    await client.session.signOut();
    await requestPasswordReset({ client: client.api, body: { email } });
    const [code] = fixture.mails.at(-1)!.text.match(/\d{6}/)!;

    await client.session.resetPassword({
      email,
      code,
      password: 'second password',
    });

    expect(client.session.getState().status).toBe('signedIn');
  });
});

describe('changeDisplayName', () => {
  test('stores the name that the server accepted', async () => {
    await client.session.changeDisplayName(' Foyle Pilgrim ');

    expect(client.session.getState().profile?.display_name).toBe(
      'Foyle Pilgrim',
    );
  });

  test('rejects a name that the server refuses', async () => {
    await expect(
      client.session.changeDisplayName('Anonymous walker'),
    ).rejects.toMatchObject({
      field: 'display_name',
    });

    expect(client.session.getState().profile?.display_name).toBe(
      'Lagan Pilgrim',
    );
  });
});

describe('a 401', () => {
  beforeEach(async () => {
    await logOut({ client: client.api });
    await client.saveWalk();
    await client.waitForSync();
  });

  test('expires the session and keeps the walks queued', () => {
    expect(client.session.getState().status).toBe('expired');
    expect(client.walks).toMatchObject([{ syncState: 'queued' }]);
  });

  test('suspends sync, also after a restart', async () => {
    client.proxy.clearRequests();

    await client.restartApp();
    await client.flushSyncQueue();

    expect(client.proxy.getRequests()).toEqual([]);
  });

  test('lets sync resume after sign-in', async () => {
    await client.session.signIn(CREDENTIALS);
    await client.waitForSync();

    expect(client.walks).toMatchObject([{ syncState: 'synced' }]);
  });
});

describe('signOut', () => {
  test("keeps unsynced walks for the account's return", async () => {
    await client.goOffline();
    await client.saveWalk();

    await client.session.signOut();
    expect(client.walks).toEqual([]);
    await client.session.signIn(CREDENTIALS);
    await client.goOnline();

    expect(client.walks).toMatchObject([{ syncState: 'synced' }]);
  });

  test('revokes the token once the phone is online again', async () => {
    const auth = client.session.getToken()!;
    await client.goOffline();
    await client.session.signOut();
    await client.restartApp();

    await client.goOnline();
    await waitFor(
      async () => expect(await client.tokenStorage.readSecret()).toBeNull(),
      {
        timeout: REVOCATION_TIMEOUT_MS,
      },
    );

    await expect(
      getProfile({ client: client.api, auth }),
    ).rejects.toMatchObject({ status: 401 });
  });
});

describe('switching accounts', () => {
  test("neither shows nor uploads the previous account's walks", async () => {
    await client.goOffline();
    await client.saveWalk();

    await switchAccount();
    await client.goOnline();

    expect(client.walks).toEqual([]);
    expect(client.proxy.getRequests('PUT')).toEqual([]);
  });

  test("ignores the previous account's late response", async () => {
    const otherClient = await fixture.startSignedInClient();
    await otherClient.saveWalk();
    await otherClient.waitForSync();

    await new Promise(resolve => {
      client.proxy.setInterceptor(
        'GET /walks',
        runBeforeResponse(() => switchAccount().then(resolve)),
      );
      void client.flushSyncQueue();
    });
    await client.waitForSync();

    expect(client.walks).toEqual([]);
    expect(client.session.getState().profile?.email).toBe(
      OTHER_CREDENTIALS.email,
    );
  });

  test("ignores the previous account's late 401", async () => {
    client.proxy.setInterceptor('GET /me', async (...parameters) => {
      client.proxy.clearInterceptor();
      await switchAccount();
      return respondWithError(401, 'unauthorized')(...parameters);
    });

    await expect(getProfile({ client: client.api })).rejects.toMatchObject({
      status: 401,
    });
    await client.waitForSync();

    expect(client.session.getState().status).toBe('signedIn');
  });
});

describe('deleteAccount', () => {
  test("removes the account's data and token", async () => {
    await client.saveWalk();

    await client.session.deleteAccount();
    await client.waitForSync();

    expect(client.session.getState().status).toBe('signedOut');
    expect(await client.storage.getAllKeys()).toEqual([]);
    expect(await client.tokenStorage.readSecret()).toBeNull();
  });

  test("keeps another account's unsynced walks", async () => {
    await client.goOffline();
    await client.saveWalk();
    await switchAccount();

    await client.session.deleteAccount();
    await client.session.signIn(CREDENTIALS);

    expect(client.walks).toMatchObject([{ syncState: 'queued' }]);
  });

  test('changes nothing when the server does not confirm', async () => {
    await client.saveWalk();
    client.proxy.setInterceptor('DELETE /me', dropRequest);

    await expect(client.session.deleteAccount()).rejects.toMatchObject({
      code: 'unreachable',
    });

    expect(client.session.getState().status).toBe('signedIn');
    expect(client.walks).toHaveLength(1);
  });

  test('finishes an interrupted removal at the next launch', async () => {
    await client.saveWalk();
    await client.waitForSync();
    client.killAfterWrites(2);
    await expect(client.session.deleteAccount()).rejects.toThrow('killed');

    await client.restartApp();

    expect(await client.storage.getAllKeys()).toEqual(['session']);
  });
});
