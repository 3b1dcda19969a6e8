import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { formatLocalDate } from '../utils/format';

export interface WeekDayStatus {
  date: Date;
  hasWalk: boolean;
  isToday: boolean;
}

/** Counts the consecutive `walkDates` that end on `today` or on the day before. */
export function calculateStreak(
  walkDates: ReadonlySet<string>,
  today: string,
): number {
  const lastDate = addDays(parseISO(today), walkDates.has(today) ? 0 : -1);
  let dayCount = 0;
  while (walkDates.has(formatLocalDate(addDays(lastDate, -dayCount)))) {
    dayCount++;
  }
  return dayCount;
}

/** Returns Monday to Sunday of the week that contains `today`. */
export function listWeekDays(
  walkDates: ReadonlySet<string>,
  today: string,
): WeekDayStatus[] {
  const monday = startOfISOWeek(parseISO(today));
  return Array.from({ length: 7 }, (_, dayIndex) => {
    const date = addDays(monday, dayIndex);
    const localDate = formatLocalDate(date);
    return {
      date,
      hasWalk: walkDates.has(localDate),
      isToday: localDate === today,
    };
  });
}
