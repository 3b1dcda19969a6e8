import { randomBytes } from 'node:crypto';
import { expect, test } from '@playwright/test';
import getPort from 'get-port';
import { respondWithError } from '../../__tests__/support/faultProxy';
import type { SyncClient } from '../../__tests__/support/SyncClient';
import {
  createCleanupStack,
  type CleanupStack,
} from '../../dev/backend/cleanupStack';
import {
  copyDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/backend/database';
import {
  runServerCommand,
  startRustBackend,
} from '../../dev/backend/startBackend';
import { encodeCircle } from '../../dev/seed/sampleGroup';
import { registerAccount } from '../../dev/seed/seedWalkers';
import { BELFAST } from '../../dev/streets/cities';
import { importSampleStreets } from '../../dev/streets/importSampleStreets';
import {
  createGroup,
  getCommunityRoutes,
  getProfile,
  listPrayerChanges,
  listWalkChanges,
} from '../../src/api/generated';
import { startOfflineClient } from './syncFixtures';

const ACCOUNT = {
  email: 'lagan@turas.test',
  password: 'first password',
  displayName: 'Lagan Pilgrim',
  routeVisibility: 'public_named',
} as const;
const SHARED_WALK = { startedAtMs: Date.now() - 86_400_000, isShared: true };

let databaseUrl: URL;
let backupUrl: URL;
let port: number;
let apiUrl: string;
let serverCleanups: CleanupStack;
let client: SyncClient;
let localId: string;

async function startServer() {
  serverCleanups = createCleanupStack();
  apiUrl = await startRustBackend(serverCleanups, {
    port,
    databaseUrl,
    onMail() {},
  });
}

async function createBackup() {
  await serverCleanups.runCleanups();
  await copyDatabase(databaseUrl, backupUrl);
  await startServer();
}

/** Syncs the phone's changes, and then loses them on the server. */
async function restoreBackup() {
  await client.goOnline();
  await serverCleanups.runCleanups();
  await dropDatabase(databaseUrl);
  await copyDatabase(backupUrl, databaseUrl);
  await runServerCommand(databaseUrl, ['finish-restore']);
  await startServer();
  await client.flushSyncQueue();
  await expect.poll(() => client.session.getState().status).toBe('expired');
}

async function signInAgain() {
  await client.session.signIn(ACCOUNT);
  await client.waitForSync();
}

async function fetchServerWalks() {
  return (await listWalkChanges({ client: client.api })).data.walks;
}

async function countPublicRoutes() {
  const { data } = await getCommunityRoutes({
    client: client.api,
    query: { bbox: '-11,51,-5,56' },
  });
  return data.route_count;
}

test.beforeEach(async () => {
  const name = `turas_e2e_${randomBytes(6).toString('hex')}`;
  databaseUrl = getDatabaseUrl(name);
  backupUrl = getDatabaseUrl(`${name}_backup`);
  port = await getPort({ host: '127.0.0.1' });
  await startServer();
  await registerAccount(apiUrl, ACCOUNT);
  client = await startOfflineClient(ACCOUNT, apiUrl);
  ({ localId } = await client.saveWalk(SHARED_WALK));
  await client.goOnline();
  await client.goOffline();
  await createBackup();
});

test.afterEach(async () => {
  await client.close();
  await serverCleanups.runCleanups();
  await dropDatabase(databaseUrl);
  await dropDatabase(backupUrl);
});

test('the phone sends a lost walk again, and its routes return', async () => {
  await client.saveWalk(SHARED_WALK);
  await restoreBackup();

  await signInAgain();

  expect(await countPublicRoutes()).toBe(2);
});

test('the phone sends a lost edit again', async () => {
  await client.walkHistory.editWalk(localId, { note: 'A quiet morning' });
  await restoreBackup();

  await signInAgain();

  expect(await fetchServerWalks()).toMatchObject([{ note: 'A quiet morning' }]);
});

test('the phone sends a lost prayer again', async () => {
  await client.prayerList.addPrayers(['Mam']);
  await restoreBackup();

  await signInAgain();

  const { data } = await listPrayerChanges({ client: client.api });
  expect(data.prayers).toMatchObject([{ text: 'Mam' }]);
});

test('the phone sends a lost deletion again, despite a kill', async () => {
  await client.walkHistory.deleteWalk(localId);
  await restoreBackup();
  await client.goOffline();
  await signInAgain();
  client.killAfterWrites(1);
  await client.goOnline();

  await client.restartApp();
  await client.waitForSync();

  expect(await fetchServerWalks()).toEqual([]);
});

test('the phone sends a lost withdrawal again', async () => {
  await client.walkHistory.editWalk(localId, { isShared: false });
  await restoreBackup();

  await signInAgain();

  expect(await fetchServerWalks()).toMatchObject([{ shared: false }]);
});

test('routes stay hidden while a lost withdrawal cannot be sent', async () => {
  await client.walkHistory.editWalk(localId, { isShared: false });
  await restoreBackup();
  client.proxy.setInterceptor('PUT', respondWithError(500, 'internal'));

  await signInAgain();

  expect(await countPublicRoutes()).toBe(0);
});

test('the phone restores only the lost settings that are more private', async () => {
  await client.session.updateProfile({
    route_visibility: 'private',
    trim_ends: false,
  });
  await restoreBackup();

  await signInAgain();

  expect((await getProfile({ client: client.api })).data).toMatchObject({
    route_visibility: 'private',
    trim_ends: true,
  });
});

test('the walks of an account that the backup lacks can join a new account', async () => {
  const laterAccount = { ...ACCOUNT, email: 'liffey@turas.test' };
  await client.session.createAccount(laterAccount);
  await client.saveWalk({ ...SHARED_WALK, note: 'A quiet morning' });
  await restoreBackup();
  expect(client.session.getState()).toMatchObject({ isAccountMissing: true });

  await client.session.createAccount(laterAccount);
  await client.session.importGuestData();
  await client.waitForSync();

  expect(await fetchServerWalks()).toMatchObject([
    { note: 'A quiet morning', shared: false },
  ]);
});

test('a choice to count a walk that the backup lacks is sent again', async () => {
  await importSampleStreets(databaseUrl);
  const { data: group } = await createGroup({
    client: client.api,
    body: {
      name: 'Lent in Ormeau',
      boundary_polyline: encodeCircle(BELFAST, 900),
      starts_on: '2020-01-01',
    },
  });
  await dropDatabase(backupUrl);
  await createBackup();
  await client.walkHistory.editWalk(localId, { groupIds: [group.id] });
  await restoreBackup();

  await signInAgain();

  expect(await fetchServerWalks()).toMatchObject([{ group_ids: [group.id] }]);
});
