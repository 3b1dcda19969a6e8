import { SAMPLE_GEOMETRY } from '../../dev/mockServer/sampleGroupData';
import { GeometryStorage } from '../../src/groups/GeometryStorage';
import { createStore } from '../../src/utils/store';
import { runBeforeResponse } from '../support/faultProxy';
import { buildGroup } from '../support/groupBuilders';
import {
  corruptEntry,
  readEntries,
  setUpSyncFixture,
} from '../support/syncFixture';

const fixture = setUpSyncFixture();
const group = buildGroup();

async function createTestStorage() {
  const client = await fixture.startRegisteredClient();
  const activeOwner = createStore({
    keyPrefix: 'account/first/',
    isGuest: false,
  });
  const geometries = new GeometryStorage(client.storage, {
    api: client.api,
    activeOwner,
  });
  return { client, activeOwner, geometries };
}

test('downloads one version once', async () => {
  const { client, geometries } = await createTestStorage();

  await Promise.all([
    geometries.syncGeometries([group]),
    geometries.loadGeometry(group),
  ]);
  await geometries.loadGeometry(group);

  expect(client.proxy.getRequests('GET /groups')).toHaveLength(1);
});

test('replaces a corrupt copy', async () => {
  const { client, geometries } = await createTestStorage();
  await geometries.syncGeometries([group]);
  await corruptEntry(client, 'groupGeometry');

  expect(await geometries.loadGeometry(group)).toEqual(SAMPLE_GEOMETRY);
});

test('removes the copy of a group that the user has left', async () => {
  const { client, geometries } = await createTestStorage();
  await geometries.syncGeometries([group]);

  await geometries.syncGeometries([]);

  expect(await readEntries(client, 'groupGeometry')).toEqual({});
});

test('stores nothing when the account changes during the download', async () => {
  const { client, activeOwner, geometries } = await createTestStorage();
  client.proxy.setInterceptor(
    'GET /groups',
    runBeforeResponse(async () =>
      activeOwner.setState({ keyPrefix: 'guest/', isGuest: true }),
    ),
  );

  await geometries.loadGeometry(group);

  expect(await readEntries(client, 'groupGeometry')).toEqual({});
});
