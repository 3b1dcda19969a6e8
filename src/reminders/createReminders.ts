import pLimit from 'p-limit';
import { z } from 'zod/v3';
import { i18n } from '../locales/i18n';
import { createPersistedStore } from '../offline/persistedStore';
import type { Services } from '../services';
import type { WeeklySchedule } from '../services/notifications';
import { createStore, type ReadableStore } from '../utils/store';

const storedSettingsSchema = z.object({
  formatVersion: z.literal(1),
  settings: z.object({
    isEnabled: z.boolean(),
    days: z.array(z.number().int().min(0).max(6)),
    time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  }),
});

export interface ReminderSettings extends WeeklySchedule {
  isEnabled: boolean;
}

export interface ReminderState extends ReminderSettings {
  /** True while reminders are enabled but the system does not show them. */
  isBlocked: boolean;
}

/** Reminders belong to the phone, so guests have them too. */
export interface Reminders extends ReadableStore<ReminderState> {
  /** Reads the stored settings. It must complete before the other methods are called. */
  loadReminders(): Promise<void>;
  /** Applies `changes` at once, and rejects if they could not be stored or scheduled. */
  updateReminders(changes: Partial<ReminderSettings>): Promise<void>;
  /** Checks the permission and extends the schedule. Call it on foregrounding and on delivery. */
  refreshReminders(): Promise<void>;
}

const DEFAULT_SETTINGS: ReminderSettings = {
  isEnabled: false,
  days: [1, 3, 6],
  time: '07:30',
};

export function createReminders({
  storage,
  notifications,
  permissions,
}: Pick<Services, 'storage' | 'notifications' | 'permissions'>): Reminders {
  const settingsStore = createPersistedStore({
    storage,
    key: 'reminders',
    schema: storedSettingsSchema,
    initialState: { formatVersion: 1, settings: DEFAULT_SETTINGS },
  });
  const store = createStore<ReminderState>({
    ...DEFAULT_SETTINGS,
    isBlocked: false,
  });
  const enqueueTask = pLimit(1);

  function mergeState(changes: Partial<ReminderState>): void {
    store.setState({ ...store.getState(), ...changes });
  }

  async function applySchedule(): Promise<void> {
    const { isEnabled, days, time } = store.getState();
    if (!isEnabled) {
      mergeState({ isBlocked: false });
      return notifications.cancelReminders();
    }
    const hasAccess = await permissions.checkNotificationAccess('reminders');
    mergeState({ isBlocked: !hasAccess });
    return notifications.scheduleReminders(
      { days, time },
      {
        title: i18n.t('notifications.reminder.title'),
        body: i18n.t('notifications.reminder.body'),
      },
    );
  }

  settingsStore.subscribe(() => mergeState(settingsStore.getState().settings));

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    loadReminders: settingsStore.loadState,
    async updateReminders(changes) {
      const settings = { ...settingsStore.getState().settings, ...changes };
      await settingsStore.updateState({ settings });
      await enqueueTask(async () => {
        if (changes.isEnabled) {
          await permissions.requestNotificationAccess('reminders');
        }
        await applySchedule();
      });
    },
    refreshReminders: () => enqueueTask(applySchedule),
  };
}
