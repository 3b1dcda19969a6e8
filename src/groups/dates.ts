import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { previousSunday } from 'date-fns/previousSunday';
import type { Group } from '../api/generated';
import { formatLocalDate } from '../utils/format';

export const DATE_PRESETS = ['lent', 'advent', 'month', 'noEnd'] as const;

export type DatePreset = (typeof DATE_PRESETS)[number];

/** Both dates are `yyyy-MM-dd` and inclusive. */
export type GroupDates = Pick<Group, 'starts_on' | 'ends_on'>;

export type GroupPhase = 'upcoming' | 'active' | 'ended';

export function getPhase(
  { starts_on, ends_on }: GroupDates,
  date: string,
): GroupPhase {
  if (date < starts_on) {
    return 'upcoming';
  }
  return ends_on !== null && date > ends_on ? 'ended' : 'active';
}

/** Returns the Western Easter Sunday, by Lichtenberg's form of Gauss's algorithm. */
function calculateEaster(year: number): Date {
  const century = Math.floor(year / 100);
  const leapCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + leapCorrection - Math.floor((8 * century + 13) / 25);
  const cycleYear = year % 19;
  const moonOffset = (19 * cycleYear + lunarShift) % 30;
  const fullMoon = new Date(
    year,
    2,
    21 + moonOffset - Math.floor((moonOffset + cycleYear / 11) / 29),
  );
  return addDays(fullMoon, 7 - fullMoon.getDay());
}

/** From Ash Wednesday to Holy Saturday. */
function calculateLent(year: number): GroupDates {
  const easter = calculateEaster(year);
  return {
    starts_on: formatLocalDate(addDays(easter, -46)),
    ends_on: formatLocalDate(addDays(easter, -1)),
  };
}

/** From the fourth Sunday before Christmas to Christmas Eve. */
function calculateAdvent(year: number): GroupDates {
  const lastSunday = previousSunday(new Date(year, 11, 25));
  return {
    starts_on: formatLocalDate(addDays(lastSunday, -21)),
    ends_on: `${year}-12-24`,
  };
}

function findNextSeason(
  calculateSeason: (year: number) => GroupDates,
  today: string,
): GroupDates {
  const year = parseISO(today).getFullYear();
  const season = calculateSeason(year);
  return getPhase(season, today) === 'ended'
    ? calculateSeason(year + 1)
    : season;
}

/** A change of an existing group's dates. */
export interface DateEdit {
  group: Pick<Group, 'starts_on' | 'can_narrow_dates'>;
  /** When false, a preset without a first day of its own keeps the group's progress. */
  isRestart: boolean;
}

function calculatePresetDates(
  preset: DatePreset,
  today: string,
  edit?: DateEdit,
): GroupDates {
  const starts_on =
    edit && !edit.isRestart && edit.group.starts_on < today
      ? edit.group.starts_on
      : today;
  switch (preset) {
    case 'lent':
      return findNextSeason(calculateLent, today);
    case 'advent':
      return findNextSeason(calculateAdvent, today);
    case 'month':
      return {
        starts_on,
        ends_on: formatLocalDate(endOfMonth(parseISO(today))),
      };
    case 'noEnd':
      return { starts_on, ends_on: null };
  }
}

/** A season that has begun starts `today` if the server would refuse its first day. */
export function getPresetDates(
  preset: DatePreset,
  today: string,
  edit?: DateEdit,
): GroupDates {
  const dates = calculatePresetDates(preset, today, edit);
  const isRefused =
    edit?.group.can_narrow_dates === false &&
    dates.starts_on > edit.group.starts_on &&
    dates.starts_on < today;
  return isRefused ? { ...dates, starts_on: today } : dates;
}

export function areDatesOrdered({ starts_on, ends_on }: GroupDates): boolean {
  return ends_on === null || ends_on >= starts_on;
}
