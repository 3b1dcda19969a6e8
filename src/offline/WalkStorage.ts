import { z } from 'zod/v3';
import { storedSegmentSchema } from '../domain/storedSchemas';
import type { KeyValueStorage } from '../services/storage';
import type { TrackSegment } from '../types/walk';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';
import { findKeysByPrefix } from './prefixedKeys';
import { splitIntoBatches } from '../utils/splitIntoBatches';
import { walkRecordSchema, type WalkRecord } from './walkRecord';

/** Android cannot read a stored value above about 2 MB. */
const TRACK_CHUNK_LENGTH = 64 * 1024;
/** Parsing blocks the JavaScript thread, so a long history is read in batches. */
const RECORD_BATCH_SIZE = 200;

const versionedSchema = z.object({ formatVersion: z.literal(1) });
const recordOrTombstoneSchema = z.union([
  walkRecordSchema,
  versionedSchema.extend({ isDeleted: z.literal(true) }),
]);
const trackSchema = versionedSchema.extend({
  segments: z.array(storedSegmentSchema),
});
const indexSchema = versionedSchema.extend({ localIds: z.array(z.string()) });
const feedPositionSchema = versionedSchema.extend({
  cursor: z.string(),
  remainingCount: z.number(),
});

/** How far the server's change feed has been applied. */
export type FeedPosition = Omit<
  z.infer<typeof feedPositionSchema>,
  'formatVersion'
>;

export interface StoredWalks {
  records: WalkRecord[];
  /** Walks whose deletion the server has not confirmed. */
  deletedIds: string[];
  unreadableIds: string[];
}

export interface WalkWrite {
  record: WalkRecord;
  /** Omitted when the stored track stays as it is. */
  segments?: readonly TrackSegment[];
}

function serializeValue(value: object): string {
  return JSON.stringify({ formatVersion: 1, ...value });
}

/** The stored format of one owner's walks. Each write is one transaction. */
export class WalkStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly indexKey: string;
  private readonly feedPositionKey: string;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
    this.indexKey = `${keyPrefix}newestWalks`;
    this.feedPositionKey = `${keyPrefix}feedPosition`;
  }

  async readNewestIds(): Promise<string[]> {
    const json = await this.storage.getItem(this.indexKey);
    return parseJsonOrNull(indexSchema, json)?.localIds ?? [];
  }

  async readAllIds(): Promise<string[]> {
    const prefix = this.getRecordKey('');
    const keys = await findKeysByPrefix(this.storage, prefix);
    return keys.map(key => key.slice(prefix.length));
  }

  async readFeedPosition(): Promise<FeedPosition | null> {
    const json = await this.storage.getItem(this.feedPositionKey);
    return parseJsonOrNull(feedPositionSchema, json);
  }

  /** Skips the `localIds` that have no stored value. */
  async readWalks(localIds: readonly string[]): Promise<StoredWalks> {
    const walks: StoredWalks = {
      records: [],
      deletedIds: [],
      unreadableIds: [],
    };
    for (const batchIds of splitIntoBatches(localIds, RECORD_BATCH_SIZE)) {
      const values = await this.storage.getMany(
        batchIds.map(localId => this.getRecordKey(localId)),
      );
      for (const localId of batchIds) {
        const json = values[this.getRecordKey(localId)];
        const value = parseJsonOrNull(recordOrTombstoneSchema, json);
        if (value && 'walk' in value) {
          walks.records.push(value);
        } else if (value) {
          walks.deletedIds.push(localId);
        } else if (json !== null) {
          walks.unreadableIds.push(localId);
        }
      }
    }
    return walks;
  }

  /** Returns null when the track is absent or corrupt. */
  async readTrack(localId: string): Promise<TrackSegment[] | null> {
    const chunks: string[] = [];
    do {
      const key = this.getTrackKeyPrefix(localId) + chunks.length;
      chunks.push((await this.storage.getItem(key)) ?? '');
    } while (chunks[chunks.length - 1].length === TRACK_CHUNK_LENGTH);
    return parseJsonOrNull(trackSchema, chunks.join(''))?.segments ?? null;
  }

  writeWalks(
    writes: readonly WalkWrite[],
    newestIds: readonly string[],
    feedPosition?: FeedPosition,
  ): Promise<void> {
    const entries = {
      [this.indexKey]: serializeValue({ localIds: newestIds }),
    };
    if (feedPosition) {
      entries[this.feedPositionKey] = serializeValue(feedPosition);
    }
    for (const { record, segments } of writes) {
      const { localId } = record.walk;
      entries[this.getRecordKey(localId)] = JSON.stringify(record);
      if (segments) {
        Object.assign(entries, this.createTrackEntries(localId, segments));
      }
    }
    return this.storage.setMany(entries);
  }

  /** Replaces the record with a tombstone and empties the track. */
  async writeTombstone(localId: string): Promise<void> {
    const trackKeys = await this.findTrackKeys(localId);
    await this.storage.setMany({
      ...Object.fromEntries(trackKeys.map(key => [key, ''])),
      [this.getRecordKey(localId)]: serializeValue({ isDeleted: true }),
    });
  }

  async removeWalk(localId: string): Promise<void> {
    const trackKeys = await this.findTrackKeys(localId);
    await this.storage.removeMany([this.getRecordKey(localId), ...trackKeys]);
  }

  private findTrackKeys(localId: string): Promise<string[]> {
    return findKeysByPrefix(this.storage, this.getTrackKeyPrefix(localId));
  }

  /** The last chunk is shorter than `TRACK_CHUNK_LENGTH`, and may be empty. */
  private createTrackEntries(
    localId: string,
    segments: readonly TrackSegment[],
  ): Record<string, string> {
    const json = serializeValue({ segments });
    const entries: Record<string, string> = {};
    for (let index = 0; index * TRACK_CHUNK_LENGTH <= json.length; index++) {
      entries[this.getTrackKeyPrefix(localId) + index] = json.slice(
        index * TRACK_CHUNK_LENGTH,
        (index + 1) * TRACK_CHUNK_LENGTH,
      );
    }
    return entries;
  }

  private getRecordKey(localId: string): string {
    return `${this.keyPrefix}walk/${localId}`;
  }

  private getTrackKeyPrefix(localId: string): string {
    return `${this.keyPrefix}track/${localId}/`;
  }
}
