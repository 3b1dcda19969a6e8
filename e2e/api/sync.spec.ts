import { expect } from '@playwright/test';
import { dropRequest, dropResponse } from '../../__tests__/support/faultProxy';
import {
  buildMarker,
  buildSegment,
} from '../../__tests__/support/walkBuilders';
import {
  changePassword,
  getProfile,
  listWalkChanges,
} from '../../src/api/generated';
import { test } from './syncFixtures';
import { FEED_PAGE_SIZE, getTimeAtHour, uploadHistory } from './walkUploads';

const MORNING_WALK = { startedAtMs: getTimeAtHour(8) };
const EVENING_WALK = { startedAtMs: getTimeAtHour(18) };

test('acceptance check 7: a walk saved offline is queued, and syncs on reconnect', async ({
  client,
}) => {
  await client.saveWalk(MORNING_WALK);
  expect(client.walks).toMatchObject([{ syncState: 'queued' }]);

  await client.goOnline();

  expect(client.walks).toMatchObject([{ syncState: 'synced', points: 25 }]);
});

test('a retry after a lost response gives one walk and one bonus', async ({
  account,
  client,
}) => {
  await client.saveWalk(MORNING_WALK);
  client.proxy.setInterceptor('PUT', dropResponse);
  await client.goOnline();

  client.proxy.clearInterceptor();
  await client.flushSyncQueue();

  expect(client.proxy.getRequests('PUT')).toHaveLength(2);
  expect(client.walks).toMatchObject([{ syncState: 'synced', points: 25 }]);
  expect((await getProfile({ client: account.api })).data.total_points).toBe(
    25,
  );
});

test('a walk whose upload response was lost can be deleted', async ({
  account,
  client,
}) => {
  const { localId } = await client.saveWalk(MORNING_WALK);
  client.proxy.setInterceptor('PUT', dropResponse);
  await client.goOnline();

  await client.walkHistory.deleteWalk(localId);
  await client.waitForSync();

  expect((await listWalkChanges({ client: account.api })).data.walks).toEqual(
    [],
  );
});

test('a walk deleted while another phone is offline leaves both, and its day is rescored', async ({
  client,
  otherClient,
}) => {
  const deletedWalk = await client.saveWalk(MORNING_WALK);
  const { localId } = await client.saveWalk(EVENING_WALK);
  await client.goOnline();
  await otherClient.goOnline();
  await otherClient.goOffline();
  expect(otherClient.walks.map(walk => walk.points)).toEqual([20, 25]);

  await client.walkHistory.deleteWalk(deletedWalk.localId);
  await client.waitForSync();
  await otherClient.walkHistory.editWalk(deletedWalk.localId, {
    note: 'Edited',
  });
  await otherClient.goOnline();

  expect(client.walks).toMatchObject([{ localId, points: 25 }]);
  expect(otherClient.walks).toEqual(client.walks);
});

test('a history download that fails halfway keeps the local walks and resumes', async ({
  account,
  client,
}) => {
  await uploadHistory(account.api, FEED_PAGE_SIZE + 10);
  await client.saveWalk(MORNING_WALK);
  client.proxy.setInterceptor('GET /walks?cursor', dropRequest);
  await client.goOnline();
  expect(client.walks).toHaveLength(FEED_PAGE_SIZE + 1);
  expect(client.syncQueue.getState().downloadProgress?.downloadedCount).toBe(
    FEED_PAGE_SIZE + 1,
  );

  client.proxy.clearInterceptor();
  client.proxy.clearRequests();
  await client.restartApp();
  await client.waitForSync();

  expect(client.walks).toHaveLength(FEED_PAGE_SIZE + 11);
  expect(client.proxy.getRequests('GET /walks')).toHaveLength(1);
  expect(client.syncQueue.getState().downloadProgress).toBeNull();
});

test('a new phone receives the route, the texts and the markers', async ({
  client,
  otherClient,
}) => {
  const { track: segments, ...details } = await client.saveWalk({
    track: [buildSegment(MORNING_WALK), buildSegment(EVENING_WALK)],
    localDate: '2024-01-15',
    localTime: '08:00',
    focus: 'Dún Laoghaire',
    note: 'A quiet morning 🙏',
    markers: [buildMarker({ text: 'For the school', isAnswered: true })],
  });

  await client.goOnline();
  await otherClient.goOnline();

  expect(otherClient.walks).toMatchObject([details]);
  expect(await otherClient.walkHistory.readTrack(details.localId)).toEqual(
    segments,
  );
});

test('a walk at vehicle speed fails with its reason and stays on the phone', async ({
  client,
}) => {
  await client.saveWalk({ ...MORNING_WALK, movingSeconds: 120 });

  await client.goOnline();

  expect(client.walks).toMatchObject([
    { syncState: 'failed', syncErrorCode: 'walk_too_fast' },
  ]);
});

test('a password change elsewhere expires the session and keeps the walks', async ({
  account,
  client,
}) => {
  await client.saveWalk(MORNING_WALK);
  await changePassword({
    client: account.api,
    body: {
      current_password: account.password,
      new_password: 'second password',
    },
  });

  await client.goOnline();

  expect(client.session.getState().status).toBe('expired');
  expect(client.walks).toMatchObject([{ syncState: 'queued' }]);
});

test('acceptance check 11: deleting the account clears the server and the phone', async ({
  account,
  client,
}) => {
  await client.saveWalk(MORNING_WALK);
  await client.goOnline();

  await client.session.deleteAccount();

  expect(client.session.getState().status).toBe('signedOut');
  expect(await client.storage.getAllKeys()).toEqual([]);
  await expect(client.session.signIn(account)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

test('an offline note merges with a later focus from another phone', async ({
  client,
  otherClient,
}) => {
  const { localId } = await client.saveWalk(MORNING_WALK);
  await client.goOnline();
  await client.goOffline();
  await client.walkHistory.editWalk(localId, { note: 'A quiet morning' });
  await otherClient.goOnline();
  otherClient.clock.advanceMinutes(1);
  await otherClient.walkHistory.editWalk(localId, { focus: 'Schools' });
  await otherClient.waitForSync();

  await client.goOnline();

  expect(client.walks).toMatchObject([
    { note: 'A quiet morning', focus: 'Schools', syncState: 'synced' },
  ]);
});

test('a share request from a fast clock does not republish a route that another phone withdrew', async ({
  client,
  otherClient,
}) => {
  const { localId } = await client.saveWalk(MORNING_WALK);
  await client.goOnline();
  await client.goOffline();
  client.clock.advanceMinutes(600);
  await client.walkHistory.editWalk(localId, { isShared: true });
  await otherClient.goOnline();
  for (const isShared of [true, false]) {
    await otherClient.walkHistory.editWalk(localId, { isShared });
    await otherClient.waitForSync();
  }

  await client.goOnline();

  expect(client.walks).toMatchObject([
    { isShared: false, syncState: 'synced' },
  ]);
});

test('an edit that contains an unpaired surrogate syncs without it', async ({
  client,
}) => {
  const { localId } = await client.saveWalk(MORNING_WALK);
  const text = 'Amen 🙏\ud83d';
  await client.walkHistory.editWalk(localId, {
    focus: text,
    note: text,
    markers: [buildMarker({ text })],
  });

  await client.goOnline();

  expect(client.walks).toMatchObject([
    {
      focus: 'Amen 🙏',
      note: 'Amen 🙏',
      markers: [{ text: 'Amen 🙏' }],
      syncState: 'synced',
    },
  ]);
});
