import { i18n } from '../locales/i18n';
import {
  formatQuotient,
  METERS_PER_UNIT,
  type DistanceUnit,
} from '../utils/format';

function getFractionDigits(value: number): number {
  if (value === 0 || value >= 100) {
    return 0;
  }
  return value < 1 ? 2 : 1;
}

/** `0.42 km²`, `5.8 km²` or `1,204 km²`. Rounds down, as distances do. */
export function formatArea(areaM2: number, unit: DistanceUnit): string {
  const unitAreaM2 = METERS_PER_UNIT[unit] ** 2;
  const value = formatQuotient(
    areaM2,
    unitAreaM2,
    getFractionDigits(areaM2 / unitAreaM2),
  );
  return i18n.t(`community.map.area.${unit}`, { value });
}
