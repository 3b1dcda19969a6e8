import { z } from 'zod/v3';
import { createPersistedStore } from '../offline/persistedStore';
import type { KeyValueStorage } from '../services/storage';
import type { ReadableStore } from '../utils/store';

export const PRAYER_MODES = [
  'prompts',
  'myList',
  'lordsPrayer',
  'rosary',
  'quiet',
] as const;

export type PrayerMode = (typeof PRAYER_MODES)[number];

const preferencesSchema = z
  .object({
    formatVersion: z.literal(1).default(1),
    distanceUnit: z.enum(['km', 'mi']).default('km'),
    themeMode: z.enum(['system', 'light', 'dark']).default('system'),
    /** Whether the Walk tab shows the daily prompt. */
    showsPrayerPrompts: z.boolean().default(true),
    prayerMode: z.enum(PRAYER_MODES).optional(),
    prayerIntervalSeconds: z.number().positive().default(180),
    speaksPrayers: z.boolean().default(false),
    /** Whether My list is spoken without headphones. */
    allowsListOnSpeaker: z.boolean().default(false),
    hasCompletedPrimer: z.boolean().default(false),
  })
  // Release 1.0.0 stored no `prayerMode`, and applied `showsPrayerPrompts` to walks too.
  .transform(preferences => {
    const prayerMode: PrayerMode =
      preferences.prayerMode ??
      (preferences.showsPrayerPrompts ? 'prompts' : 'quiet');
    return { ...preferences, prayerMode };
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
