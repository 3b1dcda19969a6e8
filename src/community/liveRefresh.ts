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

/** The interval starts when `runRefresh` ends, so that a slow request can complete. */
export function createThrottledRefresh(
  runRefresh: () => Promise<unknown>,
): () => void {
  let isThrottled = false;
  let isRefreshPending = false;

  async function runPendingRefresh(): Promise<void> {
    if (isThrottled || !isRefreshPending) {
      return;
    }
    isThrottled = true;
    isRefreshPending = false;
    await runRefresh();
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
    const invalidateCopies = (
      refetchType: 'active' | 'none',
    ): Promise<unknown> =>
      Promise.all(
        queryKeys.map(queryKey =>
          queryClient.invalidateQueries({ queryKey, refetchType }),
        ),
      );
    const requestRefresh = createThrottledRefresh(() =>
      invalidateCopies('active'),
    );
    connection.addListener(event => {
      const hasChanged =
        event.type === 'refresh' &&
        (event.topics?.some(name => name === topic) ?? true);
      // Changes that were made while disconnected are not announced.
      if (hasChanged || event.type === 'connected') {
        // The refresh may wait for a slow request, but the copies are outdated now.
        void invalidateCopies('none');
        requestRefresh();
      }
    });
  }
}
