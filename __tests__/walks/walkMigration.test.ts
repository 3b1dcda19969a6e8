import storageV1 from '../../test-data/storage-v1-queued-edits.json';
import { respondWithError } from '../support/faultProxy';
import type { SyncClient } from '../support/SyncClient';
import { setUpSyncFixture } from '../support/syncFixture';

const EXPECTED_WALKS = [
  { localDate: '2027-01-06', note: 'Not uploaded', isShared: true },
  { localDate: '2027-01-03', isShared: true },
  { localDate: '2027-01-02', isShared: false },
  {
    localDate: '2027-01-01',
    focus: 'The harbour',
    note: 'Edited offline',
    markers: [
      { text: 'The lifeboat crew', isAnswered: true },
      { text: 'The bridge' },
    ],
  },
];

const fixture = setUpSyncFixture();
let client: SyncClient;

beforeEach(async () => {
  client = await fixture.startClient();
  await client.goOffline();
  await client.storage.setMany(storageV1.entries);
  await client.tokenStorage.writeSecret(storageV1.keychain);
  await client.restartApp();
  await client.waitForSync();
});

async function captureUpload(localDate: string) {
  const { localId } = client.walks.find(walk => walk.localDate === localDate)!;
  client.proxy.setInterceptor('', respondWithError(500, 'internal'));
  await client.goOnline();
  return client.proxy.getRequests(`PUT /walks/${localId}`)[0].body!;
}

test('opens every walk of version 1 with its queued edits', () => {
  expect(client.walks).toMatchObject(EXPECTED_WALKS);
});

test('does not report the history as incomplete', () => {
  expect(client.walkHistory.getState().isDownloadPending).toBe(false);
});

test('sends a queued edit as its changed fields', async () => {
  const upload = await captureUpload('2027-01-01');

  expect(upload).toMatchObject({
    note: 'Edited offline',
    markers: [{ answered: true }],
  });
  expect(Object.keys(upload.field_updated_at!)).toEqual([
    'note',
    expect.stringMatching(/^markers/),
    expect.stringMatching(/^markers/),
  ]);
});

test('sends a queued withdrawal', async () => {
  expect(await captureUpload('2027-01-02')).toMatchObject({ shared: false });
});

test('sends an unsynced walk with its track, and without point times', async () => {
  const upload = await captureUpload('2027-01-06');

  expect(upload).toMatchObject({
    note: 'Not uploaded',
    segments: [{ polylines: { length: 1 } }],
  });
  expect(upload).not.toHaveProperty('segments.0.time_offsets_s');
});

test.each([0, 1, 2, 3, 4])(
  'loses nothing when killed after %d records were rewritten',
  async writeCount => {
    // A refusal makes the app store each record in the current format.
    client.proxy.setInterceptor('', respondWithError(422, 'invalid_value'));
    client.killAfterWrites(writeCount);
    await client.goOnline();
    await client.goOffline();

    await client.restartApp();
    await client.waitForSync();

    expect(client.walks).toMatchObject(EXPECTED_WALKS);
    expect(
      client.walks.filter(walk => walk.syncState === 'failed'),
    ).toHaveLength(writeCount);
    expect(client.unsentChanges.getState().count).toBe(5);
  },
);
