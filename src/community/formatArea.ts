import { i18n } from '../locales/i18n';
import {
  formatDistanceValue,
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
  const metersPerUnit = METERS_PER_UNIT[unit];
  // `formatDistanceValue` divides by `metersPerUnit` a second time.
  const value = formatDistanceValue(
    areaM2 / metersPerUnit,
    unit,
    getFractionDigits(areaM2 / metersPerUnit ** 2),
  );
  return i18n.t(`community.map.area.${unit}`, { value });
}
