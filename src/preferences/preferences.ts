import { z } from 'zod/v3';
import { createPersistedStore } from '../offline/persistedStore';
import type { KeyValueStorage } from '../services/storage';
import type { ReadableStore } from '../utils/store';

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
  /** Applies `changes` at once. If they cannot be stored, reverts them and rejects. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferenceStore(
  storage: KeyValueStorage,
): PreferenceStore {
  const store = createPersistedStore({
    storage,
    key: 'preferences',
    schema: preferencesSchema,
    initialState: preferencesSchema.parse({}),
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    loadPreferences: store.loadState,
    updatePreferences: store.updateState,
  };
}
