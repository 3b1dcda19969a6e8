import pLimit from 'p-limit';
import { logError } from '../utils/logError';
import { createStore, type ReadableStore } from '../utils/store';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

export interface SyncQueue extends ReadableStore<{ isSyncing: boolean }> {
  /** Resolves when a run that starts after this call has ended. A failure schedules a retry. */
  flushSyncQueue(): Promise<void>;
  /** Aborts the requests of the current run, and resolves when it has ended. */
  cancelRun(): Promise<void>;
}

/** Decides when `syncData` runs. The queued changes are stored with their items. */
export function createSyncQueue(
  isOnline: ReadableStore<boolean>,
  syncData: (signal: AbortSignal) => Promise<void>,
): SyncQueue {
  const store = createStore({ isSyncing: false });
  const enqueueRun = pLimit(1);
  let abortController = new AbortController();
  let currentRun = Promise.resolve();
  let nextRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  async function runSync(signal: AbortSignal): Promise<void> {
    store.setState({ isSyncing: true });
    try {
      await syncData(signal);
    } catch (error) {
      if (!signal.aborted) {
        logError('The sync run failed', error);
        scheduleRetry();
      }
    }
    store.setState({ isSyncing: false });
  }

  function startRun(): Promise<void> {
    nextRun = null;
    clearTimeout(retryTimer);
    if (isOnline.getState()) {
      abortController = new AbortController();
      currentRun = runSync(abortController.signal);
    }
    return currentRun;
  }

  /** Requests that arrive before the next run starts share that run. */
  function requestRun(): Promise<void> {
    nextRun ??= enqueueRun(startRun);
    return nextRun;
  }

  function scheduleRetry(): void {
    if (!nextRun && retryCount < RETRY_DELAYS_MS.length) {
      retryTimer = setTimeout(requestRun, RETRY_DELAYS_MS[retryCount]);
      retryCount += 1;
    }
  }

  function flushSyncQueue(): Promise<void> {
    retryCount = 0;
    return requestRun();
  }

  function cancelRun(): Promise<void> {
    abortController.abort();
    return currentRun;
  }

  // A request on a lost connection would otherwise hang until its timeout.
  isOnline.subscribe(() => {
    void cancelRun();
    void flushSyncQueue();
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    flushSyncQueue,
    cancelRun,
  };
}
