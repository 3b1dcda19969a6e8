import fc from 'fast-check';
import { decodeTrack } from '../../src/domain/track';
import {
  MAX_WALK_DURATION_MS,
  MAX_WALK_SPEED_MPS,
} from '../../src/domain/walkLimits';
import { relaunchRecorder, startTestWalk } from '../support/testRecorder';

jest.useFakeTimers();

const DAY_MS = 24 * 3_600_000;
/** The server allows this much beyond the speed limit. */
const DISTANCE_TOLERANCE_M = 100;

const timeShiftArbitrary = fc.oneof(
  fc.integer({ min: -120_000, max: 120_000 }),
  fc.integer({ min: -DAY_MS, max: DAY_MS }),
);

function createEventArbitrary(type, argumentArbitrary) {
  return fc.record({ type: fc.constant(type), argument: argumentArbitrary });
}

const eventArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: createEventArbitrary(
      'simulateMotion',
      fc.record({
        seconds: fc.integer({ min: 0, max: 300 }),
        speedMps: fc.constantFrom(0, 0.5, 1.4, 4.5, 5, 30),
        intervalSeconds: fc.constantFrom(1, 7, 60),
        bearingDegrees: fc.integer({ min: 0, max: 359 }),
      }),
    ),
  },
  {
    weight: 3,
    arbitrary: createEventArbitrary(
      'command',
      fc.constantFrom('pauseWalk', 'resumeWalk', 'resumeWalk'),
    ),
  },
  createEventArbitrary(
    'emitFix',
    fc.record(
      {
        latitude: fc.double(),
        longitude: fc.double(),
        accuracyM: fc.double(),
        speedMps: fc.double(),
      },
      { requiredKeys: [] },
    ),
  ),
  createEventArbitrary('shiftPosition', fc.integer({ min: 0, max: 50_000 })),
  createEventArbitrary('shiftGpsTime', timeShiftArbitrary),
  createEventArbitrary('shiftPhoneTime', timeShiftArbitrary),
  createEventArbitrary('kill', fc.constant(null)),
);

async function recordEvents(events) {
  let context = await startTestWalk();
  for (const { type, argument } of events) {
    if (type === 'kill') {
      context = await relaunchRecorder(context);
    } else if (type === 'command') {
      await context.recorder[argument]();
    } else {
      context[type](argument);
    }
  }
  return context.finishWalk();
}

function expectAscending(values) {
  expect(values).toEqual([...values].sort((first, second) => first - second));
}

function expectValidTimeOffsets(segment) {
  const { startedAtMs, endedAtMs, timeOffsetsS } = segment;
  expect(timeOffsetsS.map(offsets => offsets.length)).toEqual(
    decodeTrack([segment]).map(path => path.length),
  );
  expect(timeOffsetsS.flat().every(Number.isInteger)).toBe(true);
  expectAscending([
    0,
    ...timeOffsetsS.flat(),
    (endedAtMs - startedAtMs) / 1000,
  ]);
}

test('any sequence of fixes, clock changes, commands and kills yields a valid walk', async () => {
  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { maxLength: 30, size: 'max' }),
    async events => {
      const walk = await recordEvents(events);

      const times = walk.track.flatMap(segment => [
        segment.startedAtMs,
        segment.endedAtMs,
      ]);
      expectAscending(times);
      expect([walk.startedAtMs, walk.endedAtMs]).toEqual([
        times[0],
        times.at(-1),
      ]);
      expect(walk.endedAtMs - walk.startedAtMs).toBeLessThanOrEqual(
        MAX_WALK_DURATION_MS,
      );
      expect(walk.distanceM).toBeLessThanOrEqual(
        MAX_WALK_SPEED_MPS * walk.movingSeconds + DISTANCE_TOLERANCE_M,
      );
      expect(walk.track.flatMap(segment => segment.polylines)).toHaveLength(
        decodeTrack(walk.track).length,
      );
      walk.track.forEach(expectValidTimeOffsets);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 100 });
});
