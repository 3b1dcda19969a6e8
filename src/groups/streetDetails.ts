import type { Group } from '../api/generated';
import { i18n } from '../locales/i18n';
import type { DistanceUnit } from '../utils/format';
import { getPhase } from './dates';
import {
  formatClaimExpiry,
  formatUnbrokenDate,
  formatStreetLength,
} from './format';
import { isPending, type Street } from './streets';

/** A pace that allows for prayer. */
const METERS_PER_MINUTE = 62;

/** `740 m · about 12 minutes · Waiting for a walker` */
export function formatStreetFacts(street: Street, unit: DistanceUnit): string {
  const count = Math.max(1, Math.round(street.lengthM / METERS_PER_MINUTE));
  const status = street.ownClaimExpiresAt === null ? street.status : 'ownClaim';
  return [
    formatStreetLength(street.lengthM, unit),
    ...(isPending(street) ? [i18n.t('groups.street.duration', { count })] : []),
    i18n.t(`groups.street.status.${status}`),
  ].join(' · ');
}

/** Says what has happened to `street`, or what the user can do about it. */
export function formatStreetMessage(
  street: Street,
  group: Group,
  today: string,
): string {
  const { status, manualCompletion, ownClaimExpiresAt } = street;
  const phase = getPhase(group, today);
  if (status === 'completed' && manualCompletion !== null) {
    return i18n.t(`groups.street.message.manual.${manualCompletion}`);
  }
  if (isPending(street) && phase !== 'active') {
    return i18n.t(`groups.street.message.${phase}`, {
      date: formatUnbrokenDate(group.starts_on, today),
    });
  }
  if (ownClaimExpiresAt !== null) {
    return i18n.t('groups.street.message.ownClaim', {
      expiry: formatClaimExpiry(ownClaimExpiresAt, today),
    });
  }
  return status === 'pending' && street.completedLengthM > 0
    ? i18n.t('groups.street.message.begun')
    : i18n.t(`groups.street.message.${status}`);
}

export function hasStreetActions(
  street: Street,
  group: Group,
  today: string,
): boolean {
  switch (street.status) {
    case 'excluded':
      return group.is_organiser;
    case 'completed':
      return street.manualCompletion !== null;
    default:
      return getPhase(group, today) === 'active';
  }
}
