import { encodePolyline } from '../../src/domain/polyline';
import { createOutlinePath } from '../../src/history/outlinePath';
import { GALWAY, moveNorth } from '../support/walkBuilders';

test('draws north upwards and fills the square', () => {
  const outline = [encodePolyline([GALWAY, moveNorth(GALWAY, 500)])];

  expect(createOutlinePath(outline, 40)).toBe('M0.0 20.0L0.0 -20.0');
});

test('draws a route across longitude 180 from west to east', () => {
  const path = [179.999, -179.999].map(longitude => ({
    latitude: -16.8,
    longitude,
  }));

  expect(createOutlinePath([encodePolyline(path)], 40)).toBe(
    'M-20.0 0.0L20.0 0.0',
  );
});

test('draws a route without extent as a dot', () => {
  expect(createOutlinePath([encodePolyline([GALWAY, GALWAY])], 40)).toBe(
    'M0.0 0.0L0.0 0.0',
  );
});
