import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import { getAccountKeyPrefix } from '../offline/storageKeys';
import type { Services } from '../services';
import { parseStoredJson } from '../utils/parseStoredJson';
import { createStore, type ReadableStore } from '../utils/store';
import { subscribeToForegrounding } from '../utils/subscribeToForegrounding';
import type { ReadableSession } from './types';

const storedSettingsSchema = z.object({
  formatVersion: z.literal(1),
  settings: z.object({ isEnabled: z.boolean(), deviceToken: z.string() }),
});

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

const INITIAL_STATE: NotificationSettingsState = {
  isEnabled: false,
  isBlocked: false,
  deviceToken: null,
};

/** Holds the community notification switch of the current account. */
export function createNotificationSettings(
  { isForeground, permissions, storage }: Services,
  session: ReadableSession,
): NotificationSettings {
  const store = createStore(INITIAL_STATE);
  const enqueueTask = pLimit(1);
  let currentKey: string | null = null;

  /** Ignores `changes` when `key` belongs to a previous account. */
  function mergeState(
    key: string,
    changes: Partial<NotificationSettingsState>,
  ): void {
    if (key === currentKey) {
      store.setState({ ...store.getState(), ...changes });
    }
  }

  async function loadSettings(key: string): Promise<void> {
    const json = await storage.getItem(key);
    const settings = parseStoredJson(storedSettingsSchema, json)?.settings;
    if (settings) {
      const isBlocked =
        settings.isEnabled &&
        !(await permissions.checkNotificationAccess('community'));
      mergeState(key, { ...settings, isBlocked });
    }
  }

  async function saveSettings(key: string, isEnabled: boolean): Promise<void> {
    const deviceToken = store.getState().deviceToken ?? createUuid();
    const settings = { isEnabled, deviceToken };
    await storage.setItem(key, JSON.stringify({ formatVersion: 1, settings }));
    mergeState(key, settings);
    const isBlocked =
      isEnabled && !(await permissions.requestNotificationAccess('community'));
    mergeState(key, { isBlocked });
  }

  function reloadSettings(): void {
    if (currentKey !== null) {
      enqueueTask(loadSettings, currentKey).catch(error =>
        console.warn('Failed to load the notification settings', error),
      );
    }
  }

  session.subscribe(() => {
    const { profile } = session.getState();
    const key =
      profile && `${getAccountKeyPrefix(profile.id)}communityNotifications`;
    if (key !== currentKey) {
      currentKey = key;
      store.setState(INITIAL_STATE);
      reloadSettings();
    }
  });
  // The permission may have changed in the system settings.
  subscribeToForegrounding(isForeground, reloadSettings);

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    async setEnabled(isEnabled) {
      if (currentKey === null) {
        throw new Error('setEnabled requires a session with an account');
      }
      await enqueueTask(saveSettings, currentKey, isEnabled);
    },
  };
}
