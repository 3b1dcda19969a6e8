import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { LiveTopic } from '../api/generated';
import type { LiveConnection } from './liveConnection';
import {
  BLOCKED_WALKERS_QUERY,
  LEADERBOARD_QUERY_KEY,
  ROUTES_QUERY_KEY,
  TOWNS_QUERY,
} from './queries';

export const MIN_REFRESH_INTERVAL_MS = 5000;

const QUERY_KEYS_BY_TOPIC: Record<LiveTopic, QueryKey[]> = {
  map: [ROUTES_QUERY_KEY],
  leaderboard: [LEADERBOARD_QUERY_KEY, BLOCKED_WALKERS_QUERY.queryKey],
  towns: [TOWNS_QUERY.queryKey],
};

/**
 * Returns a function that refetches the open screen's queries among `queryKeys`, and marks the
 * others as stale. The interval starts when a refresh ends, so that a slow request can complete.
 */
function createThrottledRefresh(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
): () => void {
  let isThrottled = false;
  let isRefreshPending = false;

  async function runPendingRefresh(): Promise<void> {
    if (isThrottled || !isRefreshPending) {
      return;
    }
    isThrottled = true;
    isRefreshPending = false;
    await Promise.all(
      queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })),
    );
    setTimeout(() => {
      isThrottled = false;
      void runPendingRefresh();
    }, MIN_REFRESH_INTERVAL_MS);
  }

  return () => {
    isRefreshPending = true;
    void runPendingRefresh();
  };
}

export function connectLiveRefresh(
  connection: LiveConnection,
  queryClient: QueryClient,
): void {
  for (const [topic, queryKeys] of Object.entries(QUERY_KEYS_BY_TOPIC)) {
    const requestRefresh = createThrottledRefresh(queryClient, queryKeys);
    connection.addListener(event => {
      const hasChanged =
        event.type === 'refresh' &&
        (event.topics?.some(name => name === topic) ?? true);
      // Changes that were made while disconnected are not announced.
      if (hasChanged || event.type === 'connected') {
        requestRefresh();
      }
    });
  }
}
