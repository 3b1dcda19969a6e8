import { millisecondsInDay } from 'date-fns/constants';
import { createFakeServices } from '../../dev/standIns';
import { IRELAND_BOUNDS } from '../../src/config/irelandBounds';
import { createRoutesQuery, TOWNS_QUERY } from '../../src/community/queries';
import {
  createSignedInCommunity,
  createTestCommunity,
} from '../support/testCommunity';

const { queryKey } = createRoutesQuery(IRELAND_BOUNDS);
const SNAPSHOT = {
  data: { route_count: 3 },
  fetchedAtMs: createFakeServices().clock.getTimeMs(),
};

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

test.each([
  { name: 'routes', key: queryKey, ageDays: 6.9, isKept: true },
  { name: 'routes', key: queryKey, ageDays: 7.1, isKept: false },
  { name: 'towns', key: TOWNS_QUERY.queryKey, ageDays: 30, isKept: true },
])(
  'keeps $name that are $ageDays days old in storage: $isKept',
  async ({ key, ageDays, isKept }) => {
    const community = await createSignedInCommunity();
    community.queryClient.setQueryData(key, {
      data: 'old copy',
      fetchedAtMs: SNAPSHOT.fetchedAtMs - ageDays * millisecondsInDay,
    });

    const { storage } = (await restartApp(community)).services;
    await waitForThrottledWrite();

    const [storageKey] = await storage.getAllKeys();
    expect((await storage.getItem(storageKey))!.includes('old copy')).toBe(
      isKept,
    );
  },
);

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
