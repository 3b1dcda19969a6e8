import notifee, { RepeatFrequency } from '@notifee/react-native';
import { addDays } from 'date-fns/addDays';
import { Platform } from 'react-native';
import type { Clock } from '../../services/clock';
import type {
  NotificationContent,
  WeeklySchedule,
} from '../../services/notifications';
import { formatLocalTime } from '../../utils/format';
import { setWallTime } from '../wallTime';
import { scheduleNotification, type TriggerTime } from './postNotification';

const REMINDER_ID_PREFIX = 'reminder-';
const SCHEDULED_DAY_COUNT = 28;

type TriggerTimesById = Map<string, TriggerTime>;

export function isReminderId(notificationId: string): boolean {
  return notificationId.startsWith(REMINDER_ID_PREFIX);
}

function listOccurrences(
  { days, time }: WeeklySchedule,
  nowMs: number,
): Date[] {
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) =>
    setWallTime(addDays(nowMs, dayOffset), time),
  ).filter(date => days.includes(date.getDay()) && date.getTime() > nowMs);
}

/** Notifee's Android week is 168 hours, which drifts when the clocks change, so nothing repeats. */
function buildAndroidTriggers(
  schedule: WeeklySchedule,
  nowMs: number,
): TriggerTimesById {
  return new Map(
    listOccurrences(schedule, nowMs).map(date => [
      `${REMINDER_ID_PREFIX}${date.getTime()}`,
      { timestamp: date.getTime() },
    ]),
  );
}

/** iOS repeats on the weekday and wall time of `timestamp`, and ignores its date. */
function buildIosTriggers(
  schedule: WeeklySchedule,
  nowMs: number,
): TriggerTimesById {
  return new Map(
    listOccurrences(schedule, nowMs)
      // An occurrence in the hour that a clock change skips has another wall time.
      .filter(date => formatLocalTime(date) === schedule.time)
      .map(date => [
        `${REMINDER_ID_PREFIX}${date.getDay()}`,
        { timestamp: date.getTime(), repeatFrequency: RepeatFrequency.WEEKLY },
      ]),
  );
}

async function getScheduledReminderIds(): Promise<string[]> {
  return (await notifee.getTriggerNotificationIds()).filter(isReminderId);
}

export async function cancelReminders(): Promise<void> {
  await notifee.cancelTriggerNotifications(await getScheduledReminderIds());
}

export async function scheduleReminders(
  schedule: WeeklySchedule,
  content: NotificationContent,
  clock: Clock,
): Promise<void> {
  const buildTriggers =
    Platform.OS === 'android' ? buildAndroidTriggers : buildIosTriggers;
  const triggers = buildTriggers(schedule, clock.getTimeMs());

  // Android deletes a cancelled trigger asynchronously, so an id that stays in use is never cancelled.
  const scheduledIds = await getScheduledReminderIds();
  await notifee.cancelTriggerNotifications(
    scheduledIds.filter(id => !triggers.has(id)),
  );
  // Known ids are scheduled again, because a force stop clears the alarms but not Notifee's list.
  for (const [id, triggerTime] of triggers) {
    await scheduleNotification(
      { ...content, id, channel: 'reminders', target: 'walk' },
      triggerTime,
      clock,
    );
  }
}
