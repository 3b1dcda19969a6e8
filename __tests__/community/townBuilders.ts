import type { Town } from '../../src/api/generated';
import { applyOffset } from '../../src/domain/geometry';
import { GALWAY } from '../support/walkBuilders';

let townCount = 0;

/** A waiting town `x` metres east and `y` metres north of Galway. */
export function buildTown({
  x = 0,
  y = 0,
  ...overrides
}: Partial<Town> & { x?: number; y?: number } = {}): Town {
  const { latitude: lat, longitude: lng } = applyOffset(GALWAY, { x, y });
  return {
    id: ++townCount,
    name: 'Bearna',
    county: 'Galway',
    radius_m: 1500,
    covered: false,
    lat,
    lng,
    ...overrides,
  };
}
