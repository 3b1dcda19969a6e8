import { i18n } from '../locales/i18n';
import type { WalkDetails } from '../types/walk';

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

/** `hour` is from 0 to 23. The hours before 04:00 belong to the evening. */
export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function getWalkTitle({ focus, localTime }: WalkDetails): string {
  const dayPeriod = getDayPeriod(parseInt(localTime, 10));
  return focus ?? i18n.t(`history.defaultTitle.${dayPeriod}`);
}
