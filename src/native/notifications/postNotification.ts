import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Clock } from '../../services/clock';
import { hasNotificationPermission } from '../permissions';
import {
  buildNotification,
  type NotificationOptions,
} from './buildNotification';
import { createChannel } from './channels';

export type TriggerTime = Pick<
  TimestampTrigger,
  'timestamp' | 'repeatFrequency'
>;

/** iOS rejects a request without permission. Android accepts it, which the foreground service relies on. */
async function canPostNotification(): Promise<boolean> {
  return Platform.OS === 'android' || hasNotificationPermission();
}

/** Notifee silently drops an exact alarm that is not permitted, which is the default from Android 14. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export async function displayNotification(
  options: NotificationOptions,
): Promise<void> {
  if (await canPostNotification()) {
    await createChannel(options.channel);
    await notifee.displayNotification(buildNotification(options));
  }
}

/** Replaces the trigger with the same id. Ignores a past `timestamp`, for which Notifee throws. */
export async function scheduleNotification(
  options: NotificationOptions,
  triggerTime: TriggerTime,
  clock: Clock,
): Promise<void> {
  if (!(await canPostNotification())) {
    return;
  }
  await createChannel(options.channel);
  const alarmType = await getAlarmType();
  if (triggerTime.timestamp > clock.getTimeMs()) {
    await notifee.createTriggerNotification(buildNotification(options), {
      ...triggerTime,
      type: TriggerType.TIMESTAMP,
      alarmManager: { type: alarmType },
    });
  }
}
