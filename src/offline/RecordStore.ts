import pLimit from 'p-limit';
import type { KeyValueStorage } from '../services/storage';
import { splitIntoBatches } from '../utils/splitIntoBatches';
import { findKeysByPrefix } from './prefixedKeys';

/** Parsing and serialising block the JavaScript thread, so many records go in batches. */
export const RECORD_BATCH_SIZE = 100;

export interface RecordChange<Value> {
  id: string;
  previous: Value | undefined;
  next: Value | undefined;
}

export interface RecordWrite<Value> {
  records: [id: string, value: Value][];
  /** Other storage entries, written in the same transaction unless `records` is empty. */
  entries?: Record<string, string>;
}

interface RecordStoreOptions<Value> {
  storage: KeyValueStorage;
  keyPrefix: string;
  /** Converts the JSON of any format version, or a corrupt value, to the current format. */
  parseRecord(json: string): Value;
  onChange(changes: RecordChange<Value>[]): void;
}

/**
 * Records that are stored under one key each, with a copy in memory. Writes run one
 * at a time, after all records are read, and change the copy only once they are stored.
 */
export class RecordStore<Value> {
  isLoaded = false;
  private readonly options: RecordStoreOptions<Value>;
  private readonly records = new Map<string, Value>();
  private readonly enqueueTask = pLimit(1);

  constructor(options: RecordStoreOptions<Value>) {
    this.options = options;
  }

  findRecord(id: string): Value | undefined {
    return this.records.get(id);
  }

  listIds(): string[] {
    return [...this.records.keys()];
  }

  loadRecords(ids: string[]): Promise<void> {
    return this.enqueueTask(async () =>
      this.applyChanges(await this.readRecords(ids)),
    );
  }

  /** Resolves when all records are read and all earlier writes have ended. */
  loadAllRecords(): Promise<void> {
    return this.enqueueAfterLoad(async () => {});
  }

  /** No other write runs between `createWrite` and the storing of its result. */
  writeRecords(
    createWrite: () => RecordWrite<Value> | Promise<RecordWrite<Value>>,
  ): Promise<void> {
    return this.enqueueAfterLoad(async () => {
      const { records, entries } = await createWrite();
      const allEntries = { ...entries };
      for (const [id, value] of records) {
        allEntries[this.getKey(id)] = JSON.stringify(value);
      }
      if (records.length > 0) {
        await this.options.storage.setMany(allEntries);
        this.applyChanges(records);
      }
    });
  }

  removeRecords(ids: string[], otherKeys: string[] = []): Promise<void> {
    return this.enqueueAfterLoad(async () => {
      await this.options.storage.removeMany([
        ...ids.map(id => this.getKey(id)),
        ...otherKeys,
      ]);
      this.applyChanges(ids.map(id => [id, undefined]));
    });
  }

  private enqueueAfterLoad(runTask: () => Promise<void>): Promise<void> {
    return this.enqueueTask(async () => {
      if (!this.isLoaded) {
        const { storage, keyPrefix } = this.options;
        const keys = await findKeysByPrefix(storage, keyPrefix);
        const records = await this.readRecords(
          keys.map(key => key.slice(keyPrefix.length)),
        );
        this.isLoaded = true;
        this.applyChanges(records);
      }
      await runTask();
    });
  }

  /** Skips the `ids` that are in memory or have no stored value. */
  private async readRecords(ids: string[]): Promise<[string, Value][]> {
    const records: [string, Value][] = [];
    const unreadIds = ids.filter(id => !this.records.has(id));
    for (const batchIds of splitIntoBatches(unreadIds, RECORD_BATCH_SIZE)) {
      const values = await this.options.storage.getMany(
        batchIds.map(id => this.getKey(id)),
      );
      for (const id of batchIds) {
        const json = values[this.getKey(id)];
        if (json !== null) {
          records.push([id, this.options.parseRecord(json)]);
        }
      }
    }
    return records;
  }

  private applyChanges(records: [string, Value | undefined][]): void {
    const changes = records.map(([id, next]) => ({
      id,
      previous: this.records.get(id),
      next,
    }));
    for (const { id, next } of changes) {
      if (next === undefined) {
        this.records.delete(id);
      } else {
        this.records.set(id, next);
      }
    }
    this.options.onChange(changes);
  }

  private getKey(id: string): string {
    return this.options.keyPrefix + id;
  }
}
