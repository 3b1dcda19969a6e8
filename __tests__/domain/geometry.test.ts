import {
  applyOffset,
  calculateBounds,
  calculateDistanceM,
  doBoundsIntersect,
  getBoundsCenter,
  simplifyPath,
} from '../../src/domain/geometry';
import { GALWAY } from '../support/walkBuilders';

function createBounds([west, east], [south, north] = [0, 1]) {
  return { west, south, east, north };
}

test('an offset of 300 m east and 400 m north is 500 m away', () => {
  expect(
    calculateDistanceM(GALWAY, applyOffset(GALWAY, { x: 300, y: 400 })),
  ).toBeCloseTo(500, 1);
});

test.each([
  [
    [-9, -6, -7],
    [-9, -6],
  ],
  [
    [179, -178, -179],
    [179, -178],
  ],
  [[5], [5, 5]],
])('longitudes %j have the bounds %j', (longitudes, expectedRange) => {
  const coordinates = longitudes.map(longitude => ({
    latitude: 53,
    longitude,
  }));

  expect(calculateBounds(coordinates)).toEqual(
    createBounds(expectedRange, [53, 53]),
  );
});

test('an empty list has no bounds', () => {
  expect(() => calculateBounds([])).toThrow(RangeError);
});

test('the centre of bounds across the antimeridian lies inside them', () => {
  expect(getBoundsCenter(createBounds([179, -177]))).toEqual({
    latitude: 0.5,
    longitude: -179,
  });
});

test.each([
  [[0, 10], [4, 6], true],
  [[0, 10], [10, 20], true],
  [[0, 10], [11, 20], false],
  [[170, -170], [-175, -160], true],
  [[170, -170], [175, -175], true],
  [[170, -170], [0, 10], false],
])(
  'longitude ranges %j and %j intersect: %s',
  (firstRange, secondRange, expected) => {
    const [first, second] = [
      createBounds(firstRange),
      createBounds(secondRange),
    ];

    expect(doBoundsIntersect(first, second)).toBe(expected);
    expect(doBoundsIntersect(second, first)).toBe(expected);
  },
);

test('bounds at different latitudes do not intersect', () => {
  expect(
    doBoundsIntersect(
      createBounds([0, 1], [0, 1]),
      createBounds([0, 1], [2, 3]),
    ),
  ).toBe(false);
});

test('simplification keeps a corner and drops a deviation within the tolerance', () => {
  const path = [
    { x: 0, y: 0 },
    { x: 4, y: 50 },
    { x: 0, y: 100 },
    { x: 100, y: 100 },
  ].map(offset => applyOffset(GALWAY, offset));

  expect(simplifyPath(path, 5)).toEqual([path[0], path[2], path[3]]);
});
