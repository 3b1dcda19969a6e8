import {
  createCommunityServices,
  type CommunityServices,
} from './community/createCommunityServices';
import { createSyncedData, type SyncedData } from './createSyncedData';
import {
  createGroupServices,
  type GroupServices,
} from './groups/createGroupServices';
import {
  createPrayerGuide,
  type PrayerGuide,
} from './prayer/createPrayerGuide';
import {
  createPreferenceStore,
  type PreferenceStore,
} from './preferences/preferences';
import { createRecorder } from './recording/createRecorder';
import type { Recorder } from './recording/types';
import { connectWalkAlerts } from './recording/walkAlerts';
import { connectWalkNotification } from './recording/walkNotification';
import { createReminders, type Reminders } from './reminders/createReminders';
import type { Services } from './services';
import type { NotificationTarget } from './services/notifications';
import { logError } from './utils/logError';
import { createStore, type ReadableStore, type Store } from './utils/store';
import { subscribeToForegrounding } from './utils/subscribeToForegrounding';

type StartupStatus = 'loading' | 'ready' | 'failed';

/** The part of the app that runs with or without a mounted screen. */
export interface AppRuntime extends SyncedData {
  services: Services;
  preferences: PreferenceStore;
  recorder: Recorder;
  prayerGuide: PrayerGuide;
  reminders: Reminders;
  community: CommunityServices;
  groups: GroupServices;
  startupStatus: ReadableStore<StartupStatus>;
  /** The screen that a pressed notification asks for, until it is opened. */
  notificationTarget: Store<NotificationTarget | null>;
  /** Loads the stored state once. After a failure, another call retries. */
  startApp(): Promise<void>;
}

export function createAppRuntime(services: Services): AppRuntime {
  const preferences = createPreferenceStore(services.storage);
  const reminders = createReminders(services);
  const syncedData = createSyncedData({
    services,
    hasUnsavedWalk: (): boolean => recorder.getState().status !== 'idle',
    setUnsavedWalkOwner: (owner): Promise<void> =>
      recorder.setBelongsToGuest(owner.isGuest),
    onAccountDeleted: () => reminders.updateReminders({ isEnabled: false }),
  });
  const { api, session, walkHistory, prayerList } = syncedData;
  const recorder = createRecorder({
    services,
    onSaveWalk: walkHistory.addWalk,
  });
  const prayerGuide = createPrayerGuide({
    services,
    recorder,
    preferences,
    prayerList,
  });
  const community = createCommunityServices({
    services,
    session,
    api,
    preferences,
    onAccountChange: syncedData.syncQueue.flushSyncQueue,
  });
  const groups = createGroupServices({ ...syncedData, services, community });
  const startupStatus = createStore<StartupStatus>('loading');
  const notificationTarget = createStore<NotificationTarget | null>(null);
  let startup: Promise<void> | null = null;

  async function loadStoredState(): Promise<void> {
    startupStatus.setState('loading');
    try {
      await Promise.all([
        preferences.loadPreferences(),
        session.restoreSession(),
        recorder.restoreWalk(),
        reminders.loadReminders(),
      ]);
      await prayerGuide.restoreProgress();
    } catch (error) {
      logError('Failed to load the stored state', error);
      startup = null;
      startupStatus.setState('failed');
      return;
    }
    startupStatus.setState('ready');
  }

  function startApp(): Promise<void> {
    startup ??= loadStoredState();
    return startup;
  }

  /** Before the settings are loaded, a refresh would cancel the stored schedule. */
  async function refreshLoadedReminders(): Promise<void> {
    if (startupStatus.getState() === 'ready') {
      await reminders.refreshReminders();
    }
  }

  connectWalkNotification({ recorder, services, preferences });
  connectWalkAlerts({ recorder, services });
  startupStatus.subscribe(refreshLoadedReminders);
  subscribeToForegrounding(services.isForeground, refreshLoadedReminders);
  services.notifications.addListener({
    async onWalkAction(action) {
      await startApp();
      await (action === 'pause' ? recorder.pauseWalk() : recorder.resumeWalk());
    },
    async onReminderDelivered() {
      await startApp();
      await refreshLoadedReminders();
    },
    onPress: notificationTarget.setState,
  });

  return {
    ...syncedData,
    services,
    preferences,
    recorder,
    prayerGuide,
    reminders,
    community,
    groups,
    startupStatus,
    notificationTarget,
    startApp,
  };
}
