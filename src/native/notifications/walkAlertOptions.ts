import type { WalkAlert } from '../../services/notifications';
import type { NotificationOptions } from './buildNotification';
import { buildAndroidActions } from './ongoingNotification';

export const WALK_ALERT_OPTIONS: Record<
  WalkAlert,
  Omit<NotificationOptions, 'title' | 'body'>
> = {
  // Silent, because the walker may be standing in prayer.
  longStop: { id: 'longStop', channel: 'walk', target: 'finishWalk', ios: {} },
  // Release 1.0.0 may have scheduled a trigger with this id.
  longPause: { id: 'finishPrompt', channel: 'reminders', target: 'finishWalk' },
  pausedWalking: {
    id: 'pausedWalking',
    channel: 'reminders',
    target: 'activeWalk',
    android: { actions: buildAndroidActions('resume') },
    ios: { categoryId: 'resume', sound: 'default' },
  },
};
