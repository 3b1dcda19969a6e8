import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import {
  createPersistedStore,
  type PersistedStore,
} from '../offline/persistedStore';
import { getAccountKeyPrefix } from '../offline/storageKeys';
import type { Services } from '../services';
import { logError } from '../utils/logError';
import { setStateIfChanged } from '../utils/setStateIfChanged';
import { createStore, type ReadableStore } from '../utils/store';
import { subscribeToForegrounding } from '../utils/subscribeToForegrounding';
import type { ReadableSession } from './types';

const storedSettingsSchema = z.object({
  formatVersion: z.literal(1),
  settings: z.object({
    isEnabled: z.boolean(),
    deviceToken: z.string().nullable(),
  }),
});

type SettingsStore = PersistedStore<z.infer<typeof storedSettingsSchema>>;

export interface NotificationSettingsState {
  isEnabled: boolean;
  /** True while notifications are enabled but the system does not show them. */
  isBlocked: boolean;
  /** Identifies this account on this phone. Null until the switch is first used. */
  deviceToken: string | null;
}

export interface NotificationSettings extends ReadableStore<NotificationSettingsState> {
  /** Works offline. Rejects, and changes nothing, when storage fails. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

const DEFAULT_SETTINGS = { isEnabled: false, deviceToken: null };

/** Holds the community notification switch of the current account. */
export function createNotificationSettings(
  { isForeground, permissions, storage }: Services,
  session: ReadableSession,
): NotificationSettings {
  const store = createStore<NotificationSettingsState>({
    ...DEFAULT_SETTINGS,
    isBlocked: false,
  });
  let accountId: string | undefined;
  let settingsStore: SettingsStore | null = null;
  let hasAccess = true;

  function publishState(): void {
    const settings = settingsStore?.getState().settings ?? DEFAULT_SETTINGS;
    setStateIfChanged(store, {
      ...settings,
      isBlocked: settings.isEnabled && !hasAccess,
    });
  }

  async function loadSettings(): Promise<void> {
    try {
      await settingsStore?.loadState();
      if (store.getState().isEnabled) {
        hasAccess = await permissions.checkNotificationAccess('community');
        publishState();
      }
    } catch (error) {
      logError('Failed to load the notification settings', error);
    }
  }

  session.subscribe(() => {
    const { profile } = session.getState();
    if (profile?.id === accountId) {
      return;
    }
    accountId = profile?.id;
    settingsStore =
      profile &&
      createPersistedStore({
        storage,
        key: `${getAccountKeyPrefix(profile.id)}communityNotifications`,
        schema: storedSettingsSchema,
        initialState: { formatVersion: 1, settings: DEFAULT_SETTINGS },
      });
    settingsStore?.subscribe(publishState);
    publishState();
    void loadSettings();
  });
  // The permission may have changed in the system settings.
  subscribeToForegrounding(isForeground, loadSettings);

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    async setEnabled(isEnabled) {
      if (settingsStore === null) {
        throw new Error('setEnabled requires a session with an account');
      }
      const deviceToken = store.getState().deviceToken ?? createUuid();
      await settingsStore.updateState({ settings: { isEnabled, deviceToken } });
      if (isEnabled) {
        hasAccess = await permissions.requestNotificationAccess('community');
        publishState();
      }
    },
  };
}
