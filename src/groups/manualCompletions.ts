import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import type { ApiClient } from '../api/createApiClient';
import {
  createManualCompletions,
  deleteManualCompletion,
} from '../api/generated';
import type { Collection, CollectionType, Owner } from '../offline/collection';
import { createPersistedStore } from '../offline/persistedStore';
import { isPermanentError } from '../offline/syncErrors';
import type { KeyValueStorage } from '../services/storage';
import { logError } from '../utils/logError';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';

const changeSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  streetIds: z.array(z.number()),
  /** `undoAll` also removes other members' manual completions, which only an organiser may do. */
  action: z.enum(['complete', 'undoOwn', 'undoAll']),
  /** `yyyy-MM-dd`. It decides whether a completion is within the group's dates. */
  date: z.string(),
});

const queueSchema = z.object({
  formatVersion: z.literal(1),
  changes: z.array(changeSchema),
});

export type CompletionChange = z.infer<typeof changeSchema>;

type SentListener = (change: CompletionChange) => Promise<void>;

/** Holds only the unsent changes. The server's state arrives with each group's progress. */
export interface CompletionCollection extends Collection {
  /** A street is in at most one change of its group. */
  getChanges(): readonly CompletionChange[];
  /** Rejects, and changes nothing, when storage fails. */
  queueChange(change: Omit<CompletionChange, 'id'>): Promise<void>;
}

export interface CompletionCollectionType extends CollectionType {
  getCollection(owner: Owner): CompletionCollection;
  /** `listener` runs after the server has confirmed a change, and before it leaves the queue. */
  setSentListener(listener: SentListener): void;
}

async function uploadChange(
  client: ApiClient,
  { groupId: id, streetIds, action, date }: CompletionChange,
): Promise<void> {
  if (action === 'complete') {
    await createManualCompletions({
      client,
      path: { id },
      body: { street_ids: streetIds, completed_on: date },
    });
    return;
  }
  for (const streetId of streetIds) {
    await deleteManualCompletion({
      client,
      path: { id, street_id: streetId },
      query: { own_only: action === 'undoOwn' },
    });
  }
}

function removeStreets(
  changes: readonly CompletionChange[],
  { groupId, streetIds }: Omit<CompletionChange, 'id'>,
): CompletionChange[] {
  return changes
    .map(change => ({
      ...change,
      streetIds: change.streetIds.filter(
        id => change.groupId !== groupId || !streetIds.includes(id),
      ),
    }))
    .filter(change => change.streetIds.length > 0);
}

function createCollection(
  storage: KeyValueStorage,
  owner: Owner,
  onSent: SentListener,
): CompletionCollection {
  const queue = createPersistedStore({
    storage,
    key: `${owner.keyPrefix}manualCompletions`,
    schema: queueSchema,
    initialState: { formatVersion: 1, changes: [] },
  });
  const getChanges = (): CompletionChange[] => queue.getState().changes;

  async function sendChange(
    api: ApiClient,
    change: CompletionChange,
  ): Promise<void> {
    try {
      await uploadChange(api, change);
      await onSent(change);
    } catch (error) {
      if (!isPermanentError(error)) {
        throw error;
      }
      // The group, the membership or the street no longer exists.
      logError('The server refused a manual completion', error);
    }
    await queue.updateState({
      changes: getChanges().filter(({ id }) => id !== change.id),
    });
  }

  return {
    getChanges,
    subscribe: queue.subscribe,
    loadFirstItems: queue.loadState,
    loadAllItems: queue.loadState,
    downloadChanges: async () => false,
    async requeueItems() {},
    listPendingChanges: () =>
      getChanges().map(change => ({
        id: change.id,
        privacyEffect: 'none',
        isRefused: false,
        sendChange: api => sendChange(api, change),
      })),
    queueChange: change =>
      queue.updateState({
        changes: [
          ...removeStreets(getChanges(), change),
          { ...change, id: createUuid() },
        ],
      }),
  };
}

export function createCompletionCollectionType(
  storage: KeyValueStorage,
): CompletionCollectionType {
  let onSent: SentListener = async () => {};
  return {
    getCollection: memoizeByIdentity((owner: Owner) =>
      createCollection(storage, owner, change => onSent(change)),
    ),
    setSentListener(listener) {
      onSent = listener;
    },
  };
}
