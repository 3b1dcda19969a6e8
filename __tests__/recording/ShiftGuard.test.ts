import {
  createNoiseSource,
  expectBetween,
  recordMotions,
  startTestWalk,
} from '../support/testRecorder';

jest.useFakeTimers();

const STOP = { seconds: 120, speedMps: 0 };

/** Simulates an hour at one place, with a position that alternates between two. */
function simulateIndoorHour(
  { simulateMotion },
  {
    shiftM = 60,
    accuracyM = 20,
    intervalSeconds = 5,
    shiftSeconds = intervalSeconds,
  } = {},
) {
  const signal = {
    intervalSeconds,
    generateNoise: createNoiseSource({ driftM: 1 }),
    fix: { accuracyM },
  };
  for (let index = 0; index < 20; index++) {
    simulateMotion({ ...signal, seconds: 180 - shiftSeconds, speedMps: 0 });
    simulateMotion({
      ...signal,
      seconds: shiftSeconds,
      speedMps: shiftM / shiftSeconds,
      bearingDegrees: 90 + 180 * index,
    });
  }
}

test.each([
  {},
  { shiftM: 35 },
  { shiftM: 100, intervalSeconds: 30 },
  { accuracyM: 10, intervalSeconds: 20 },
  { accuracyM: 40, intervalSeconds: 1 },
  { intervalSeconds: 1, shiftSeconds: 8 },
])(
  'counts nothing of a position that shifts indoors with %j',
  async options => {
    const context = await startTestWalk();

    simulateIndoorHour(context, options);

    expect((await context.finishWalk()).distanceM).toBe(0);
  },
);

test('continues the same polyline after an hour indoors', async () => {
  const context = await startTestWalk();
  context.simulateMotion({ seconds: 300 });
  simulateIndoorHour(context);

  context.simulateMotion({ seconds: 300 });

  const walk = await context.finishWalk();
  expectBetween(walk.distanceM, 595, 605);
  expect(walk.track[0].polylines).toHaveLength(1);
});

test.each([1, 20])(
  'counts walking between two stops 80 m apart, with a fix every %d s',
  async intervalSeconds => {
    const motions = [0, 180, 0, 180, 0, 180].flatMap(bearingDegrees => [
      { ...STOP, intervalSeconds },
      { seconds: 60, speedMps: 80 / 60, bearingDegrees, intervalSeconds },
    ]);

    const walk = await recordMotions(...motions);

    expectBetween(walk.distanceM, 450, 480);
  },
);

test('counts a signal gap after a stop once the walker moves on', async () => {
  const walk = await recordMotions(
    STOP,
    { seconds: 60, intervalSeconds: 60 },
    { seconds: 100, bearingDegrees: 90 },
  );

  expectBetween(walk.distanceM, 150, 160);
});
