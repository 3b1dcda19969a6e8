import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../locales/i18n';
import type { WalkDetails } from '../types/walk';

export type DistanceUnit = 'km' | 'mi';

export const METERS_PER_UNIT: Record<DistanceUnit, number> = {
  km: 1000,
  mi: 1609.344,
};

/** Below this distance, GPS noise dominates the pace. */
const MIN_PACE_DISTANCE_M = 50;
const MAX_PACE_SECONDS = 100 * 60;
const UNKNOWN_PACE = '–:––';

// Constructing an Intl formatter is slow on Android, so the instance is shared.
const integerFormat = new Intl.NumberFormat('en-IE', {
  maximumFractionDigits: 0,
});

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatMinutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;
}

/** `1,435` */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats `dividend / divisor`, rounded down. Dividing last avoids a floating-point error. */
export function formatQuotient(
  dividend: number,
  divisor: number,
  fractionDigits: number,
): string {
  const scale = 10 ** fractionDigits;
  const scaledValue = Math.floor((dividend * scale) / divisor);
  const integerPart = formatInteger(Math.floor(scaledValue / scale));
  const fractionPart = String(scaledValue % scale).padStart(
    fractionDigits,
    '0',
  );
  return fractionDigits === 0 ? integerPart : `${integerPart}.${fractionPart}`;
}

/** `2.41 km`. Rounds down, so that 999 m never reads as 1.00 km. */
export function formatDistance(
  distanceM: number,
  unit: DistanceUnit,
  fractionDigits = 2,
): string {
  const value = formatQuotient(
    distanceM,
    METERS_PER_UNIT[unit],
    fractionDigits,
  );
  return `${value} ${i18n.t(`common.units.${unit}`)}`;
}

/** `31:40`, or `1:09:05` from one hour. */
export function formatStopwatch(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const remainder = formatMinutesAndSeconds(seconds % 3600);
  return hours === 0 ? remainder : `${hours}:${remainder.padStart(5, '0')}`;
}

/** `32 min`, or `1 h 09` from one hour. Rounds down, so that 14:59 never reads as 15 min. */
export function formatDuration(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return hours === 0
    ? i18n.t('common.units.minutes', { minutes })
    : i18n.t('common.units.hours', { hours, minutes: padTwoDigits(minutes) });
}

/** Minutes and seconds per `unit`: `13:08`. */
export function formatPace(
  distanceM: number,
  seconds: number,
  unit: DistanceUnit,
): string {
  if (distanceM < MIN_PACE_DISTANCE_M) {
    return UNKNOWN_PACE;
  }
  const paceSeconds = Math.round((seconds * METERS_PER_UNIT[unit]) / distanceM);
  return paceSeconds < MAX_PACE_SECONDS
    ? formatMinutesAndSeconds(paceSeconds)
    : UNKNOWN_PACE;
}

function formatDay(date: Date, today: Date): string {
  switch (differenceInCalendarDays(today, date)) {
    case 0:
      return i18n.t('common.dates.today');
    case 1:
      return i18n.t('common.dates.yesterday');
    default:
      return format(
        date,
        date.getFullYear() === today.getFullYear() ? 'EEE d MMM' : 'd MMM yyyy',
      );
  }
}

/** `Today, 08:52`, `Thu 7 Jan, 07:35`, or `7 Jan 2026, 07:35` in another year. */
export function formatDateTime(timeMs: number, nowMs: number): string {
  return `${formatDay(new Date(timeMs), new Date(nowMs))}, ${formatLocalTime(timeMs)}`;
}

/** As `formatDateTime`, in the time zone where `walk` started. */
export function formatWalkStart(
  walk: Pick<WalkDetails, 'localDate' | 'localTime'>,
  nowMs: number,
): string {
  return `${formatDay(parseISO(walk.localDate), new Date(nowMs))}, ${walk.localTime}`;
}

/** `9 March`, or `9 March 2026` in another year. Both parameters are `yyyy-MM-dd`. */
export function formatDate(date: string, today: string): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseISO(date), isCurrentYear ? 'd MMMM' : 'd MMMM yyyy');
}

/** `yyyy-MM-dd` in the phone's time zone. */
export function formatLocalDate(time: Date | number): string {
  return formatISO(time, { representation: 'date' });
}

/** `HH:mm` in the phone's time zone. */
export function formatLocalTime(time: Date | number): string {
  return format(time, 'HH:mm');
}
