import {
  focusManager,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import type { Services } from '../services';
import type { ReadableStore, Unsubscribe } from '../utils/store';
import { COMMUNITY_QUERY_KEY, TOWNS_QUERY } from './queries';
import { evictOldViewports } from './routeCache';

/** Consecutive screens show the towns, and share one download. */
const TOWNS_STALE_TIME_MS = 60_000;

function observeStore(
  store: ReadableStore<boolean>,
  listener: (value: boolean) => void,
): Unsubscribe {
  listener(store.getState());
  return store.subscribe(() => listener(store.getState()));
}

export function createQueryClient({
  isOnline,
  isForeground,
}: Pick<Services, 'isOnline' | 'isForeground'>): QueryClient {
  onlineManager.setEventListener(listener => observeStore(isOnline, listener));
  focusManager.setEventListener(listener =>
    observeStore(isForeground, listener),
  );

  const queryClient: QueryClient = new QueryClient({
    // A failure is shown at once with Retry. Reconnecting and foregrounding also refetch.
    defaultOptions: { queries: { retry: false, gcTime: 0 } },
    queryCache: new QueryCache({
      onSuccess: () => evictOldViewports(queryClient),
    }),
  });
  // The last copy must outlive its screen, to be shown offline.
  queryClient.setQueryDefaults(COMMUNITY_QUERY_KEY, { gcTime: Infinity });
  queryClient.setQueryDefaults(TOWNS_QUERY.queryKey, {
    staleTime: TOWNS_STALE_TIME_MS,
  });
  return queryClient;
}
