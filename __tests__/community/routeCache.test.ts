import type { QueryClient } from '@tanstack/react-query';
import { createFakeServices } from '../../dev/standIns';
import { createQueryClient } from '../../src/community/createQueryClient';
import { createRoutesQuery } from '../../src/community/queries';
import {
  findCachedRoutes,
  MAX_CACHED_VIEWPORTS,
} from '../../src/community/routeCache';

jest.useFakeTimers();

function buildBounds(west: number) {
  return { west, south: 53, east: west + 0.5, north: 54 };
}

async function cacheViewports(westLongitudes: number[]) {
  const queryClient = createQueryClient(createFakeServices());
  for (const bounds of westLongitudes.map(buildBounds)) {
    jest.advanceTimersByTime(1000);
    await queryClient.prefetchQuery({
      queryKey: createRoutesQuery(bounds).queryKey,
      queryFn: () => ({ data: { bounds }, fetchedAtMs: Date.now() }),
    });
  }
  return queryClient;
}

function findCachedWest(queryClient: QueryClient, west: number) {
  return findCachedRoutes(queryClient, {
    nowMs: Date.now(),
    bounds: buildBounds(west),
    acceptsInvalidated: false,
  })?.data.bounds.west;
}

test('limits the number of cached viewports', async () => {
  const queryClient = await cacheViewports([1, 2, 3, 4, 5, 6, 7, 8]);

  expect(queryClient.getQueryCache().getAll()).toHaveLength(
    MAX_CACHED_VIEWPORTS,
  );
});

test('keeps an early viewport that was fetched again', async () => {
  const queryClient = await cacheViewports([1, 2, 3, 4, 1, 5]);

  expect(findCachedWest(queryClient, 1)).toBe(1);
});

test('prefers a viewport that intersects the requested bounds', async () => {
  const queryClient = await cacheViewports([1, 2, 3]);

  expect(findCachedWest(queryClient, 2.2)).toBe(2);
});

test('returns no copy of another place', async () => {
  const queryClient = await cacheViewports([1, 2, 3]);

  expect(findCachedWest(queryClient, 40)).toBeUndefined();
});

test('returns no copy that a live update has invalidated', async () => {
  const queryClient = await cacheViewports([1]);

  await queryClient.invalidateQueries();

  expect(findCachedWest(queryClient, 1)).toBeUndefined();
});
