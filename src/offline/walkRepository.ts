import pLimit from 'p-limit';
import type { Walk } from '../api/generated';
import { deserializeSegment } from '../api/walkConversion';
import type { KeyValueStorage } from '../services/storage';
import type { TrackSegment } from '../types/walk';
import { createStore, type ReadableStore } from '../utils/store';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { mergeServerWalk } from './walkMerge';
import type { WalkRecord } from './walkRecord';
import {
  WalkStorage,
  type FeedPosition,
  type StoredWalks,
  type WalkWrite,
} from './WalkStorage';

/** How many records are read before the first screen shows. */
const NEWEST_WALK_COUNT = 20;

/** `records` is sorted newest first. */
interface WalkRepositoryState extends StoredWalks {
  feedPosition: FeedPosition | null;
  isLoading: boolean;
}

/**
 * The walks of one account or of the guest. Writes run one at a time, after
 * all records are read, and change the state only once they are stored.
 */
export interface WalkRepository extends ReadableStore<WalkRepositoryState> {
  /** Resolves when the newest records are read. The rest follow in the background. */
  loadNewestWalks(): Promise<void>;
  /** Resolves when all records are read and all earlier writes have ended. */
  loadAllWalks(): Promise<void>;
  findRecord(localId: string): WalkRecord | undefined;
  /** Returns null when the track is absent or corrupt. */
  readTrack(localId: string): Promise<TrackSegment[] | null>;
  /** Does nothing when the walk exists or its deletion is queued. */
  insertWalk(record: WalkRecord, segments: TrackSegment[]): Promise<void>;
  /** Does nothing when the walk does not exist. */
  updateRecord(
    localId: string,
    getNextRecord: (record: WalkRecord) => WalkRecord,
  ): Promise<void>;
  replaceTrack(localId: string, segments: TrackSegment[]): Promise<void>;
  saveServerWalks(walks: Walk[], feedPosition?: FeedPosition): Promise<void>;
  queueDeletion(localId: string): Promise<void>;
  removeWalk(localId: string): Promise<void>;
}

function sortNewestFirst(records: WalkRecord[]): WalkRecord[] {
  return records.sort(
    ({ walk: first }, { walk: second }) =>
      second.startedAtMs - first.startedAtMs ||
      (first.localId < second.localId ? 1 : -1),
  );
}

function listIds(walks: StoredWalks): string[] {
  return walks.records
    .map(record => record.walk.localId)
    .concat(walks.deletedIds, walks.unreadableIds);
}

function omitWalks(walks: StoredWalks, localIds: string[]): StoredWalks {
  const omittedIds = new Set(localIds);
  return {
    records: walks.records.filter(({ walk }) => !omittedIds.has(walk.localId)),
    deletedIds: walks.deletedIds.filter(id => !omittedIds.has(id)),
    unreadableIds: walks.unreadableIds.filter(id => !omittedIds.has(id)),
  };
}

export function createWalkRepository(
  keyValueStorage: KeyValueStorage,
  keyPrefix: string,
): WalkRepository {
  const storage = new WalkStorage(keyValueStorage, keyPrefix);
  const enqueueTask = pLimit(1);
  const { getState, setState, subscribe } = createStore<WalkRepositoryState>({
    records: [],
    deletedIds: [],
    unreadableIds: [],
    feedPosition: null,
    isLoading: true,
  });

  function updateState(changes: Partial<WalkRepositoryState>): void {
    setState({ ...getState(), ...changes });
  }

  function findRecord(localId: string): WalkRecord | undefined {
    return getState().records.find(({ walk }) => walk.localId === localId);
  }

  async function readRemainingWalks(): Promise<void> {
    const { records } = getState();
    if (records.length === NEWEST_WALK_COUNT) {
      // The history may be long, so the first screen renders before it is read.
      await yieldToEventLoop();
    }
    const loadedIds = new Set(records.map(({ walk }) => walk.localId));
    const allIds = await storage.readAllIds();
    const walks = await storage.readWalks(
      allIds.filter(localId => !loadedIds.has(localId)),
    );
    setState({
      ...walks,
      records: sortNewestFirst([...records, ...walks.records]),
      feedPosition: await storage.readFeedPosition(),
      isLoading: false,
    });
  }

  function enqueueAfterLoad(runTask?: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      if (getState().isLoading) {
        await readRemainingWalks();
      }
      await runTask?.();
    });
  }

  async function commitWrites(
    writes: WalkWrite[],
    feedPosition?: FeedPosition,
  ): Promise<void> {
    const writtenRecords = writes.map(({ record }) => record);
    const otherWalks = omitWalks(
      getState(),
      writtenRecords.map(({ walk }) => walk.localId),
    );
    const records = sortNewestFirst([...writtenRecords, ...otherWalks.records]);
    const newestIds = records
      .slice(0, NEWEST_WALK_COUNT)
      .map(({ walk }) => walk.localId);
    await storage.writeWalks(writes, newestIds, feedPosition);
    updateState({
      ...otherWalks,
      records,
      feedPosition: feedPosition ?? getState().feedPosition,
    });
  }

  return {
    getState,
    subscribe,
    findRecord,
    readTrack: localId => storage.readTrack(localId),
    loadAllWalks: () => enqueueAfterLoad(),

    async loadNewestWalks() {
      await enqueueTask(async () => {
        if (getState().isLoading) {
          updateState(await storage.readWalks(await storage.readNewestIds()));
        }
      });
      // After a failed read, the next write or sync reads again and reports the error.
      enqueueAfterLoad().catch(() => {});
    },

    insertWalk: (record, segments) =>
      enqueueAfterLoad(async () => {
        const { localId } = record.walk;
        if (!findRecord(localId) && !getState().deletedIds.includes(localId)) {
          await commitWrites([{ record, segments }]);
        }
      }),

    updateRecord: (localId, getNextRecord) =>
      enqueueAfterLoad(async () => {
        const previousRecord = findRecord(localId);
        const record = previousRecord && getNextRecord(previousRecord);
        if (record && record !== previousRecord) {
          await commitWrites([{ record }]);
        }
      }),

    replaceTrack: (localId, segments) =>
      enqueueAfterLoad(async () => {
        const record = findRecord(localId);
        if (record) {
          await commitWrites([{ record, segments }]);
        }
      }),

    saveServerWalks: (walks, feedPosition) =>
      enqueueAfterLoad(() => {
        const writes = walks
          .filter(walk => !getState().deletedIds.includes(walk.local_id))
          .map(walk => ({
            record: mergeServerWalk(findRecord(walk.local_id), walk),
            segments: walk.segments.map(deserializeSegment),
          }));
        return commitWrites(writes, feedPosition);
      }),

    queueDeletion: localId =>
      enqueueAfterLoad(async () => {
        if (findRecord(localId)) {
          await storage.writeTombstone(localId);
          const walks = omitWalks(getState(), [localId]);
          updateState({ ...walks, deletedIds: [...walks.deletedIds, localId] });
        }
      }),

    removeWalk: localId =>
      enqueueAfterLoad(async () => {
        if (listIds(getState()).includes(localId)) {
          await storage.removeWalk(localId);
          updateState(omitWalks(getState(), [localId]));
        }
      }),
  };
}
