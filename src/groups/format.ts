import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { WalkContribution } from '../api/generated';
import { i18n } from '../locales/i18n';
import {
  formatDate,
  formatDistance,
  formatInteger,
  formatLocalTime,
  type DistanceUnit,
} from '../utils/format';
import { getPhase, type GroupDates } from './dates';
import { isFinished, type StreetCounts } from './progress';

const METERS_PER_SHORT_UNIT: Record<DistanceUnit, number> = {
  km: 1,
  mi: 0.9144,
};
const MAX_SHORT_LENGTH = 990;

/** As `formatDate`, without a line break after the day. */
export function formatUnbrokenDate(date: string, today: string): string {
  return formatDate(date, today).replace(' ', '\u00a0');
}

export function formatDateRange(
  { starts_on, ends_on }: GroupDates,
  today: string,
): string {
  const start = formatUnbrokenDate(starts_on, today);
  if (ends_on !== null) {
    const end = formatUnbrokenDate(ends_on, today);
    return i18n.t('groups.dates.range', { start, end });
  }
  return starts_on < today
    ? i18n.t('groups.dates.since', { start })
    : i18n.t('groups.dates.from', { start });
}

/** `18 days to go` */
export function formatStatus(
  group: GroupDates & StreetCounts,
  today: string,
): string {
  const { starts_on, ends_on } = group;
  const phase = getPhase(group, today);
  if (isFinished(group)) {
    return i18n.t('groups.finished.title');
  }
  if (phase === 'upcoming') {
    return i18n.t('groups.dates.begins', {
      date: formatUnbrokenDate(starts_on, today),
    });
  }
  if (ends_on === null) {
    return formatDateRange(group, today);
  }
  if (phase === 'ended') {
    return i18n.t('groups.dates.ended', {
      date: formatUnbrokenDate(ends_on, today),
    });
  }
  const count = differenceInCalendarDays(parseISO(ends_on), parseISO(today));
  return count === 0
    ? i18n.t('groups.dates.lastDay')
    : i18n.t('groups.dates.daysLeft', { count });
}

export function formatMemberCount(count: number): string {
  return i18n.t('groups.memberCount', {
    count,
    formattedCount: formatInteger(count),
  });
}

/** `10 February to 27 March · 41 walkers` */
export function formatDatesAndMembers(
  group: GroupDates & { member_count: number },
  today: string,
): string {
  return `${formatDateRange(group, today)} · ${formatMemberCount(group.member_count)}`;
}

export function formatStreetCount(count: number): string {
  return i18n.t('groups.streetCount', {
    count,
    formattedCount: formatInteger(count),
  });
}

/** `27 of 73 streets prayed` */
export function formatProgress(counts: StreetCounts): string {
  return i18n.t('groups.progress.summary', {
    completedCount: formatInteger(counts.completed_street_count),
    streets: formatStreetCount(counts.street_count),
  });
}

/** `740 m`, `810 yd` or `1.2 km` */
export function formatStreetLength(
  lengthM: number,
  unit: DistanceUnit,
): string {
  const value =
    10 * Math.max(1, Math.round(lengthM / METERS_PER_SHORT_UNIT[unit] / 10));
  return value <= MAX_SHORT_LENGTH
    ? i18n.t(`groups.shortLength.${unit}`, { value })
    : formatDistance(value * METERS_PER_SHORT_UNIT[unit], unit, 1);
}

/** `tomorrow`, `Monday` or `next Saturday`, for a time within a week. */
export function formatClaimExpiry(expiresAt: string, today: string): string {
  const expiry = parseISO(expiresAt);
  const weekday = format(expiry, 'EEEE');
  const dayCount = differenceInCalendarDays(expiry, parseISO(today));
  if (dayCount <= 0) {
    return formatLocalTime(expiry);
  }
  if (dayCount === 1) {
    return i18n.t('groups.dates.tomorrow');
  }
  return dayCount < 7 ? weekday : i18n.t('groups.dates.next', { weekday });
}

/** `You turned 6 streets gold` */
export function formatContribution(
  { added_streets, added_length_m }: WalkContribution,
  unit: DistanceUnit,
): string {
  const count = added_streets.filter(street => street.is_completed).length;
  if (count > 1) {
    return i18n.t('groups.contribution.completed', { count });
  }
  return added_length_m > 0
    ? i18n.t('groups.contribution.length', {
        length: formatStreetLength(added_length_m, unit),
      })
    : i18n.t('groups.contribution.none');
}
