import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import { i18n } from '../../locales/i18n';
import type { WeeklySchedule } from '../../services/notifications';

/** `Date.getDay` values in display order. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function formatWeekday(day: number, width: 'short' | 'long'): string {
  return format(setDay(0, day), width === 'short' ? 'EEE' : 'EEEE');
}

/** `Mon, Wed and Sat at 07:30` */
export function formatSchedule({ days, time }: WeeklySchedule): string {
  if (days.length === 0) {
    return i18n.t('profile.notifications.noDays');
  }
  return i18n.t('profile.notifications.schedule', {
    days: formatWeekdayList(days),
    time,
  });
}

function formatWeekdayList(days: number[]): string {
  const names = WEEKDAYS.filter(day => days.includes(day)).map(day =>
    formatWeekday(day, 'short'),
  );
  if (names.length === WEEKDAYS.length) {
    return i18n.t('profile.notifications.everyDay');
  }
  if (names.length === 1) {
    return names[0];
  }
  return i18n.t('profile.notifications.dayList', {
    firstDays: names.slice(0, -1).join(', '),
    lastDay: names.at(-1),
  });
}
