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

const FINISH_PROMPT_ID = 'finishPrompt';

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
    scheduleFinishPrompt: (timeMs, content) =>
      enqueueWalkCall(() =>
        scheduleNotification(
          {
            ...content,
            id: FINISH_PROMPT_ID,
            channel: 'reminders',
            target: 'finishWalk',
          },
          { timestamp: timeMs },
          clock,
        ),
      ),
    cancelFinishPrompt: () =>
      enqueueWalkCall(() => notifee.cancelNotification(FINISH_PROMPT_ID)),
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
