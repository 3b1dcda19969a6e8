import { formatRoundedDistance } from '../../src/community/formatRoundedDistance';

test.each([
  [0, 'mi', 'Under 1 mi'],
  [1000, 'mi', '1 mi'],
  [3000, 'mi', '2 mi'],
  [1_204_000, 'km', '1,204 km'],
] as const)('formats %d m in %s as %s', (distanceM, unit, expectedText) => {
  expect(formatRoundedDistance(distanceM, unit)).toBe(expectedText);
});
