import { deserializeSegment } from '../../src/api/walkConversion';
import { applyOffset, calculatePathLengthM } from '../../src/domain/geometry';
import { decodePolyline, encodePolyline } from '../../src/domain/polyline';
import {
  createOutline,
  decodeTrack,
  measureTrack,
} from '../../src/domain/track';
import { statistics as statisticsCases } from '../../test-data/scoring-cases.json';
import { buildSegment, GALWAY } from '../support/walkBuilders';

test.each(statisticsCases)(
  'measures as the server does: $name',
  ({ segments, expected }) => {
    const totals = measureTrack(segments.map(deserializeSegment));

    expect(totals).toEqual({
      distanceM: expected.distance_m,
      movingSeconds: expected.moving_seconds,
    });
  },
);

test('a single point is neither a route nor an outline', () => {
  const segments = [
    { ...buildSegment(), polylines: [encodePolyline([GALWAY])] },
  ];

  expect(decodeTrack(segments)).toEqual([]);
  expect(createOutline(segments)).toEqual([]);
});

test('the outline of a 2,000-point circle keeps its shape in at most 48 points', () => {
  const circle = Array.from({ length: 2001 }, (_, index) => {
    const angle = (index * Math.PI) / 1000;
    return applyOffset(GALWAY, {
      x: 2000 * Math.cos(angle),
      y: 2000 * Math.sin(angle),
    });
  });

  const [outline] = createOutline([
    { ...buildSegment(), polylines: [encodePolyline(circle)] },
  ]).map(decodePolyline);

  expect(outline.length).toBeLessThanOrEqual(48);
  expect(
    calculatePathLengthM(outline) / calculatePathLengthM(circle),
  ).toBeCloseTo(1);
});

test('the outline of 100 segments has at most 48 points', () => {
  const segments = Array.from({ length: 100 }, () => buildSegment());

  expect(
    createOutline(segments).flatMap(decodePolyline).length,
  ).toBeLessThanOrEqual(48);
});
