import { calculateDefaultBounds } from '../../src/community/mapCamera';
import { IRELAND_BOUNDS } from '../../src/config/irelandBounds';
import { getLongitudeSpan } from '../../src/domain/geometry';
import { GALWAY, moveNorth } from '../support/walkBuilders';

test('shows Ireland when there is no route', () => {
  expect(calculateDefaultBounds([])).toEqual(IRELAND_BOUNDS);
});

test('shows the whole of a long route', () => {
  const end = moveNorth(GALWAY, 10_000);

  expect(calculateDefaultBounds([GALWAY, end])).toMatchObject({
    south: GALWAY.latitude,
    north: end.latitude,
  });
});

test('shows the surroundings of a short route', () => {
  const { north } = calculateDefaultBounds([GALWAY, moveNorth(GALWAY, 20)]);

  expect(north).toBeGreaterThan(moveNorth(GALWAY, 500).latitude);
});

test('stays narrow for a route across the antimeridian', () => {
  const bounds = calculateDefaultBounds([
    { latitude: -16.8, longitude: 179.999 },
    { latitude: -16.8, longitude: -179.999 },
  ]);

  expect(getLongitudeSpan(bounds)).toBeLessThan(0.1);
});
