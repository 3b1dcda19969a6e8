import type { Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  NotificationContent,
  NotificationTarget,
} from '../../services/notifications';
import type { NotificationChannel } from '../../services/permissions';
import { lightTheme } from '../../styles/theme';

export interface NotificationOptions
  extends NotificationContent, Pick<Notification, 'android' | 'ios'> {
  id: string;
  channel: NotificationChannel;
  target: NotificationTarget;
}

/** Notifee parses the title and the body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export function buildNotification(options: NotificationOptions): Notification {
  return {
    id: options.id,
    title: escapeText(options.title),
    body: escapeText(options.body),
    data: { target: options.target },
    android: {
      channelId: options.channel,
      smallIcon: 'ic_notification',
      color: lightTheme.colors.primary,
      pressAction: { id: 'default', launchActivity: 'default' },
      ...options.android,
    },
    ios: options.ios ?? { sound: 'default' },
  };
}
