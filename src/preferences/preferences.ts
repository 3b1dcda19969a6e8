import pLimit from 'p-limit';
import { z } from 'zod/v3';
import type { KeyValueStorage } from '../services/storage';
import { parseStoredJson } from '../utils/parseStoredJson';
import { createStore, type ReadableStore } from '../utils/store';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  formatVersion: z.literal(1).default(1),
  distanceUnit: z.enum(['km', 'mi']).default('km'),
  themeMode: z.enum(['system', 'light', 'dark']).default('system'),
  showsPrayerPrompts: z.boolean().default(true),
  hasCompletedPrimer: z.boolean().default(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** Settings that belong to the phone, whoever is signed in. */
export interface PreferenceStore extends ReadableStore<Preferences> {
  loadPreferences(): Promise<void>;
  /** Applies `changes` at once, and rejects if they could not be stored. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferenceStore(
  storage: KeyValueStorage,
): PreferenceStore {
  const store = createStore(preferencesSchema.parse({}));
  const enqueueWrite = pLimit(1);

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    async loadPreferences() {
      const json = await storage.getItem(STORAGE_KEY);
      store.setState(
        parseStoredJson(preferencesSchema, json) ?? store.getState(),
      );
    },
    updatePreferences(changes) {
      const preferences = { ...store.getState(), ...changes };
      store.setState(preferences);
      return enqueueWrite(() =>
        storage.setItem(STORAGE_KEY, JSON.stringify(preferences)),
      );
    },
  };
}
