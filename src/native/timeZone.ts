import { getTimeZone } from 'react-native-localize';

/**
 * A phone without a named zone reports an offset such as `GMT+01:00`, which the
 * server refuses. That becomes the IANA zone of its whole hours, whose sign is inverted.
 */
export function getIanaTimeZone(): string {
  // Hermes caches the time zone, so Intl would be wrong after travel.
  return getTimeZone().replace(
    /^GMT([+-])(\d\d):?\d\d$/,
    (_, sign, hours) => `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`,
  );
}
