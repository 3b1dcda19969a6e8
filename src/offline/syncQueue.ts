import pLimit from 'p-limit';
import { isConnected, type ActiveAccount } from '../account/activeAccount';
import { setStateIfChanged } from '../utils/setStateIfChanged';
import { createStore, type ReadableStore } from '../utils/store';
import { syncAccount } from './syncAccount';
import type { SyncQueue, SyncQueueState } from './types';
import { setUploadError } from './walkRecord';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

interface SyncQueueDependencies {
  activeAccount: ReadableStore<ActiveAccount | null>;
  isOnline: ReadableStore<boolean>;
}

function countPendingChanges({ profile, walks }: ActiveAccount): number {
  const { records, deletedIds } = walks.getState();
  const uploadCount = records.filter(record => record.pendingUpload).length;
  const profileUpdateCount = profile.getState().queuedUpdate ? 1 : 0;
  return uploadCount + deletedIds.length + profileUpdateCount;
}

function getDownloadProgress({
  walks,
}: ActiveAccount): SyncQueueState['downloadProgress'] {
  const { records, feedPosition } = walks.getState();
  if (!feedPosition?.remainingCount) {
    return null;
  }
  const downloadedCount = records.filter(record => record.serverScore).length;
  return {
    downloadedCount,
    totalCount: downloadedCount + feedPosition.remainingCount,
  };
}

/** Decides when to sync. The queued changes are stored with the walks and the profile. */
export function createSyncQueue({
  activeAccount,
  isOnline,
}: SyncQueueDependencies): SyncQueue {
  const store = createStore<SyncQueueState>({
    isSyncing: false,
    pendingCount: 0,
    downloadProgress: null,
  });
  const enqueueRun = pLimit(1);
  let nextRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isSyncing = false;

  function publishState(): void {
    const account = activeAccount.getState();
    setStateIfChanged(store, {
      isSyncing,
      pendingCount: account ? countPendingChanges(account) : 0,
      downloadProgress: account && getDownloadProgress(account),
    });
  }

  async function runSync(): Promise<void> {
    nextRun = null;
    clearTimeout(retryTimer);
    const account = activeAccount.getState();
    if (!isConnected(account) || !isOnline.getState()) {
      return;
    }
    isSyncing = true;
    publishState();
    try {
      await syncAccount(account);
    } catch {
      // A requested run replaces the retry.
      if (!nextRun && account === activeAccount.getState()) {
        scheduleRetry();
      }
    }
    isSyncing = false;
    publishState();
  }

  /** Requests that arrive before the next run starts share that run. */
  function requestRun(): Promise<void> {
    nextRun ??= enqueueRun(runSync);
    return nextRun;
  }

  function scheduleRetry(): void {
    if (retryCount < RETRY_DELAYS_MS.length) {
      retryTimer = setTimeout(requestRun, RETRY_DELAYS_MS[retryCount]);
      retryCount += 1;
    }
  }

  function flushSyncQueue(): Promise<void> {
    retryCount = 0;
    return requestRun();
  }

  activeAccount.subscribe(() => {
    const account = activeAccount.getState();
    account?.walks.subscribe(publishState);
    account?.profile.subscribe(publishState);
    publishState();
    void flushSyncQueue();
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    flushSyncQueue,
    async retryWalk(localId) {
      await activeAccount
        .getState()
        ?.walks.updateRecord(localId, record => setUploadError(record, null));
      await flushSyncQueue();
    },
  };
}
