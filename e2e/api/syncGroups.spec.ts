import { expect } from '@playwright/test';
import type { SyncClient } from '../../__tests__/support/SyncClient';
import { createSampleWalk } from '../../dev/seed/sampleWalk';
import { joinGroup, listWalkChanges } from '../../src/api/generated';
import {
  getDateAfterDays,
  skipOnMockServer,
  TestGroup,
} from '../support/groups';
import { resolveWalkOptions } from '../support/testWalks';
import { syncOnce, syncWithLostResponse } from './conflictFixtures';
import { test } from './syncFixtures';

skipOnMockServer();

const WALK_DAYS_AGO = 3;
let group: TestGroup;

/** The group's last day is the day of the walks, so every upload is late. */
test.beforeEach(async ({ account }) => {
  group = await TestGroup.create({ ends_on: getDateAfterDays(-WALK_DAYS_AGO) });
  await group.addMember(account);
});

async function saveWalk(client: SyncClient, groupIds: string[] | undefined) {
  const walk = createSampleWalk(resolveWalkOptions({ daysAgo: WALK_DAYS_AGO }));
  await client.walkHistory.addWalk(walk, { isShared: false, groupIds });
  return walk.localId;
}

test('a walk counts although it syncs after the last day', async ({
  client,
}) => {
  await saveWalk(client, [group.id]);
  await syncOnce(client);

  expect(await group.fetchCompletedLengthM()).toBeGreaterThan(0);
});

test('a mark counts although it syncs after the last day', async ({
  client,
}) => {
  const [street] = await group.fetchStreets();
  await client.manualCompletions.queueChange({
    groupId: group.id,
    streetIds: [street.street_id],
    action: 'complete',
    date: getDateAfterDays(-WALK_DAYS_AGO),
  });
  await syncOnce(client);

  expect(await group.fetchCompletedLengthM()).toBe(street.length_m);
});

test('a withdrawal that is made offline is sent after sign-out', async ({
  client,
}) => {
  const localId = await saveWalk(client, [group.id]);
  await syncOnce(client);

  await client.walkHistory.editWalk(localId, { groupIds: [] });
  await client.session.signOut();
  await syncOnce(client);

  expect(await group.fetchCompletedLengthM()).toBe(0);
});

test.describe('a withdrawal and a share of one walk, queued before sign-out', () => {
  test.beforeEach(async ({ client }) => {
    const localId = await saveWalk(client, [group.id]);
    await syncOnce(client);
    await client.walkHistory.editWalk(localId, {
      groupIds: [],
      isShared: true,
    });
    await client.session.signOut();
    await client.goOnline();
  });

  test('send only the withdrawal', async ({ account }) => {
    const { data } = await listWalkChanges({ client: account.api });

    expect(data.walks).toMatchObject([{ group_ids: [], shared: false }]);
  });

  test('send the share after the next sign-in', async ({ account, client }) => {
    await client.session.signIn(account);
    await client.waitForSync();

    const { data } = await listWalkChanges({ client: account.api });
    expect(data.walks).toMatchObject([{ group_ids: [], shared: true }]);
  });
});

const WITHDRAWALS = {
  'switching a walk off': (client: SyncClient, localId: string) =>
    client.walkHistory.editWalk(localId, { groupIds: [] }),
  'deleting a walk': (client: SyncClient, localId: string) =>
    client.walkHistory.deleteWalk(localId),
};

for (const [name, withdrawWalk] of Object.entries(WITHDRAWALS)) {
  for (const visibility of ['private', 'public_named'] as const) {
    test(`${name} offline reports only a group withdrawal for a ${visibility} profile`, async ({
      client,
    }) => {
      await client.session.updateProfile({ route_visibility: visibility });
      const localId = await saveWalk(client, [group.id]);
      await syncOnce(client);

      await withdrawWalk(client, localId);

      expect(client.unsentChanges.getState()).toMatchObject({
        publicWithdrawalCount: 0,
        groupWithdrawalCount: 1,
      });
    });
  }
}

test('the retry of a first upload does not undo a withdrawal by another phone', async ({
  client,
  otherClient,
}) => {
  const localId = await saveWalk(client, [group.id]);
  await syncWithLostResponse(client);
  await syncOnce(otherClient);
  await otherClient.walkHistory.editWalk(localId, { groupIds: [] });
  await syncOnce(otherClient);

  await syncOnce(client);

  expect(client.walks[0].groupIds).toEqual([]);
  expect(await group.fetchCompletedLengthM()).toBe(0);
});

test('a walk counts again after its own withdrawal lost its response', async ({
  client,
}) => {
  const localId = await saveWalk(client, []);
  await syncWithLostResponse(client);

  await client.walkHistory.editWalk(localId, { groupIds: [group.id] });
  await syncOnce(client);

  expect(await group.fetchCompletedLengthM()).toBeGreaterThan(0);
});

test('joining with past walks skips a walk that was switched off', async ({
  account,
  client,
}) => {
  const countedId = await saveWalk(client, undefined);
  await saveWalk(client, []);
  await syncOnce(client);
  const laterGroup = await TestGroup.create();

  await joinGroup({
    client: account.api,
    body: { join_code: laterGroup.joinCode, include_past_walks: true },
  });
  await syncOnce(client);

  expect(client.walks.filter(walk => walk.groupIds.length > 0)).toMatchObject([
    { localId: countedId },
  ]);
});
