import { millisecondsInHour } from 'date-fns/constants';
import {
  dropResponse,
  runBeforeRequest,
  runBeforeResponse,
} from '../support/faultProxy';
import type { SyncClient } from '../support/SyncClient';
import { readEntries, setUpSyncFixture } from '../support/syncFixture';
import { buildMarker, DEFAULT_START_MS } from '../support/walkBuilders';

const fixture = setUpSyncFixture();
let client: SyncClient;
let offlineClient: SyncClient;
let localId: string;

beforeEach(async () => {
  client = await fixture.startRegisteredClient();
  ({ localId } = await client.saveWalk());
  await client.waitForSync();
  offlineClient = await fixture.startSignedInClient();
  await offlineClient.goOffline();
});

async function editNote(editor: SyncClient, note: string) {
  fixture.advanceMinutes(1);
  await editor.walkHistory.editWalk(localId, { note });
  await editor.waitForSync();
}

async function editFocus(editor: SyncClient, focus: string) {
  fixture.advanceMinutes(1);
  await editor.walkHistory.editWalk(localId, { focus });
  await editor.waitForSync();
}

async function syncBothClients() {
  await offlineClient.goOnline();
  await client.flushSyncQueue();
  expect(offlineClient.walks).toEqual(client.walks);
}

test("takes the server's later edit of the same field", async () => {
  await editNote(offlineClient, 'Earlier');
  await editNote(client, 'Later');

  await syncBothClients();

  expect(client.walks).toMatchObject([{ note: 'Later', syncState: 'synced' }]);
});

test('applies the later edit of a phone that was offline', async () => {
  await editNote(client, 'Earlier');
  await editNote(offlineClient, 'Later');

  await syncBothClients();

  expect(client.walks[0].note).toBe('Later');
});

test('keeps the note when a stale phone later changes the markers', async () => {
  const markers = [buildMarker({ text: 'For the school', isAnswered: true })];
  await editNote(client, 'A quiet morning');
  fixture.advanceMinutes(1);
  await offlineClient.walkHistory.editWalk(localId, { markers });

  await syncBothClients();

  expect(client.walks).toMatchObject([{ note: 'A quiet morning', markers }]);
});

test('keeps an offline note when another phone later changes only the focus', async () => {
  await editNote(offlineClient, 'A quiet morning');
  await editFocus(client, 'Schools');

  await syncBothClients();

  expect(client.walks).toMatchObject([
    { note: 'A quiet morning', focus: 'Schools', syncState: 'synced' },
  ]);
});

test('takes the later note from the server after a 409', async () => {
  await editNote(offlineClient, 'Earlier');
  offlineClient.proxy.setInterceptor(
    'PUT',
    runBeforeRequest(() => editNote(client, 'Later')),
  );

  await syncBothClients();

  expect(client.walks).toMatchObject([{ note: 'Later', syncState: 'synced' }]);
});

test('sends the note again after a 409 that a change of the focus caused', async () => {
  await editNote(offlineClient, 'A quiet morning');
  offlineClient.proxy.setInterceptor(
    'PUT',
    runBeforeRequest(() => editFocus(client, 'Schools')),
  );

  await syncBothClients();

  expect(client.walks).toMatchObject([
    { note: 'A quiet morning', focus: 'Schools', syncState: 'synced' },
  ]);
});

describe("after a first upload whose response was lost, another phone's focus", () => {
  beforeEach(async () => {
    offlineClient.clock.advanceMinutes(600);
    offlineClient.proxy.setInterceptor('PUT', dropResponse);
    ({ localId } = await offlineClient.saveWalk({
      startedAtMs: DEFAULT_START_MS + millisecondsInHour,
    }));
    await offlineClient.goOnline();
    await offlineClient.goOffline();
    offlineClient.proxy.clearInterceptor();
    await client.flushSyncQueue();
    await editFocus(client, 'Schools');
  });

  test.each([
    ['the retry', {}],
    ['a new note', { note: 'A quiet morning' }],
    ['a request to share', { isShared: true }],
  ])('survives %s', async (_name, edit) => {
    await offlineClient.walkHistory.editWalk(localId, edit);

    await syncBothClients();

    expect(client.walks[0]).toMatchObject({ ...edit, focus: 'Schools' });
  });
});

test('accepts an edit from a phone with a slow clock', async () => {
  offlineClient.clock.advanceMinutes(-600);
  await editNote(offlineClient, 'Edited');

  await syncBothClients();

  expect(client.walks[0].note).toBe('Edited');
});

test('accepts an edit that follows one from a phone with a fast clock', async () => {
  client.clock.advanceMinutes(600);
  await editNote(client, 'Earlier');
  await editNote(offlineClient, 'Later');

  await syncBothClients();

  expect(client.walks[0].note).toBe('Later');
});

test('keeps an edit made during an upload', async () => {
  client.proxy.setInterceptor(
    'PUT',
    runBeforeResponse(() =>
      client.walkHistory.editWalk(localId, { note: 'Second' }),
    ),
  );
  await editNote(client, 'First');

  await syncBothClients();

  expect(client.walks).toMatchObject([{ note: 'Second', syncState: 'synced' }]);
});

test('keeps a deletion made during an upload', async () => {
  client.proxy.setInterceptor(
    'PUT',
    runBeforeResponse(() => client.walkHistory.deleteWalk(localId)),
  );
  await editNote(client, 'Edited');

  await syncBothClients();

  expect(client.walks).toEqual([]);
});

test('keeps an edit made during a download of the same walk', async () => {
  await editNote(client, 'Earlier');
  fixture.advanceMinutes(1);
  offlineClient.proxy.setInterceptor(
    'GET /walks?',
    runBeforeResponse(() =>
      offlineClient.walkHistory.editWalk(localId, { note: 'Later' }),
    ),
  );

  await syncBothClients();

  expect(client.walks[0].note).toBe('Later');
});

test('removes an edited walk that another phone deleted', async () => {
  await client.walkHistory.deleteWalk(localId);
  await client.waitForSync();
  await editNote(offlineClient, 'Edited');

  await syncBothClients();

  expect(client.walks).toEqual([]);
  expect(await readEntries(offlineClient, localId)).toEqual({});
});

test('removes a walk whose upload is answered with 410', async () => {
  await editNote(offlineClient, 'Edited');
  offlineClient.proxy.setInterceptor(
    'PUT',
    runBeforeRequest(async () => {
      await client.walkHistory.deleteWalk(localId);
      await client.waitForSync();
    }),
  );

  await syncBothClients();

  expect(offlineClient.walks).toEqual([]);
  expect(offlineClient.syncQueue.getState().pendingCount).toBe(0);
});
