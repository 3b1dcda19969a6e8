import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import type { SavedWalk } from '../types/walk';

export interface WalkMonth {
  /** `yyyy-MM`. */
  yearMonth: string;
  walks: SavedWalk[];
}

/** Groups `walks` by the month of `localDate`, keeping their order. */
export function groupByMonth(walks: readonly SavedWalk[]): WalkMonth[] {
  const months = new Map<string, WalkMonth>();
  for (const walk of walks) {
    const yearMonth = walk.localDate.slice(0, 'yyyy-MM'.length);
    const month = months.get(yearMonth) ?? { yearMonth, walks: [] };
    month.walks.push(walk);
    months.set(yearMonth, month);
  }
  return [...months.values()];
}

/** Returns the moving time of each day of the month, starting with day 1. A day without a walk is null. */
export function calculateDailyMinutes({
  yearMonth,
  walks,
}: WalkMonth): (number | null)[] {
  const dayCount = getDaysInMonth(parseISO(yearMonth));
  const minutes = new Array<number | null>(dayCount).fill(null);
  for (const walk of walks) {
    const dayIndex = parseISO(walk.localDate).getDate() - 1;
    minutes[dayIndex] = (minutes[dayIndex] ?? 0) + walk.movingSeconds / 60;
  }
  return minutes;
}

/** Rounds `maxMinutes` up to a quarter of an hour, or above an hour to a half. */
export function chooseScaleMinutes(maxMinutes: number): number {
  const stepMinutes = maxMinutes <= 60 ? 15 : 30;
  return stepMinutes * Math.max(1, Math.ceil(maxMinutes / stepMinutes));
}
