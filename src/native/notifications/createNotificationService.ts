import notifee from '@notifee/react-native';
import pLimit from 'p-limit';
import type { Clock } from '../../services/clock';
import type {
  NotificationListener,
  NotificationService,
} from '../../services/notifications';
import { registerEventHandlers } from './notificationEvents';
import { createOngoingNotification } from './ongoingNotification';
import { displayNotification, scheduleNotification } from './postNotification';
import { cancelReminders, scheduleReminders } from './reminderTriggers';
import { WALK_ALERT_OPTIONS } from './walkAlertOptions';

export function createNotificationService(clock: Clock): NotificationService {
  const listeners = new Set<NotificationListener>();
  registerEventHandlers(listeners);
  const { showWalkNotification, hideWalkNotification } =
    createOngoingNotification();
  // Notifee runs calls on a thread pool, and an update that follows a stop restarts the service.
  const enqueueWalkCall = pLimit(1);

  return {
    showWalkNotification: notification =>
      enqueueWalkCall(showWalkNotification, notification),
    hideWalkNotification: () => enqueueWalkCall(hideWalkNotification),
    showWalkAlert: (alert, content) =>
      enqueueWalkCall(() =>
        displayNotification({ ...WALK_ALERT_OPTIONS[alert], ...content }),
      ),
    scheduleWalkAlert: (alert, timeMs, content) =>
      enqueueWalkCall(async () => {
        const options = { ...WALK_ALERT_OPTIONS[alert], ...content };
        await notifee.cancelDisplayedNotification(options.id);
        await scheduleNotification(options, { timestamp: timeMs }, clock);
      }),
    cancelWalkAlert: alert =>
      enqueueWalkCall(() =>
        notifee.cancelNotification(WALK_ALERT_OPTIONS[alert].id),
      ),
    scheduleReminders: (schedule, content) =>
      scheduleReminders(schedule, content, clock),
    cancelReminders,
    showCommunityNotification: (id, content) =>
      displayNotification({
        ...content,
        id: `community-${id}`,
        channel: 'community',
        target: content.target ?? 'community',
      }),
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
