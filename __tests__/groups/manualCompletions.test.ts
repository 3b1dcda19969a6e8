import type { CompletionChange } from '../../src/groups/manualCompletions';
import { respondWithError, runBeforeResponse } from '../support/faultProxy';
import { buildGroup } from '../support/groupBuilders';
import type { SyncClient } from '../support/SyncClient';
import {
  OTHER_CREDENTIALS,
  registerAccount,
  setUpSyncFixture,
} from '../support/syncFixture';

const fixture = setUpSyncFixture();
const groupId = buildGroup().id;
let client: SyncClient;

function queueChange(action: CompletionChange['action'], streetIds: number[]) {
  return client.manualCompletions.queueChange({
    groupId,
    streetIds,
    action,
    date: '2027-01-07',
  });
}

function listGroupRequests() {
  return client.proxy
    .getRequests()
    .filter(({ path }) => path.startsWith('/groups'));
}

beforeEach(async () => {
  client = await fixture.startRegisteredClient();
  await client.goOffline();
  await queueChange('complete', [1, 2]);
});

test('sends a completion with its own date after a restart', async () => {
  await client.restartApp();
  await client.goOnline();

  expect(listGroupRequests()).toMatchObject([
    { body: { street_ids: [1, 2], completed_on: '2027-01-07' } },
  ]);
  expect(client.unsentChanges.getState().count).toBe(0);
});

test('never sends a completion that was undone offline', async () => {
  await queueChange('undoOwn', [1]);
  await client.goOnline();

  expect(listGroupRequests()).toMatchObject([
    { method: 'POST', body: { street_ids: [2] } },
    {
      method: 'DELETE',
      path: `/groups/${groupId}/streets/1/manual-completion?own_only=true`,
    },
  ]);
});

test('sends an undo that is made while its completion is in flight', async () => {
  client.proxy.setInterceptor(
    'POST /groups',
    runBeforeResponse(() => queueChange('undoOwn', [1])),
  );
  await client.goOnline();

  expect(listGroupRequests().map(({ method }) => method)).toEqual([
    'POST',
    'DELETE',
  ]);
});

test.each([
  [500, 'internal', 1],
  [404, 'not_found', 0],
])(
  'after status %d %s, %d changes stay queued',
  async (status, code, expectedCount) => {
    client.proxy.setInterceptor('POST /groups', respondWithError(status, code));
    await client.goOnline();

    expect(client.unsentChanges.getState().count).toBe(expectedCount);
  },
);

test("does not send one account's completion as another's", async () => {
  await client.session.signOut();
  await client.goOnline();
  await registerAccount(client, OTHER_CREDENTIALS);

  expect(listGroupRequests()).toEqual([]);
});
