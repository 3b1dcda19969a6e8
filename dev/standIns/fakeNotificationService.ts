import type {
  CommunityMessage,
  NotificationContent,
  NotificationListener,
  NotificationService,
  NotificationTarget,
  WalkAction,
  WalkAlert,
  WalkNotification,
  WeeklySchedule,
} from '../../src/services/notifications';
import { createObjectStore, type ObjectStore } from './createObjectStore';

export interface NotificationState {
  /** Non-null while the foreground service runs. */
  walkNotification: WalkNotification | null;
  /** `timeMs` is absent in an alert that was shown at once. */
  walkAlerts: Partial<
    Record<WalkAlert, NotificationContent & { timeMs?: number }>
  >;
  reminders: (NotificationContent & WeeklySchedule) | null;
  communityNotifications: (CommunityMessage & { id: string })[];
}

export interface FakeNotificationService
  extends NotificationService, ObjectStore<NotificationState> {
  emitWalkAction(action: WalkAction): Promise<void>;
  emitPress(target: NotificationTarget): void;
}

export function createFakeNotificationService(): FakeNotificationService {
  const store = createObjectStore<NotificationState>({
    walkNotification: null,
    walkAlerts: {},
    reminders: null,
    communityNotifications: [],
  });
  const { getState, updateState } = store;
  const listeners = new Set<NotificationListener>();

  async function updateAlerts(
    changes: NotificationState['walkAlerts'],
  ): Promise<void> {
    updateState({ walkAlerts: { ...getState().walkAlerts, ...changes } });
  }

  return {
    ...store,
    showWalkNotification: async walkNotification =>
      updateState({ walkNotification }),
    hideWalkNotification: async () => updateState({ walkNotification: null }),
    showWalkAlert: (alert, content) => updateAlerts({ [alert]: content }),
    scheduleWalkAlert: (alert, timeMs, content) =>
      updateAlerts({ [alert]: { ...content, timeMs } }),
    cancelWalkAlert: alert => updateAlerts({ [alert]: undefined }),
    scheduleReminders: async (schedule, content) =>
      updateState({ reminders: { ...content, ...schedule } }),
    cancelReminders: async () => updateState({ reminders: null }),
    async showCommunityNotification(id, content) {
      const otherNotifications = getState().communityNotifications.filter(
        notification => notification.id !== id,
      );
      updateState({
        communityNotifications: [...otherNotifications, { ...content, id }],
      });
    },
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async emitWalkAction(action) {
      await Promise.all(
        [...listeners].map(listener => listener.onWalkAction(action)),
      );
    },
    emitPress: target =>
      listeners.forEach(listener => listener.onPress(target)),
  };
}
