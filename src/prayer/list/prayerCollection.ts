import type {
  Collection,
  MovableCollectionType,
  Owner,
} from '../../offline/collection';
import { createPersistedStore } from '../../offline/persistedStore';
import { RECORD_BATCH_SIZE } from '../../offline/RecordStore';
import type { KeyValueStorage } from '../../services/storage';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import type { ReadableStore } from '../../utils/store';
import { requeuePrayer } from './prayerRecord';
import { PrayerRepository } from './PrayerRepository';
import {
  downloadPrayerPage,
  listPrayerUploads,
  prayerFeedSchema,
} from './prayerSync';

interface PrayerCollection extends Collection {
  repository: PrayerRepository;
  feed: ReadableStore<{ cursor: string | null }>;
}

export interface PrayerCollectionType extends MovableCollectionType {
  getCollection(owner: Owner): PrayerCollection;
}

function createPrayerCollection(
  storage: KeyValueStorage,
  owner: Owner,
): PrayerCollection {
  const repository = new PrayerRepository(storage, owner);
  const feed = createPersistedStore({
    storage,
    key: `${owner.keyPrefix}prayerFeed`,
    schema: prayerFeedSchema,
    initialState: prayerFeedSchema.parse({}),
  });

  return {
    repository,
    feed,
    subscribe: repository.state.subscribe,
    listPendingChanges: () => listPrayerUploads(repository),
    downloadChanges: api => downloadPrayerPage(api, repository, feed),
    loadAllItems: () => repository.loadPrayers(),
    // Finding the prayers lists every stored key, so they are read on first use.
    loadFirstItems: feed.loadState,
    async requeueItems() {
      for (const ids of splitIntoBatches(
        repository.listIds(),
        RECORD_BATCH_SIZE,
      )) {
        await repository.updatePrayers(() =>
          ids.map(id => ({
            id,
            getNextValue: stored => stored && requeuePrayer(stored),
          })),
        );
      }
      await feed.updateState({ cursor: null });
    },
  };
}

async function movePrayers(
  source: PrayerRepository,
  target: PrayerRepository,
): Promise<void> {
  await source.loadPrayers();
  const allIds = source.listPrayers().map(prayer => prayer.id);
  for (const ids of splitIntoBatches(allIds, RECORD_BATCH_SIZE)) {
    await target.updatePrayers(() =>
      ids.map(id => ({
        id,
        getNextValue(stored) {
          const record = source.findPrayer(id);
          return stored ?? (record && requeuePrayer(record));
        },
      })),
    );
    await source.removePrayers(ids);
  }
}

export function createPrayerCollectionType(
  storage: KeyValueStorage,
): PrayerCollectionType {
  const getCollection = memoizeByIdentity((owner: Owner) =>
    createPrayerCollection(storage, owner),
  );
  return {
    itemKind: 'prayer',
    getCollection,
    async countItems(owner) {
      const { repository } = getCollection(owner);
      await repository.loadPrayers();
      return repository.listPrayers().length;
    },
    moveItems: (source, target) =>
      movePrayers(
        getCollection(source).repository,
        getCollection(target).repository,
      ),
  };
}
