import pLimit from 'p-limit';
import type { z } from 'zod/v3';
import type { KeyValueStorage } from '../services/storage';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';
import { createStore, type ReadableStore } from '../utils/store';

/** State that is stored as JSON under one key. */
export interface PersistedStore<State> extends ReadableStore<State> {
  /** Leaves the state as it is when the stored value is absent or corrupt. */
  loadState(): Promise<void>;
  /** Applies `changes` at once. If they cannot be stored, reverts them and rejects. */
  updateState(changes: Partial<State>): Promise<void>;
}

interface PersistedStoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<State, z.ZodTypeDef, unknown>;
  initialState: NoInfer<State>;
}

export function createPersistedStore<State extends object>({
  storage,
  key,
  schema,
  initialState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const { getState, setState, subscribe } = createStore(initialState);
  const enqueueAccess = pLimit(1);
  const unstoredChanges: Partial<State>[] = [];
  let storedState = initialState;

  function publishState(): void {
    setState(Object.assign({}, storedState, ...unstoredChanges));
  }

  async function writeChanges(changes: Partial<State>): Promise<void> {
    const nextState = { ...storedState, ...changes };
    try {
      await storage.setItem(key, JSON.stringify(nextState));
      storedState = nextState;
    } finally {
      unstoredChanges.shift();
      publishState();
    }
  }

  return {
    getState,
    subscribe,
    loadState: () =>
      enqueueAccess(async () => {
        const json = await storage.getItem(key);
        storedState = parseJsonOrNull(schema, json) ?? storedState;
        publishState();
      }),
    updateState(changes) {
      unstoredChanges.push(changes);
      const write = enqueueAccess(writeChanges, changes);
      publishState();
      return write;
    },
  };
}
