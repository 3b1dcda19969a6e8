import {
  deserializeAdjustment,
  deserializeSegment,
} from '../../src/api/walkConversion';
import { calculateWalkRange, cropTrack } from '../../src/domain/adjustment';
import { cases, segments } from '../../test-data/adjustment-cases.json';
import { buildFinishedWalk, buildTimedSegment } from '../support/walkBuilders';

test.each(cases)(
  'cropTrack: $name',
  ({ started_at, ended_at, expected_segments }) => {
    const adjustment = deserializeAdjustment({
      adjusted_started_at: started_at,
      adjusted_ended_at: ended_at,
    });

    expect(cropTrack(segments.map(deserializeSegment), adjustment)).toEqual(
      expected_segments.map(deserializeSegment),
    );
  },
);

test('a start that is adjusted past midnight wraps the local time', () => {
  const startedAtMs = Date.parse('2027-01-05T23:55:00Z');
  const walk = buildFinishedWalk({
    track: [buildTimedSegment({ startedAtMs })],
  });
  const adjustment = { startedAtMs: startedAtMs + 600_000, endedAtMs: null };

  expect(calculateWalkRange(walk, walk.track, adjustment)).toMatchObject({
    localTime: '00:05',
    movingSeconds: 1200,
    distanceM: 1600,
  });
});

test('a route without point times cannot be adjusted', () => {
  const walk = buildFinishedWalk();
  const adjustment = { startedAtMs: null, endedAtMs: walk.endedAtMs - 60_000 };

  expect(() => calculateWalkRange(walk, walk.track, adjustment)).toThrow(
    'requires timeOffsetsS',
  );
});
