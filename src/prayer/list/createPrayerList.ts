import { v4 as createUuid } from 'uuid';
import type { AccountServices } from '../../account/createAccountServices';
import { MAX_PRAYER_COUNT } from '../../config/limits';
import { i18n } from '../../locales/i18n';
import type { Owner } from '../../offline/collection';
import { createOwnerStore } from '../../offline/createOwnerStore';
import type { Clock } from '../../services/clock';
import type { Prayer } from '../../types/prayer';
import { logError } from '../../utils/logError';
import type { ReadableStore } from '../../utils/store';
import { TimeSlicer } from '../../utils/TimeSlicer';
import { UserFacingError } from '../../utils/UserFacingError';
import type { PrayerCollectionType } from './prayerCollection';
import { calculateMoveKeys, calculateNextSortKey } from './prayerOrder';
import {
  applyPrayerEdit,
  createPrayerRecord,
  createTombstone,
  type PrayerEdit,
} from './prayerRecord';
import type {
  PrayerRepository,
  PrayerRepositoryState,
  PrayerUpdate,
} from './PrayerRepository';
import { selectNewTexts } from './prayerText';

interface PrayerListState extends PrayerRepositoryState {
  /** True until the first page of the account's prayers has been downloaded. */
  isDownloadPending: boolean;
}

/** The prayers of the current account, or else of the guest. A write that rejects changes nothing. */
export interface PrayerList extends ReadableStore<PrayerListState> {
  /** Ends `isLoading`. A failure is logged, and another call tries again. */
  loadPrayers(): Promise<void>;
  /** Appends the `texts` that the list lacks, and returns their number. Rejects if they do not all fit. */
  addPrayers(texts: readonly string[]): Promise<number>;
  editPrayer(id: string, edit: Omit<PrayerEdit, 'sortKey'>): Promise<void>;
  /** `toIndex` is an index of `prayers`. */
  movePrayer(id: string, toIndex: number): Promise<void>;
  removePrayer(id: string): Promise<void>;
  retryFailedPrayers(): Promise<void>;
}

function assertCapacity(prayers: readonly Prayer[], addedCount: number): void {
  const freeCount = Math.max(0, MAX_PRAYER_COUNT - prayers.length);
  if (addedCount > freeCount) {
    throw new UserFacingError(
      `addedCount must be at most ${freeCount}, got ${addedCount}`,
      i18n.t(freeCount > 0 ? 'prayer.errors.noRoom' : 'prayer.errors.full', {
        freeCount,
        maxCount: MAX_PRAYER_COUNT,
      }),
    );
  }
}

export function createPrayerList(
  { activeOwner, syncQueue }: AccountServices,
  { getCollection }: PrayerCollectionType,
  clock: Clock,
): PrayerList {
  const store = createOwnerStore(
    activeOwner,
    owner => [getCollection(owner), getCollection(owner).feed],
    computeState,
  );

  function getRepository(): PrayerRepository {
    return getCollection(activeOwner.getState()).repository;
  }

  function computeState(owner: Owner): PrayerListState {
    const { repository, feed } = getCollection(owner);
    return {
      ...repository.state.getState(),
      isDownloadPending: !owner.isGuest && feed.getState().cursor === null,
    };
  }

  async function commitUpdates(
    listUpdates: (
      state: PrayerRepositoryState,
    ) => PrayerUpdate[] | Promise<PrayerUpdate[]>,
  ): Promise<void> {
    const repository = getRepository();
    await repository.updatePrayers(() =>
      listUpdates(repository.state.getState()),
    );
    void syncQueue.flushSyncQueue();
  }

  function createEditUpdate(id: string, edit: PrayerEdit): PrayerUpdate {
    return {
      id,
      getNextValue: stored =>
        stored?.kind === 'prayer'
          ? applyPrayerEdit(stored, edit, clock.getTimeMs())
          : stored,
    };
  }

  async function addPrayers(texts: readonly string[]): Promise<number> {
    const updates: PrayerUpdate[] = [];
    await commitUpdates(async ({ prayers }) => {
      const slicer = new TimeSlicer();
      const newTexts = await selectNewTexts(texts, prayers, slicer);
      assertCapacity(prayers, newTexts.length);
      const createdAtMs = clock.getTimeMs();
      const firstKey = calculateNextSortKey(prayers, createdAtMs);
      await slicer.forEach(newTexts, (text, index) => {
        const id = createUuid();
        const sortKey = firstKey + index;
        const prayer = { id, text, sortKey, answer: null, createdAtMs };
        updates.push({ id, getNextValue: () => createPrayerRecord(prayer) });
      });
      return updates;
    });
    return updates.length;
  }

  return {
    ...store,
    addPrayers,

    loadPrayers: () =>
      getRepository()
        .loadPrayers()
        .catch(error => logError('Failed to read the prayers', error)),

    editPrayer: (id, edit) =>
      commitUpdates(({ prayers, answeredPrayers }) => {
        const wasAnswered = answeredPrayers.some(prayer => prayer.id === id);
        if (wasAnswered && edit.answer === null) {
          assertCapacity(prayers, 1);
        }
        return [createEditUpdate(id, edit)];
      }),

    movePrayer: (movedId, toIndex) =>
      commitUpdates(({ prayers }) =>
        calculateMoveKeys(prayers, movedId, toIndex).map(({ id, sortKey }) =>
          createEditUpdate(id, { sortKey }),
        ),
      ),

    removePrayer: id =>
      activeOwner.getState().isGuest
        ? getRepository().removePrayers([id])
        : commitUpdates(() => [
            { id, getNextValue: stored => stored && createTombstone('queued') },
          ]),

    retryFailedPrayers: () =>
      commitUpdates(({ prayers, answeredPrayers }) =>
        [...prayers, ...answeredPrayers].map(({ id }) => ({
          id,
          getNextValue: stored =>
            stored?.syncState === 'failed'
              ? { ...stored, syncState: 'queued' }
              : stored,
        })),
      ),
  };
}
