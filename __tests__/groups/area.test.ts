import { applyOffset } from '../../src/domain/geometry';
import { decodePolyline, encodePolyline } from '../../src/domain/polyline';
import {
  addPoint,
  convertToArea,
  createBoundary,
  createDefaultArea,
  isInsideBoundary,
  MAX_CORNER_COUNT,
  stepRadiusM,
  type Area,
} from '../../src/groups/area';
import { GALWAY, moveNorth } from '../support/walkBuilders';

const CIRCLE: Area = {
  shape: 'circle',
  center: GALWAY,
  radiusM: 900,
  corners: [],
};
const L_SHAPE = [
  [0, 0],
  [200, 0],
  [200, 100],
  [100, 100],
  [100, 200],
  [0, 200],
].map(([x, y]) => applyOffset(GALWAY, { x, y }));

test.each([200, 1750, 10_000])(
  'recognises a stored circle of %d m',
  radiusM => {
    const polyline = encodePolyline(createBoundary({ ...CIRCLE, radiusM }));

    expect(convertToArea(decodePolyline(polyline))).toMatchObject({
      shape: 'circle',
      radiusM,
    });
  },
);

test('opens any other boundary as its corners', () => {
  expect(convertToArea(L_SHAPE)).toMatchObject({
    shape: 'polygon',
    corners: L_SHAPE,
  });
});

test('gives neighbouring homes the same default centre', () => {
  expect(createDefaultArea([GALWAY])).toEqual(
    createDefaultArea([moveNorth(GALWAY, 150)]),
  );
});

test('has no boundary before a centre is chosen', () => {
  expect(createBoundary(createDefaultArea([]))).toEqual([]);
});

test.each([
  [900, 1, 1100],
  [900, -1, 750],
  [200, -1, 200],
  [10_000, 1, 10_000],
] as const)(
  'steps a radius of %d m by %d to %d m',
  (radiusM, direction, expectedRadiusM) => {
    expect(stepRadiusM(radiusM, direction)).toBe(expectedRadiusM);
  },
);

test('adds no corner beyond the limit', () => {
  const area: Area = {
    ...CIRCLE,
    shape: 'polygon',
    corners: Array(MAX_CORNER_COUNT).fill(GALWAY),
  };

  expect(addPoint(area, L_SHAPE[1])).toEqual(area);
});

test.each([
  [50, 150, true],
  [150, 50, true],
  [150, 150, false],
  [-50, 50, false],
])(
  'the point (%d, %d) is inside a concave boundary: %s',
  (x, y, expectedResult) => {
    expect(isInsideBoundary(L_SHAPE, applyOffset(GALWAY, { x, y }))).toBe(
      expectedResult,
    );
  },
);
