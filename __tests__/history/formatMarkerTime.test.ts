import { formatMarkerTime } from '../../src/history/formatMarkerTime';
import {
  buildFinishedWalk,
  buildSegment,
  DEFAULT_START_MS,
} from '../support/walkBuilders';

function getTimeMs(minute: number) {
  return DEFAULT_START_MS + minute * 60_000;
}

/** It is paused from minute 20 to minute 60. */
const walk = buildFinishedWalk({
  track: [buildSegment(), buildSegment({ startedAtMs: getTimeMs(60) })],
});

test.each([
  [10, /^10 min/],
  [40, /^20 min/],
  [65, /^25 min/],
])(
  'leaves pauses out of the time of a marker at minute %i',
  (minute, expectedText) => {
    expect(formatMarkerTime(walk, getTimeMs(minute))).toMatch(expectedText);
  },
);

test('counts from an adjusted start', () => {
  expect(
    formatMarkerTime({ ...walk, startedAtMs: getTimeMs(5) }, getTimeMs(65)),
  ).toMatch(/^20 min/);
});
