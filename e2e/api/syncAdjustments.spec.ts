import { expect } from '@playwright/test';
import type { SyncClient } from '../../__tests__/support/SyncClient';
import { buildTimedSegment } from '../../__tests__/support/walkBuilders';
import { syncOnce, syncWithLostResponse, test } from './conflictFixtures';
import { getTimeAtHour } from './walkUploads';

/** Null undoes the adjustment. */
function setEnd(client: SyncClient, minute: number | null) {
  return client.walkHistory.adjustWalk(
    client.walks[0].localId,
    minute === null
      ? null
      : { startedAtMs: null, endedAtMs: getTimeAtHour(8) + minute * 60_000 },
  );
}

test.beforeEach(({ client }) =>
  client.saveWalk({
    track: [buildTimedSegment({ startedAtMs: getTimeAtHour(8) })],
  }),
);

test('an adjustment before the first upload reaches the other phone', async ({
  walk,
  client,
}) => {
  await setEnd(client, 20);

  expect(await walk.syncBothPhones()).toMatchObject({
    movingSeconds: 1200,
    distanceM: 1600,
    points: 15,
  });
});

test('an undo on the other phone restores the walk on both', async ({
  walk,
  client,
  otherClient,
}) => {
  const originalWalk = await walk.syncBothPhones();
  await setEnd(client, 10);
  await walk.syncBothPhones();

  await setEnd(otherClient, null);

  expect(await walk.syncBothPhones()).toEqual(originalWalk);
});

test('the later of two offline adjustments wins', async ({
  walk,
  client,
  otherClient,
}) => {
  await walk.syncBothPhones();
  await setEnd(otherClient, 10);
  client.clock.advanceMinutes(1);

  await setEnd(client, 20);

  expect(await walk.syncBothPhones()).toMatchObject({ movingSeconds: 1200 });
});

test('a retry after a lost response does not override a later undo', async ({
  walk,
  client,
  otherClient,
}) => {
  await walk.syncBothPhones();
  await setEnd(client, 10);
  await syncWithLostResponse(client);
  await syncOnce(otherClient);

  await setEnd(otherClient, null);
  await syncOnce(otherClient);

  expect(await walk.syncBothPhones()).toMatchObject({ adjustment: null });
});

test('a note from a stale phone keeps the adjustment', async ({
  walk,
  client,
  otherClient,
}) => {
  const { localId } = await walk.syncBothPhones();
  await setEnd(client, 20);

  await otherClient.walkHistory.editWalk(localId, { note: 'Rain' });

  expect(await walk.syncBothPhones()).toMatchObject({
    movingSeconds: 1200,
    note: 'Rain',
  });
});
