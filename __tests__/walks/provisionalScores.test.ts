import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { dropRequest } from '../support/faultProxy';
import type { SyncClient } from '../support/SyncClient';
import { setUpSyncFixture } from '../support/syncFixture';
import { DEFAULT_START_MS } from '../support/walkBuilders';

const fixture = setUpSyncFixture();
let client: SyncClient;
let firstWalkId: string;

beforeEach(async () => {
  client = await fixture.startRegisteredClient();
  firstWalkId = (await client.saveWalk()).localId;
  await client.saveWalk({ startedAtMs: DEFAULT_START_MS + millisecondsInHour });
  await client.waitForSync();
  await client.goOffline();
});

test("deleting the day's first walk offline gives the next a provisional bonus", async () => {
  await client.walkHistory.deleteWalk(firstWalkId);

  expect(client.walks).toMatchObject([{ points: 25, isScoreConfirmed: false }]);
});

test('the bonus stays provisional when the deletion is sent but the download fails', async () => {
  await client.walkHistory.deleteWalk(firstWalkId);
  client.proxy.setInterceptor('GET', dropRequest);

  await client.goOnline();

  expect(client.walks).toMatchObject([{ points: 25, isScoreConfirmed: false }]);
});

test('a sync confirms the bonus', async () => {
  await client.walkHistory.deleteWalk(firstWalkId);

  await client.goOnline();

  expect(client.walks).toMatchObject([{ points: 25, isScoreConfirmed: true }]);
});

test('an earlier walk that is saved offline takes the bonus from a synced one', async () => {
  await client.saveWalk({ startedAtMs: DEFAULT_START_MS - millisecondsInHour });

  expect(client.walks.map(walk => walk.points)).toEqual([20, 20, 25]);
});

test('an imported walk earns no points', async () => {
  await client.saveWalk({
    source: 'imported',
    startedAtMs: DEFAULT_START_MS + millisecondsInDay,
  });

  expect(client.walks[0]).toMatchObject({ points: 0, isQualifying: false });
});
