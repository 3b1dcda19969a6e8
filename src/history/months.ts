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

/** Returns one distance for each day of the month, starting with day 1. */
export function calculateDailyDistancesM({
  yearMonth,
  walks,
}: WalkMonth): number[] {
  const dayCount = getDaysInMonth(parseISO(yearMonth));
  const distancesM = new Array<number>(dayCount).fill(0);
  for (const walk of walks) {
    distancesM[parseISO(walk.localDate).getDate() - 1] += walk.distanceM;
  }
  return distancesM;
}
