import {
  calculateBounds,
  getLongitudeSpan,
} from '../../../src/domain/geometry';
import {
  calculateVisibleBounds,
  projectCoordinate,
  resolveCamera,
} from '../../../src/native/map/mapCamera';
import type { Bounds } from '../../../src/types/geo';
import { GALWAY } from '../../support/walkBuilders';

const SIZE = { width: 360, height: 500 };
const IRELAND = { west: -10.7, east: -5.4, south: 51.4, north: 55.4 };

function fitBounds(bounds: Bounds, size = SIZE) {
  return resolveCamera({ type: 'bounds', bounds }, size);
}

test('projects as Web Mercator with a 256-point world', () => {
  const point = projectCoordinate(
    { latitude: 66.51326, longitude: 90 },
    { center: { latitude: 0, longitude: 0 }, zoom: 0 },
  );

  expect(point).toEqual({ x: 64, y: expect.closeTo(-64) });
});

test('fitted bounds fill the view without touching its edges', () => {
  const visibleBounds = calculateVisibleBounds(fitBounds(IRELAND), SIZE);

  expect(visibleBounds.west).toBeLessThan(IRELAND.west);
  expect(visibleBounds.east).toBeGreaterThan(IRELAND.east);
  expect(visibleBounds.south).toBeLessThan(IRELAND.south);
  expect(visibleBounds.north).toBeGreaterThan(IRELAND.north);
  expect(getLongitudeSpan(visibleBounds)).toBeLessThan(
    1.25 * getLongitudeSpan(IRELAND),
  );
});

test('fits a single coordinate at street level', () => {
  expect(fitBounds(calculateBounds([GALWAY])).zoom).toBe(17);
});

test('centres bounds that cross the antimeridian', () => {
  const { center } = fitBounds({
    west: 179.9,
    east: -179.7,
    south: -17,
    north: -16.9,
  });

  expect(center.longitude).toBeCloseTo(-179.9);
});

test('gives a valid zoom when cards cover the whole map', () => {
  expect(fitBounds(IRELAND, { width: 320, height: 1 }).zoom).toBe(2);
});
