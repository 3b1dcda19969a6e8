import { calculateBounds, getLongitudeSpan } from '../../src/domain/geometry';
import { scoreWalk } from '../../src/domain/scoring';
import { decodeTrack } from '../../src/domain/track';
import {
  createNoiseSource,
  expectBetween,
  recordMotions,
  startTestWalk,
} from '../support/testRecorder';
import { GALWAY, moveNorth } from '../support/walkBuilders';

jest.useFakeTimers();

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

describe('a signal gap', () => {
  function createGap(lengthM, seconds) {
    return { seconds, intervalSeconds: seconds, speedMps: lengthM / seconds };
  }

  test.each([
    [150, 120],
    [499, 400],
    [149, 60],
    [120, 30],
  ])('of %d m in %d s counts as a straight line', async (lengthM, seconds) => {
    const walk = await recordMotions(
      { seconds: 200 },
      createGap(lengthM, seconds),
      { seconds: 200 },
    );

    expectBetween(walk.distanceM - lengthM, 399, 400);
  });

  test.each([
    [501, 400],
    [151, 60],
    [120, 31],
  ])('of %d m in %d s is a jump', async (lengthM, seconds) => {
    const walk = await recordMotions(
      { seconds: 200 },
      createGap(lengthM, seconds),
      { seconds: 200 },
    );

    expectBetween(walk.distanceM, 385, 400);
    expect(walk.track[0].polylines).toHaveLength(2);
  });

  test.each([
    ['no fixes', {}],
    ['weak fixes', { intervalSeconds: 10, fix: { accuracyM: 65 } }],
  ])('of 9 km in 45 minutes with %s adds nothing', async (_name, signal) => {
    const walk = await recordMotions(
      { seconds: 520 },
      { ...createGap(9000, 2700), ...signal },
      { seconds: 30, speedMps: 0 },
    );

    expectBetween(walk.distanceM, 519, 520);
  });
});
