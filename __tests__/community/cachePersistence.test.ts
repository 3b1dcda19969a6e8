import { IRELAND_BOUNDS } from '../../src/config/irelandBounds';
import { createRoutesQuery } from '../../src/community/queries';
import {
  createSignedInCommunity,
  createTestCommunity,
} from '../support/testCommunity';

const { queryKey } = createRoutesQuery(IRELAND_BOUNDS);
const SNAPSHOT = { data: { route_count: 3 }, fetchedAtMs: 1000 };

jest.useFakeTimers();

function waitForThrottledWrite() {
  return jest.advanceTimersByTimeAsync(3000);
}

async function createCommunityWithSnapshot() {
  const community = await createSignedInCommunity();
  community.queryClient.setQueryData(queryKey, SNAPSHOT);
  await waitForThrottledWrite();
  return community;
}

async function restartApp({
  services: { storage },
}: ReturnType<typeof createTestCommunity>) {
  await waitForThrottledWrite();
  return createSignedInCommunity({ storage });
}

test('restores community data after a restart', async () => {
  const { queryClient } = await restartApp(await createCommunityWithSnapshot());

  expect(queryClient.getQueryData(queryKey)).toEqual(SNAPSHOT);
});

test('restores a copy that is a month old', async () => {
  const community = await createCommunityWithSnapshot();
  jest.setSystemTime(Date.now() + 30 * 24 * 3_600_000);

  const { queryClient } = await restartApp(community);

  expect(queryClient.getQueryData(queryKey)).toEqual(SNAPSHOT);
});

test('keeps the stored copy when a refetch fails', async () => {
  const community = await createCommunityWithSnapshot();
  await community.queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new Error('offline')),
  });

  const { queryClient } = await restartApp(community);

  expect(queryClient.getQueryData(queryKey)).toEqual(SNAPSHOT);
});

test('does not store queries outside the community', async () => {
  const community = await createCommunityWithSnapshot();
  await community.queryClient.prefetchQuery({
    queryKey: ['dataExport'],
    queryFn: () => 'signed download URL',
    gcTime: Infinity,
  });

  const { queryClient } = await restartApp(community);

  expect(queryClient.getQueryData(['dataExport'])).toBeUndefined();
});

test('clears the cache when another account signs in', async () => {
  const { queryClient, signIn } = await createCommunityWithSnapshot();

  await signIn('second');

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('discards a restore that completes after the account changed', async () => {
  const { storage } = (await createCommunityWithSnapshot()).services;
  const { queryClient, signIn } = createTestCommunity({ storage });

  await Promise.all([signIn('first'), signIn('second')]);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('leaves nothing in storage when the session ends during a throttled write', async () => {
  const { queryClient, services, signOut } =
    await createCommunityWithSnapshot();
  queryClient.setQueryData(queryKey, { ...SNAPSHOT, fetchedAtMs: 2000 });
  queryClient.setQueryData(queryKey, { ...SNAPSHOT, fetchedAtMs: 3000 });

  await signOut();
  await waitForThrottledWrite();

  expect(await services.storage.getAllKeys()).toEqual([]);
});
