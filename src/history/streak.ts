import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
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
  // In UTC each day has the same length, and a streak of years is counted without a time zone lookup.
  const lastDayMs =
    Date.parse(today) - (walkDates.has(today) ? 0 : millisecondsInDay);
  const getDate = (daysBefore: number): string =>
    new Date(lastDayMs - daysBefore * millisecondsInDay)
      .toISOString()
      .slice(0, 10);
  let dayCount = 0;
  while (walkDates.has(getDate(dayCount))) {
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
