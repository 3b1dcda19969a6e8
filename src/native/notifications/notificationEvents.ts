import notifee, {
  type Event,
  type EventDetail,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  NotificationListener,
  NotificationTarget,
  WalkAction,
} from '../../services/notifications';
import { FINISH_ACTION, WALK_ACTIONS } from './ongoingNotification';
import { isReminderId } from './reminderTriggers';

function getWalkAction({ pressAction }: EventDetail): WalkAction | undefined {
  return WALK_ACTIONS.find(action => action === pressAction?.id);
}

function getTarget(detail: EventDetail): NotificationTarget {
  return detail.pressAction?.id === FINISH_ACTION
    ? 'finishWalk'
    : (detail.notification?.data?.target as NotificationTarget);
}

async function dispatchEvent(
  { type, detail }: Event,
  listener: NotificationListener,
): Promise<void> {
  if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
    const walkAction = getWalkAction(detail);
    if (walkAction) {
      await listener.onWalkAction(walkAction);
    } else {
      listener.onPress(getTarget(detail));
    }
  } else if (
    type === EventType.DELIVERED &&
    isReminderId(detail.notification?.id ?? '')
  ) {
    await listener.onReminderDelivered();
  }
}

/** Must run at load time, because Android delivers background events with no screen mounted. */
export function registerEventHandlers(
  listeners: ReadonlySet<NotificationListener>,
): void {
  async function handleEvent(event: Event): Promise<void> {
    for (const listener of listeners) {
      await dispatchEvent(event, listener);
    }
  }

  async function handleInitialNotification(): Promise<void> {
    const detail = await notifee.getInitialNotification();
    // Pause and Resume always arrive as background events too.
    if (detail && !getWalkAction(detail)) {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // Android can drop the press that launched the app. iOS queues it as an event.
  if (Platform.OS === 'android') {
    void handleInitialNotification();
  }
}
