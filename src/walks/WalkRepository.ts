import { z } from 'zod/v3';
import { cropTrack } from '../domain/adjustment';
import { createOutline } from '../domain/track';
import type { Owner } from '../offline/collection';
import {
  createPersistedStore,
  type PersistedStore,
} from '../offline/persistedStore';
import {
  RecordStore,
  type RecordChange,
  type RecordWrite,
} from '../offline/RecordStore';
import type { KeyValueStorage } from '../services/storage';
import type { SavedWalk, TrackSegment } from '../types/walk';
import { isJsonEqual } from '../utils/isJsonEqual';
import { logError } from '../utils/logError';
import { createStore } from '../utils/store';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import type { StoredWalk, WalkRecord } from './storedWalk';
import { TrackStorage } from './TrackStorage';
import { WalkIndex } from './WalkIndex';
import { parseStoredWalk } from './walkMigration';

/** How many records are read before the first screen shows. */
const NEWEST_WALK_COUNT = 20;

const newestWalksSchema = z.object({
  formatVersion: z.literal(1),
  localIds: z.array(z.string()),
});

export interface WalkRepositoryState {
  /** Newest first. */
  walks: readonly SavedWalk[];
  /** True until all records are read. The newest walks arrive first. */
  isLoading: boolean;
  unreadableCount: number;
}

export interface WalkUpdate {
  localId: string;
  /** Returns `stored` itself to change nothing. */
  getNextValue(stored: StoredWalk | undefined): StoredWalk | undefined;
  /** Stored only when the update adds the walk. */
  track?: readonly TrackSegment[];
}

/** One owner's walks. A walk's record and track are always written in one transaction. */
export class WalkRepository {
  readonly state = createStore<WalkRepositoryState>({
    walks: [],
    isLoading: true,
    unreadableCount: 0,
  });
  private readonly storage: KeyValueStorage;
  private readonly index: WalkIndex;
  private readonly tracks: TrackStorage;
  private readonly records: RecordStore<StoredWalk>;
  private readonly newestWalks: PersistedStore<
    z.infer<typeof newestWalksSchema>
  >;

  constructor(storage: KeyValueStorage, owner: Owner) {
    this.storage = storage;
    this.index = new WalkIndex(owner);
    this.tracks = new TrackStorage(storage, owner);
    this.records = new RecordStore({
      storage,
      keyPrefix: `${owner.keyPrefix}walk/`,
      parseRecord: parseStoredWalk,
      onChange: changes => this.publishChanges(changes),
    });
    this.newestWalks = createPersistedStore({
      storage,
      key: `${owner.keyPrefix}newestWalks`,
      schema: newestWalksSchema,
      initialState: { formatVersion: 1, localIds: [] },
    });
  }

  async loadNewestWalks(): Promise<void> {
    await this.newestWalks.loadState();
    const { localIds } = this.newestWalks.getState();
    await this.records.loadRecords(localIds);
    // A history that may be long is read after the first screen has rendered.
    const delay =
      localIds.length === NEWEST_WALK_COUNT
        ? yieldToEventLoop()
        : Promise.resolve();
    delay
      .then(() => this.loadAllWalks())
      .catch(error => logError('Failed to read the walks', error));
  }

  loadAllWalks(): Promise<void> {
    return this.records.loadAllRecords();
  }

  findWalk(localId: string): StoredWalk | undefined {
    return this.records.findRecord(localId);
  }

  /** Includes tombstones and unreadable walks. */
  listIds(): string[] {
    return this.records.listIds();
  }

  listPendingIds(): string[] {
    return [...this.index.pendingIds];
  }

  listUnreadableIds(): string[] {
    return [...this.index.unreadableIds];
  }

  /** Returns null when the track is absent or corrupt. */
  readTrack(localId: string): Promise<TrackSegment[] | null> {
    return this.tracks.readTrack(localId);
  }

  /** Applies all `updates` in one transaction. A tombstone erases its walk's track. */
  async updateWalks(updates: readonly WalkUpdate[]): Promise<void> {
    const erasedKeys: string[] = [];
    await this.records.writeRecords(async () => {
      const records: RecordWrite<StoredWalk>['records'] = [];
      const entries: Record<string, string> = {};
      for (const { localId, getNextValue, track } of updates) {
        const stored = this.findWalk(localId);
        const next = getNextValue(stored);
        if (!next || next === stored) {
          continue;
        }
        records.push([localId, await this.updateOutline(stored, next)]);
        if (next.kind === 'tombstone') {
          erasedKeys.push(...(await this.tracks.findKeys(localId)));
        } else if (track && stored?.kind !== 'walk') {
          Object.assign(entries, this.tracks.createEntries(localId, track));
        }
      }
      // One transaction cannot both set and remove keys, so they are emptied first.
      return {
        records,
        entries: {
          ...entries,
          ...Object.fromEntries(erasedKeys.map(key => [key, ''])),
        },
      };
    });
    if (erasedKeys.length > 0) {
      await this.storage.removeMany(erasedKeys);
    }
  }

  /** Does nothing when the walk is absent, deleted or unreadable. */
  updateRecord(
    localId: string,
    getNextRecord: (record: WalkRecord) => StoredWalk,
  ): Promise<void> {
    return this.updateWalks([
      {
        localId,
        getNextValue: stored =>
          stored?.kind === 'walk' ? getNextRecord(stored) : stored,
      },
    ]);
  }

  replaceTrack(localId: string, track: readonly TrackSegment[]): Promise<void> {
    return this.records.writeRecords(() => {
      const stored = this.findWalk(localId);
      return {
        records: stored?.kind === 'walk' ? [[localId, stored]] : [],
        entries: this.tracks.createEntries(localId, track),
      };
    });
  }

  /** Leaves no tombstones. */
  async removeWalks(localIds: string[]): Promise<void> {
    const trackKeys = await Promise.all(
      localIds.map(localId => this.tracks.findKeys(localId)),
    );
    await this.records.removeRecords(localIds, trackKeys.flat());
  }

  /** Redraws the outline after an adjustment on this phone or another. */
  private async updateOutline(
    stored: StoredWalk | undefined,
    next: StoredWalk,
  ): Promise<StoredWalk> {
    if (
      stored?.kind !== 'walk' ||
      next.kind !== 'walk' ||
      isJsonEqual(stored.walk.adjustment, next.walk.adjustment)
    ) {
      return next;
    }
    const { walk } = next;
    const track = await this.readTrack(walk.localId);
    const outline = track
      ? createOutline(cropTrack(track, walk.adjustment))
      : walk.outline;
    return { ...next, walk: { ...walk, outline } };
  }

  private publishChanges(changes: RecordChange<StoredWalk>[]): void {
    this.index.applyChanges(changes);
    const { walks, unreadableIds } = this.index;
    const { isLoaded } = this.records;
    this.state.setState({
      walks,
      isLoading: !isLoaded,
      unreadableCount: unreadableIds.size,
    });

    const localIds = walks
      .slice(0, NEWEST_WALK_COUNT)
      .map(walk => walk.localId);
    if (
      isLoaded &&
      !isJsonEqual(localIds, this.newestWalks.getState().localIds)
    ) {
      this.newestWalks
        .updateState({ localIds })
        .catch(error => logError('Failed to store the newest walk ids', error));
    }
  }
}
