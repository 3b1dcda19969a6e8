import notifee from '@notifee/react-native';
import { i18n } from '../../locales/i18n';
import type { NotificationChannel } from '../../services/permissions';

/** Android drops a notification whose channel is missing. The call is idempotent, and does nothing on iOS. */
export async function createChannel(
  channel: NotificationChannel,
): Promise<void> {
  await notifee.createChannel({
    id: channel,
    name: i18n.t(`notifications.channels.${channel}`),
    // The walk channel is silent at default importance, since lock screens may hide a lower one.
    ...(channel === 'walk'
      ? { vibration: false, badge: false }
      : { sound: 'default' }),
  });
}
