import { i18n } from '../locales/i18n';
import {
  formatInteger,
  METERS_PER_UNIT,
  type DistanceUnit,
} from '../utils/format';

/** For a distance that the server has already rounded down to whole kilometres. */
export function formatRoundedDistance(
  distanceM: number,
  unit: DistanceUnit,
): string {
  const value = Math.round(distanceM / METERS_PER_UNIT[unit]);
  return value === 0
    ? i18n.t(`community.leaderboard.underOneUnit.${unit}`)
    : `${formatInteger(value)} ${i18n.t(`common.units.${unit}`)}`;
}
