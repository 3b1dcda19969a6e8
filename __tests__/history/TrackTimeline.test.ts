import { cropTrack } from '../../src/domain/adjustment';
import { measureTrack } from '../../src/domain/track';
import { NO_CUTS, TrackTimeline } from '../../src/history/TrackTimeline';
import { buildTimedSegment, DEFAULT_START_MS } from '../support/walkBuilders';

const MINUTE_MS = 60_000;
const PAUSED_TRACK = [0, 40].map(startMinute =>
  buildTimedSegment({
    startedAtMs: DEFAULT_START_MS + startMinute * MINUTE_MS,
    walkingMinutes: 10,
  }),
);

test('a step skips a pause', () => {
  const timeline = new TrackTimeline(PAUSED_TRACK);

  const cuts = timeline.moveEnd(NO_CUTS, 'end', -11 * MINUTE_MS);

  expect(timeline.getTimeMs(cuts, 'end')).toBe(
    DEFAULT_START_MS + 9 * MINUTE_MS,
  );
});

test('a step leaves at least a minute', () => {
  const timeline = new TrackTimeline(PAUSED_TRACK);

  const cuts = timeline.moveEnd(NO_CUTS, 'start', 60 * MINUTE_MS);

  expect(timeline.previewWalk(cuts).movingSeconds).toBe(60);
});

test('the preview has the totals that are saved', () => {
  const timeline = new TrackTimeline(PAUSED_TRACK);
  const cuts = { start: 2.5 * MINUTE_MS, end: 4 * MINUTE_MS };

  expect(timeline.previewWalk(cuts)).toMatchObject(
    measureTrack(cropTrack(PAUSED_TRACK, timeline.convertToAdjustment(cuts))),
  );
});

test.each([
  [120, DEFAULT_START_MS + 30 * MINUTE_MS],
  [4, null],
])(
  'the arrival after %d standing minutes is %p',
  (standingMinutes, expectedTimeMs) => {
    const timeline = new TrackTimeline([
      buildTimedSegment({ standingMinutes }),
    ]);

    expect(timeline.findArrivalTimeMs()).toBe(expectedTimeMs);
  },
);
