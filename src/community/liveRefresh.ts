import type { QueryClient } from '@tanstack/react-query';
import type { LiveConnection } from './liveConnection';
import { COMMUNITY_QUERY_KEY } from './queries';

export const MIN_REFRESH_INTERVAL_MS = 5000;

/**
 * Refetches the queries of the open screen, and marks the others as stale. The
 * interval starts when a refresh ends, so that a slow request can complete.
 */
export function connectLiveRefresh(
  connection: LiveConnection,
  queryClient: QueryClient,
): void {
  let isThrottled = false;
  let isRefreshPending = false;

  async function runPendingRefresh(): Promise<void> {
    if (isThrottled || !isRefreshPending) {
      return;
    }
    isThrottled = true;
    isRefreshPending = false;
    await queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
    setTimeout(() => {
      isThrottled = false;
      void runPendingRefresh();
    }, MIN_REFRESH_INTERVAL_MS);
  }

  connection.addListener(({ type }) => {
    // Changes that were made while disconnected are not announced.
    if (type === 'refresh' || type === 'connected') {
      isRefreshPending = true;
      void runPendingRefresh();
    }
  });
}
