import type {
  Collection,
  MovableCollectionType,
  Owner,
} from '../offline/collection';
import { RECORD_BATCH_SIZE } from '../offline/RecordStore';
import type { KeyValueStorage } from '../services/storage';
import type { SavedWalk } from '../types/walk';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { splitIntoBatches } from '../utils/splitIntoBatches';
import {
  createFeedPositionStore,
  type FeedPositionStore,
} from './feedPosition';
import { downloadWalkPage } from './walkDownloads';
import { copyForOtherOwner, requeueWalk } from './walkRecord';
import { WalkRepository, type WalkUpdate } from './WalkRepository';
import { listWalkUploads } from './walkUploads';

export interface WalkCollection extends Collection {
  repository: WalkRepository;
  feedPosition: FeedPositionStore;
  readAllWalks(): Promise<readonly SavedWalk[]>;
}

export interface WalkCollectionType extends MovableCollectionType {
  getCollection(owner: Owner): WalkCollection;
}

function createWalkCollection(
  storage: KeyValueStorage,
  owner: Owner,
): WalkCollection {
  const repository = new WalkRepository(storage, owner);
  const feedPosition = createFeedPositionStore(storage, owner);

  return {
    repository,
    feedPosition,
    subscribe: repository.state.subscribe,
    listPendingChanges: () => listWalkUploads(repository),
    downloadChanges: api => downloadWalkPage(api, repository, feedPosition),
    loadAllItems: () => repository.loadAllWalks(),
    async readAllWalks() {
      await repository.loadAllWalks();
      return repository.state.getState().walks;
    },
    async loadFirstItems() {
      await feedPosition.loadState();
      await repository.loadNewestWalks();
    },
    async requeueItems() {
      for (const localIds of splitIntoBatches(
        repository.listIds(),
        RECORD_BATCH_SIZE,
      )) {
        await repository.updateWalks(
          localIds.map(localId => ({
            localId,
            getNextValue: stored => stored && requeueWalk(stored),
          })),
        );
      }
      await feedPosition.updateState({ cursor: null });
    },
  };
}

/** A walk whose track is corrupt stays in `source`. */
async function moveWalks(
  source: WalkRepository,
  target: WalkRepository,
): Promise<void> {
  await source.loadAllWalks();
  const oldestFirstIds = source.state
    .getState()
    .walks.map(walk => walk.localId)
    .reverse();
  for (const localIds of splitIntoBatches(oldestFirstIds, RECORD_BATCH_SIZE)) {
    const updates: WalkUpdate[] = [];
    for (const localId of localIds) {
      const track = await source.readTrack(localId);
      const record = source.findWalk(localId);
      if (track && record?.kind === 'walk') {
        updates.push({
          localId,
          track,
          getNextValue: stored => stored ?? copyForOtherOwner(record),
        });
      }
    }
    await target.updateWalks(updates);
    await source.removeWalks(updates.map(update => update.localId));
  }
}

export function createWalkCollectionType(
  storage: KeyValueStorage,
): WalkCollectionType {
  const getCollection = memoizeByIdentity((owner: Owner) =>
    createWalkCollection(storage, owner),
  );
  return {
    itemKind: 'walk',
    getCollection,
    async countItems(owner) {
      return (await getCollection(owner).readAllWalks()).length;
    },
    moveItems: (source, target) =>
      moveWalks(
        getCollection(source).repository,
        getCollection(target).repository,
      ),
  };
}
