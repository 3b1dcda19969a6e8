import { canShareWalks } from '../account/canShareWalks';
import type { AccountServices } from '../account/createAccountServices';
import { calculateWalkRange, cropTrack } from '../domain/adjustment';
import type { Owner } from '../offline/collection';
import { createOwnerStore } from '../offline/createOwnerStore';
import type { Clock } from '../services/clock';
import type { TrackSegment } from '../types/walk';
import { applyGroupIds } from './groupSync';
import type { WalkHistory, WalkHistoryState } from './types';
import type { WalkCollectionType } from './walkCollection';
import { readOrDownloadTrack } from './walkDownloads';
import { getWalkRange } from './walkFields';
import {
  applyEdit,
  applyRange,
  createQueuedTombstone,
  createWalkRecord,
  setUploadError,
} from './walkRecord';
import type { WalkRepository } from './WalkRepository';

export function createWalkHistory(
  { api, session, syncQueue, activeOwner, guest }: AccountServices,
  { getCollection }: WalkCollectionType,
  clock: Clock,
): WalkHistory {
  const store = createOwnerStore(
    activeOwner,
    owner => [getCollection(owner), getCollection(owner).feedPosition],
    computeState,
  );

  function getRepository(): WalkRepository {
    return getCollection(activeOwner.getState()).repository;
  }

  function computeState(owner: Owner): WalkHistoryState {
    const { repository, feedPosition } = getCollection(owner);
    const { hasHistory, remainingCount } = feedPosition.getState();
    return {
      ...repository.state.getState(),
      isDownloadPending: !owner.isGuest && !hasHistory,
      remainingDownloadCount: hasHistory ? 0 : remainingCount,
    };
  }

  async function readTrack(localId: string): Promise<TrackSegment[]> {
    const track =
      session.getState().status === 'signedIn'
        ? await readOrDownloadTrack(api, getRepository(), localId)
        : await getRepository().readTrack(localId);
    if (!track) {
      throw new Error(`the track of walk ${localId} is absent or corrupt`);
    }
    return track;
  }

  return {
    ...store,

    async addWalk(walk, options) {
      const owner = options.belongsToGuest ? guest : activeOwner.getState();
      const { groupIds } = options;
      const isShared =
        options.isShared &&
        !owner.isGuest &&
        canShareWalks(session.getState().profile);
      await getCollection(owner).repository.updateWalks([
        {
          localId: walk.localId,
          track: walk.track,
          getNextValue(stored) {
            if (stored?.kind === 'walk') {
              // A kill just after a save reopens Summary, and the second save's choices apply.
              const nowMs = clock.getTimeMs();
              const record = applyEdit(
                stored,
                { ...walk, isShared, groupIds },
                nowMs,
              );
              return applyRange(record, getWalkRange(walk), nowMs);
            }
            return stored?.kind === 'tombstone'
              ? stored
              : applyGroupIds(createWalkRecord(walk, isShared), groupIds);
          },
        },
      ]);
      void syncQueue.flushSyncQueue();
    },

    async editWalk(localId, edit) {
      await getRepository().updateRecord(localId, record =>
        applyEdit(record, edit, clock.getTimeMs()),
      );
      void syncQueue.flushSyncQueue();
    },

    async adjustWalk(localId, adjustment) {
      const track = await readTrack(localId);
      await getRepository().updateRecord(localId, record =>
        applyRange(
          record,
          calculateWalkRange(record.walk, track, adjustment),
          clock.getTimeMs(),
        ),
      );
      void syncQueue.flushSyncQueue();
    },

    async deleteWalk(localId) {
      if (activeOwner.getState().isGuest) {
        await getRepository().removeWalks([localId]);
      } else {
        await getRepository().updateRecord(localId, createQueuedTombstone);
        void syncQueue.flushSyncQueue();
      }
    },

    async retryWalk(localId) {
      await getRepository().updateRecord(localId, record =>
        setUploadError(record, null),
      );
      await syncQueue.flushSyncQueue();
    },

    readTrack,

    async readAdjustedTrack(localId) {
      const track = await readTrack(localId);
      const stored = getRepository().findWalk(localId);
      return cropTrack(
        track,
        stored?.kind === 'walk' ? stored.walk.adjustment : null,
      );
    },

    readGuestWalks: () => getCollection(guest).readAllWalks(),
  };
}
