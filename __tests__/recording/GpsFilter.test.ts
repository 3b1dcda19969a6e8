import { calculateBounds, getLongitudeSpan } from '../../src/domain/geometry';
import { scoreWalk } from '../../src/domain/scoring';
import { decodeTrack } from '../../src/domain/track';
import {
  createNoiseSource,
  expectBetween,
  relaunchRecorder,
  startTestWalk,
} from '../support/testRecorder';
import { GALWAY, moveNorth } from '../support/walkBuilders';

jest.useFakeTimers();

async function recordMotions(...motions) {
  const { simulateMotion, finishWalk } = await startTestWalk();
  motions.forEach(simulateMotion);
  return finishWalk();
}

describe('inclusive limits', () => {
  test('accepts an accuracy of 50 m', async () => {
    const walk = await recordMotions({ seconds: 600, fix: { accuracyM: 50 } });

    expectBetween(walk.distanceM, 599, 600);
  });

  test.each([
    { accuracyM: 50.1 },
    { accuracyM: 0 },
    { accuracyM: -1 },
    { latitude: NaN },
    { longitude: 181 },
    { timeMs: NaN },
  ])('ignores fixes with %p', async fix => {
    const walk = await recordMotions({ seconds: 600, fix });

    expect(walk).toMatchObject({ distanceM: 0, movingSeconds: 600 });
  });

  test('accepts 4.5 m/s', async () => {
    const walk = await recordMotions({
      seconds: 600,
      speedMps: 4.5,
      fix: { speedMps: 4.5 },
    });

    expectBetween(walk.distanceM, 2699, 2700);
  });

  test('rejects 4.6 m/s', async () => {
    const walk = await recordMotions({ seconds: 600, speedMps: 4.6 });

    expect(walk.distanceM).toBe(0);
  });
});

describe('noise', () => {
  test('counts nothing when fixes alternate 2 m apart for 15 minutes', async () => {
    const { clock, emitFix, finishWalk } = await startTestWalk();

    for (let second = 0; second < 900; second++) {
      emitFix(moveNorth(GALWAY, 2 * (second % 2)));
      clock.advanceMs(1000);
    }

    expect(await finishWalk()).toMatchObject({
      distanceM: 0,
      movingSeconds: 900,
    });
  });

  test('counts almost nothing of 30 minutes of drift', async () => {
    const walk = await recordMotions({
      seconds: 1800,
      speedMps: 0,
      generateNoise: createNoiseSource(),
    });

    expect(walk.distanceM).toBeLessThan(30);
  });

  test('qualifies 40 minutes at 0.5 m/s', async () => {
    const walk = await recordMotions({ seconds: 2400, speedMps: 0.5 });

    expectBetween(walk.distanceM, 1199, 1200);
    expect(scoreWalk(walk, []).isQualifying).toBe(true);
  });

  describe.each([0.5, 1.4, 3.5])('at %d m/s', speedMps => {
    test.each([1, 5, 15])(
      'measures a noisy square within 5%% with a fix every %d s',
      async intervalSeconds => {
        const side = {
          seconds: 600,
          speedMps,
          intervalSeconds,
          generateNoise: createNoiseSource(),
          fix: { accuracyM: 8 },
        };

        const walk = await recordMotions(
          ...[0, 90, 180, 270].map(bearingDegrees => ({
            ...side,
            bearingDegrees,
          })),
        );

        expectBetween(walk.distanceM / (2400 * speedMps), 0.95, 1.05);
      },
    );
  });

  test('counts the metres after the last accepted point', async () => {
    const { recorder, simulateMotion, finishWalk } = await startTestWalk();
    simulateMotion({ seconds: 1002, fix: { accuracyM: 20 } });
    expect(recorder.getState().distanceM).toBeLessThan(1000);

    expectBetween((await finishWalk()).distanceM, 1001, 1002);
  });
});

describe('outliers', () => {
  test('drops a first fix that is 900 m out', async () => {
    const { clock, emitFix, simulateMotion, finishWalk } =
      await startTestWalk();
    emitFix(moveNorth(GALWAY, -900));
    clock.advanceMs(1000);

    simulateMotion({ seconds: 1500 });

    expectBetween((await finishWalk()).distanceM, 1495, 1500);
  });

  test('drops a cached first fix from before Start', async () => {
    const { clock, emitFix, simulateMotion, finishWalk } =
      await startTestWalk();
    emitFix({
      ...moveNorth(GALWAY, -150),
      timeMs: clock.getTimeMs() - 120_000,
    });

    simulateMotion({ seconds: 100 });

    expectBetween((await finishWalk()).distanceM, 99, 100);
  });

  test('ignores one fix at (0, 0)', async () => {
    const { recorder, clock, emitFix, simulateMotion, finishWalk } =
      await startTestWalk();
    simulateMotion({ seconds: 100 });
    clock.advanceMs(1000);

    emitFix({ latitude: 0, longitude: 0 });

    expect(recorder.getState().position.latitude).toBeCloseTo(GALWAY.latitude);
    simulateMotion({ seconds: 100 });
    expectBetween((await finishWalk()).distanceM, 199, 200);
  });

  test('ignores fixes that are delivered again', async () => {
    const { clock, emitFix, simulateMotion, finishWalk } =
      await startTestWalk();
    const startMs = clock.getTimeMs();
    simulateMotion({ seconds: 100 });

    for (let second = 80; second <= 90; second++) {
      emitFix({
        ...moveNorth(GALWAY, second),
        timeMs: startMs + second * 1000,
      });
    }

    expectBetween((await finishWalk()).distanceM, 99, 100);
  });

  test('continues in a new polyline after a confirmed jump', async () => {
    const { shiftPosition, simulateMotion, finishWalk } = await startTestWalk();
    simulateMotion({ seconds: 200 });

    shiftPosition(500, 90);
    simulateMotion({ seconds: 200 });

    const walk = await finishWalk();
    expectBetween(walk.distanceM, 385, 400);
    expect(walk.track[0].polylines).toHaveLength(2);
  });

  test('counts 150 m walked in 120 s without a signal', async () => {
    const walk = await recordMotions(
      { seconds: 100 },
      { seconds: 120, intervalSeconds: 120, speedMps: 1.25 },
      { seconds: 100 },
    );

    expectBetween(walk.distanceM, 349, 350);
  });

  test('measures a track across longitude 180', async () => {
    const { simulateMotion, finishWalk } = await startTestWalk({
      start: { latitude: -16.8, longitude: 179.997 },
    });

    simulateMotion({ seconds: 600, bearingDegrees: 90 });

    const walk = await finishWalk();
    const bounds = calculateBounds(decodeTrack(walk.track).flat());
    expectBetween(walk.distanceM, 599, 600);
    expect(getLongitudeSpan(bounds)).toBeLessThan(0.01);
  });
});

describe('rides', () => {
  const drive = { seconds: 250, speedMps: 20 };

  test.each([1, 10, 50])(
    'counts nothing of a 5 km drive and a 16-minute stop, with a fix every %d s',
    async intervalSeconds => {
      const walk = await recordMotions(
        { ...drive, intervalSeconds },
        { seconds: 960, speedMps: 0, intervalSeconds },
      );

      expect(walk.distanceM).toBe(0);
    },
  );

  test('counts nothing of slow traffic between two fast stretches', async () => {
    const walk = await recordMotions(
      drive,
      { seconds: 100, speedMps: 2 },
      drive,
    );

    expect(walk.distanceM).toBe(0);
  });

  test('counts nothing of a tunnel during a ride', async () => {
    const walk = await recordMotions(
      drive,
      { seconds: 20, speedMps: 0 },
      { seconds: 200, intervalSeconds: 200, speedMps: 4 },
      { seconds: 300 },
    );

    expectBetween(walk.distanceM, 285, 300);
  });

  test('detects short bursts of a ride from the reported speed', async () => {
    const burst = { seconds: 8, speedMps: 6, fix: { speedMps: 6 } };
    const stop = { seconds: 20, speedMps: 0 };

    const walk = await recordMotions(...Array(10).fill([burst, stop]).flat());

    expect(walk.distanceM).toBe(0);
  });

  test('continues in a new polyline of the same segment after a ride', async () => {
    const walk = await recordMotions({ seconds: 300 }, drive, { seconds: 300 });

    expectBetween(walk.distanceM, 580, 600);
    expect(walk.track).toMatchObject([{ polylines: { length: 2 } }]);
  });

  test('counts a minute of walking between a ride and Finish', async () => {
    const walk = await recordMotions(drive, { seconds: 60 });

    expectBetween(walk.distanceM, 45, 60);
  });

  test('keeps a minute of walking between a ride and a process kill', async () => {
    const context = await startTestWalk();
    [drive, { seconds: 60 }].forEach(context.simulateMotion);

    const { finishWalk } = await relaunchRecorder(context);

    expectBetween((await finishWalk()).distanceM, 45, 60);
  });

  test('counts nothing of slow traffic between a ride and Finish', async () => {
    const walk = await recordMotions(drive, { seconds: 60, speedMps: 3 });

    expect(walk.distanceM).toBe(0);
  });

  test('continues after a ride with only one fix a minute', async () => {
    const walk = await recordMotions(drive, {
      seconds: 1200,
      intervalSeconds: 60,
    });

    expectBetween(walk.distanceM, 1100, 1200);
  });
});
