import { formatArea } from '../../src/community/formatArea';

test.each([
  [0, 'km', '0 km²'],
  [15_000, 'km', '0.01 km²'],
  [999_999, 'km', '0.99 km²'],
  [5_890_000, 'km', '5.8 km²'],
  [1_204_600_000, 'km', '1,204 km²'],
  [5_890_000, 'mi', '2.2 mi²'],
] as const)('formats %d m² in %s as %s', (areaM2, unit, expectedText) => {
  expect(formatArea(areaM2, unit)).toBe(expectedText);
});
