import { isConnected, type ActiveAccount } from '../account/activeAccount';
import { canShareWalks } from '../account/canShareWalks';
import type { Clock } from '../services/clock';
import { createStore, type ReadableStore } from '../utils/store';
import { readOrDownloadTrack } from './downloadChanges';
import { createSavedWalks } from './savedWalks';
import type { SyncQueue, WalkHistory, WalkHistoryState } from './types';
import { applyEdit, createWalkRecord } from './walkRecord';
import type { WalkRepository } from './walkRepository';

interface WalkHistoryDependencies {
  activeAccount: ReadableStore<ActiveAccount | null>;
  guestWalks: WalkRepository;
  syncQueue: SyncQueue;
  clock: Clock;
}

export function createWalkHistory({
  activeAccount,
  guestWalks,
  syncQueue,
  clock,
}: WalkHistoryDependencies): WalkHistory {
  const store = createStore(computeState());

  function getRepository(): WalkRepository {
    return activeAccount.getState()?.walks ?? guestWalks;
  }

  function computeState(): WalkHistoryState {
    const repository = getRepository();
    const { records, isLoading, unreadableIds, feedPosition } =
      repository.getState();
    const isGuest = repository === guestWalks;
    return {
      walks: createSavedWalks(records, { isGuest }),
      isLoading,
      isDownloadPending: !isGuest && !isLoading && feedPosition === null,
      unreadableCount: unreadableIds.length,
    };
  }

  function publishState(): void {
    store.setState(computeState());
  }

  guestWalks.subscribe(publishState);
  activeAccount.subscribe(() => {
    getRepository().subscribe(publishState);
    publishState();
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async addWalk(walk, options) {
      const repository = getRepository();
      const profile = activeAccount.getState()?.profile.getProfile() ?? null;
      const isShared = options.isShared && canShareWalks(profile);
      // A kill just after a save reopens Summary, and the second save's choices apply.
      await repository.updateRecord(walk.localId, record =>
        applyEdit(record, { ...walk, isShared }, clock.getTimeMs()),
      );
      await repository.insertWalk(createWalkRecord(walk, isShared), walk.track);
      void syncQueue.flushSyncQueue();
    },

    async editWalk(localId, edit) {
      await getRepository().updateRecord(localId, record =>
        applyEdit(record, edit, clock.getTimeMs()),
      );
      void syncQueue.flushSyncQueue();
    },

    async deleteWalk(localId) {
      const account = activeAccount.getState();
      if (account) {
        await account.walks.queueDeletion(localId);
        void syncQueue.flushSyncQueue();
      } else {
        await guestWalks.removeWalk(localId);
      }
    },

    async readTrack(localId) {
      const account = activeAccount.getState();
      const segments = isConnected(account)
        ? await readOrDownloadTrack(account, localId)
        : await getRepository().readTrack(localId);
      if (!segments) {
        throw new Error(`the track of walk ${localId} is absent or corrupt`);
      }
      return segments;
    },

    async countGuestWalks() {
      await guestWalks.loadAllWalks();
      return guestWalks.getState().records.length;
    },

    async importGuestWalks() {
      const account = activeAccount.getState();
      if (!account) {
        throw new Error('importGuestWalks requires an active account');
      }
      await guestWalks.loadAllWalks();
      for (const record of guestWalks.getState().records) {
        const walk = { ...record.walk, isShared: false };
        const segments = await guestWalks.readTrack(walk.localId);
        if (segments && getRepository() === account.walks) {
          // The copy is stored first, so a kill between the writes loses nothing.
          await account.walks.insertWalk({ ...record, walk }, segments);
          await guestWalks.removeWalk(walk.localId);
        }
      }
      void syncQueue.flushSyncQueue();
    },
  };
}
