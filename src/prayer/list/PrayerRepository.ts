import type { Owner } from '../../offline/collection';
import { RecordStore, type RecordChange } from '../../offline/RecordStore';
import type { KeyValueStorage } from '../../services/storage';
import type { Prayer } from '../../types/prayer';
import { createStore } from '../../utils/store';
import { comparePrayers } from './prayerOrder';
import { parseStoredPrayer, type StoredPrayer } from './prayerRecord';

/** An unchanged list keeps its identity, so a sync does not render it again. */
export interface PrayerRepositoryState {
  /** The unanswered prayers, in the walker's order. */
  prayers: readonly Prayer[];
  answeredPrayers: readonly Prayer[];
  isLoading: boolean;
  /** How many prayers the server refused permanently. */
  failedCount: number;
}

export interface PrayerUpdate {
  id: string;
  /** Returns `stored` itself to change nothing. */
  getNextValue(stored: StoredPrayer | undefined): StoredPrayer | undefined;
}

function getPrayer(stored?: StoredPrayer | null): Prayer | undefined {
  return stored?.kind === 'prayer' ? stored.prayer : undefined;
}

/** One owner's prayers and their tombstones. */
export class PrayerRepository {
  readonly state = createStore<PrayerRepositoryState>({
    prayers: [],
    answeredPrayers: [],
    isLoading: true,
    failedCount: 0,
  });
  /** Null stands for a corrupt record. */
  private readonly records: RecordStore<StoredPrayer | null>;
  private readonly unsyncedRecords = new Map<string, StoredPrayer>();

  constructor(storage: KeyValueStorage, owner: Owner) {
    this.records = new RecordStore({
      storage,
      keyPrefix: `${owner.keyPrefix}prayer/`,
      parseRecord: parseStoredPrayer,
      onChange: changes => this.publishChanges(changes),
    });
  }

  /** Resolves when all records are read and all earlier writes have ended. */
  loadPrayers(): Promise<void> {
    return this.records.loadAllRecords();
  }

  findPrayer(id: string): StoredPrayer | undefined {
    return this.records.findRecord(id) ?? undefined;
  }

  /** Includes tombstones and corrupt records. */
  listIds(): string[] {
    return this.records.listIds();
  }

  listPrayers(): Prayer[] {
    return this.listIds().flatMap(id => getPrayer(this.findPrayer(id)) ?? []);
  }

  listUnsyncedRecords(): [id: string, stored: StoredPrayer][] {
    return [...this.unsyncedRecords];
  }

  /** Stores the updates in one transaction. No other write runs from the call of `listUpdates` on. */
  updatePrayers(
    listUpdates: () => PrayerUpdate[] | Promise<PrayerUpdate[]>,
  ): Promise<void> {
    return this.records.writeRecords(async () => {
      const records: [string, StoredPrayer][] = [];
      for (const { id, getNextValue } of await listUpdates()) {
        const stored = this.findPrayer(id);
        const next = getNextValue(stored);
        if (next && next !== stored) {
          records.push([id, next]);
        }
      }
      return { records };
    });
  }

  updatePrayer(
    id: string,
    getNextValue: PrayerUpdate['getNextValue'],
  ): Promise<void> {
    return this.updatePrayers(() => [{ id, getNextValue }]);
  }

  /** Leaves no tombstones. */
  removePrayers(ids: string[]): Promise<void> {
    return this.records.removeRecords(ids);
  }

  private createLists(): Pick<
    PrayerRepositoryState,
    'prayers' | 'answeredPrayers'
  > {
    const prayers = this.listPrayers().sort(comparePrayers);
    return {
      prayers: prayers.filter(prayer => !prayer.answer),
      answeredPrayers: prayers.filter(prayer => prayer.answer),
    };
  }

  private publishChanges(changes: RecordChange<StoredPrayer | null>[]): void {
    for (const { id, next } of changes) {
      if (next && next.syncState !== 'synced') {
        this.unsyncedRecords.set(id, next);
      } else {
        this.unsyncedRecords.delete(id);
      }
    }
    const hasChangedPrayer = changes.some(
      ({ previous, next }) => getPrayer(previous) !== getPrayer(next),
    );
    this.state.setState({
      ...(hasChangedPrayer ? this.createLists() : this.state.getState()),
      isLoading: !this.records.isLoaded,
      failedCount: [...this.unsyncedRecords.values()].filter(
        stored => stored.syncState === 'failed',
      ).length,
    });
  }
}
