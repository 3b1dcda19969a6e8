import {
  dropRequest,
  neverRespond,
  respondWithError,
} from '../support/faultProxy';
import type { SyncClient } from '../support/SyncClient';
import { NOW_MS, setUpSyncFixture } from '../support/syncFixture';
import { DEFAULT_START_MS } from '../support/walkBuilders';

const fixture = setUpSyncFixture();
let client: SyncClient;

beforeEach(async () => {
  // Only the retry timers are faked. HTTP needs the others.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  client = await fixture.startRegisteredClient();
});

afterEach(() => {
  jest.useRealTimers();
});

async function saveWalkWithFault(interceptor = dropRequest) {
  client.proxy.setInterceptor('PUT', interceptor);
  const walk = await client.saveWalk();
  await client.waitForSync();
  return walk;
}

async function countUploadsWithin(durationMs: number) {
  client.proxy.clearRequests();
  jest.advanceTimersByTime(durationMs);
  await client.waitForSync();
  return client.proxy.getRequests('PUT').length;
}

async function exhaustRetries() {
  await saveWalkWithFault();
  for (const retryDelayMs of [30_000, 120_000, 600_000]) {
    await countUploadsWithin(retryDelayMs);
  }
}

test('uploads a saved walk', async () => {
  await client.saveWalk();
  await client.waitForSync();

  expect(client.walks).toMatchObject([{ syncState: 'synced', points: 25 }]);
});

test('refreshes the total points after an upload', async () => {
  await client.saveWalk();
  await client.waitForSync();

  expect(client.session.getState().profile?.total_points).toBe(25);
});

test('sends nothing while offline', async () => {
  await client.goOffline();
  client.proxy.clearRequests();

  await client.saveWalk();
  await client.waitForSync();

  expect(client.proxy.getRequests()).toEqual([]);
  expect(client.walks).toMatchObject([{ syncState: 'queued', points: 25 }]);
});

test('counts uploads, deletions and the profile change as pending', async () => {
  await client.goOffline();
  const { localId } = await client.saveWalk();

  await client.walkHistory.deleteWalk(localId);
  await client.saveWalk();
  await client.session.updateProfile({ trim_ends: false });

  expect(client.unsentChanges.getState().count).toBe(3);
});

describe('retry schedule', () => {
  test('retries after 30 seconds, 2 minutes and 10 minutes', async () => {
    await saveWalkWithFault();

    for (const retryDelayMs of [30_000, 120_000, 600_000]) {
      expect(await countUploadsWithin(retryDelayMs - 1)).toBe(0);
      expect(await countUploadsWithin(1)).toBe(1);
    }
  });

  test('stops after the third retry', async () => {
    await exhaustRetries();

    expect(await countUploadsWithin(24 * 3_600_000)).toBe(0);
  });

  test('restarts the schedule on reconnect', async () => {
    await exhaustRetries();

    await client.goOffline();
    await client.goOnline();

    expect(await countUploadsWithin(30_000)).toBe(1);
  });

  test('retries at the next launch', async () => {
    await exhaustRetries();
    client.proxy.clearInterceptor();

    await client.restartApp();
    await client.waitForSync();

    expect(client.walks[0].syncState).toBe('synced');
  });

  test('retries on foregrounding', async () => {
    await exhaustRetries();
    client.proxy.clearInterceptor();

    client.isForeground.setState(false);
    client.isForeground.setState(true);
    await client.waitForSync();

    expect(client.walks[0].syncState).toBe('synced');
  });
});

test('a reconnect replaces an upload that hangs, without waiting for its timeout', async () => {
  const uploadStart = new Promise<void>(resolve => {
    client.proxy.setInterceptor('PUT', (...parameters) => {
      resolve();
      return neverRespond(...parameters);
    });
  });
  await client.saveWalk();
  await uploadStart;
  client.proxy.clearInterceptor();

  client.isOnline.setState(false);
  await client.goOnline();

  expect(client.walks[0].syncState).toBe('synced');
});

describe('failures', () => {
  test('logs a failed run', async () => {
    await saveWalkWithFault(respondWithError(503, 'unavailable'));

    expect(console.warn).toHaveBeenCalledWith(
      expect.stringContaining('The sync run failed: ApiError (unavailable)'),
    );
  });

  test.each([
    [404, undefined],
    [408, 'invalid_request'],
    [429, 'rate_limited'],
    [500, 'internal'],
    [502, undefined],
    [200, undefined],
  ] as const)(
    'retries after status %d with error code %s',
    async (status, code) => {
      await saveWalkWithFault(respondWithError(status, code));

      expect(client.walks[0].syncState).toBe('queued');
      expect(await countUploadsWithin(30_000)).toBe(1);
    },
  );

  test('keeps a walk that ends in the future queued until the server accepts it', async () => {
    await client.saveWalk({ startedAtMs: NOW_MS });
    await client.waitForSync();
    expect(client.walks[0].syncState).toBe('queued');

    fixture.advanceMinutes(20);
    await client.flushSyncQueue();

    expect(client.walks[0].syncState).toBe('synced');
  });

  test('stores a permanent failure with its reason and does not retry it', async () => {
    await saveWalkWithFault(respondWithError(422, 'walk_too_fast'));

    await client.restartApp();
    await client.waitForSync();

    expect(client.walks).toMatchObject([
      { syncState: 'failed', syncErrorCode: 'walk_too_fast' },
    ]);
    expect(client.proxy.getRequests('PUT')).toHaveLength(1);
    expect(client.unsentChanges.getState().count).toBe(1);
  });

  test('uploads a failed walk on retryWalk', async () => {
    const { localId } = await saveWalkWithFault(respondWithError(413));
    expect(client.walks[0].syncErrorCode).toBe('payload_too_large');
    client.proxy.clearInterceptor();

    await client.walkHistory.retryWalk(localId);

    expect(client.walks).toMatchObject([
      { syncState: 'synced', syncErrorCode: null },
    ]);
  });

  test('uploads later walks when one causes a server error', async () => {
    await client.goOffline();
    const { localId } = await client.saveWalk();
    await client.saveWalk({ startedAtMs: DEFAULT_START_MS + 3_600_000 });
    client.proxy.setInterceptor(
      `PUT /walks/${localId}`,
      respondWithError(500, 'internal'),
    );

    await client.goOnline();

    expect(client.walks.map(walk => walk.syncState)).toEqual([
      'synced',
      'queued',
    ]);
  });
});
