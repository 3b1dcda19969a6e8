import { expect } from '@playwright/test';
import { dropRequest, dropResponse } from '../../__tests__/support/faultProxy';
import {
  buildMarker,
  buildSegment,
  generateLineFixes,
} from '../../__tests__/support/walkBuilders';
import {
  changePassword,
  getProfile,
  listWalkChanges,
} from '../../src/api/generated';
import { encodePolyline } from '../../src/domain/polyline';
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
  expect(client.walkHistory.getState().isDownloadPending).toBe(true);

  client.proxy.clearInterceptor();
  client.proxy.clearRequests();
  await client.restartApp();
  await client.waitForSync();

  expect(client.walks).toHaveLength(FEED_PAGE_SIZE + 11);
  expect(client.proxy.getRequests('GET /walks')).toHaveLength(1);
  expect(client.walkHistory.getState().isDownloadPending).toBe(false);
});

test('a new phone receives the route, the texts and the markers', async ({
  client,
  otherClient,
}) => {
  const { track, ...details } = await client.saveWalk({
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
    track,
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

test('a note edit on a 12-hour walk transfers under 5 KB', async ({
  client,
}) => {
  const path = generateLineFixes({
    durationSeconds: 43_200,
    intervalSeconds: 5,
  });
  const segment = {
    ...buildSegment({ ...MORNING_WALK, movingSeconds: 43_200 }),
    polylines: [encodePolyline(path)],
    timeOffsetsS: [path.map((_, index) => index * 5)],
  };
  const { localId } = await client.saveWalk({ track: [segment] });
  await client.goOnline();
  let byteCount = 0;
  client.proxy.setInterceptor('', async (forwardRequest, request) => {
    const response = await forwardRequest();
    byteCount += JSON.stringify(request).length + response.body.length;
    return response;
  });

  await client.walkHistory.editWalk(localId, { note: 'Amen '.repeat(100) });
  await client.waitForSync();

  expect(client.walks[0].syncState).toBe('synced');
  expect(byteCount).toBeLessThan(5000);
});

test('point times reach a new phone, and accuracy stays on the one that recorded it', async ({
  client,
  otherClient,
}) => {
  const timedSegment = {
    ...buildSegment(MORNING_WALK),
    timeOffsetsS: [[0, 600, 1200]],
  };
  const { localId, track } = await client.saveWalk({
    track: [{ ...timedSegment, accuraciesM: [[5, 8, 5]] }],
  });

  await client.goOnline();
  await otherClient.goOnline();

  expect(await client.walkHistory.readTrack(localId)).toEqual(track);
  expect(await otherClient.walkHistory.readTrack(localId)).toEqual([
    timedSegment,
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
