import {
  expectBetween,
  recordMotions,
  relaunchRecorder,
  startTestWalk,
} from '../support/testRecorder';

jest.useFakeTimers();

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
  const walk = await recordMotions(drive, { seconds: 100, speedMps: 2 }, drive);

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

test('detects a slow ride from speeds that are reported every 10 s', async () => {
  const sparseFixes = { intervalSeconds: 10, seconds: 20 };
  const burst = { ...sparseFixes, speedMps: 5.2, fix: { speedMps: 5.2 } };
  const stop = { ...sparseFixes, speedMps: 0, fix: { speedMps: 0 } };

  const walk = await recordMotions(...Array(10).fill([burst, stop]).flat());

  expect(walk.distanceM).toBe(0);
});

describe('movement at 3.5 m/s', () => {
  const fastMotion = { seconds: 40, speedMps: 3.5 };

  test('is dropped when a ride follows it', async () => {
    const walk = await recordMotions({ seconds: 300 }, fastMotion, drive);

    expectBetween(walk.distanceM, 295, 310);
  });

  test('counts when walking follows it', async () => {
    const walk = await recordMotions(fastMotion, { seconds: 100 }, drive);

    expectBetween(walk.distanceM, 230, 245);
  });

  test('shows in the distance and on the map at once', async () => {
    const { recorder, simulateMotion } = await startTestWalk();

    simulateMotion(fastMotion);

    expectBetween(recorder.getState().distanceM, 130, 140);
    expect(recorder.getState().trackLines).toHaveLength(1);
  });

  test('survives a process kill', async () => {
    const context = await startTestWalk();
    context.simulateMotion(fastMotion);

    const { finishWalk } = await relaunchRecorder(context);

    expectBetween((await finishWalk()).distanceM, 139, 140);
  });
});

test.each([
  ['a ride', drive, true],
  ['a 600 m signal gap', { seconds: 600, intervalSeconds: 600 }, true],
  ['a 400 m signal gap', { seconds: 400, intervalSeconds: 400 }, false],
  ['a 60 m position error', { seconds: 3, speedMps: 20 }, false],
])(
  'reports omitted distance after %s and a process kill (%j): %s',
  async (_name, motion, expectedHasOmittedDistance) => {
    const context = await startTestWalk();
    [{ seconds: 100 }, motion, { seconds: 200 }].forEach(
      context.simulateMotion,
    );

    const { recorder } = await relaunchRecorder(context);
    await recorder.finishWalk();

    expect(recorder.getState().hasOmittedDistance).toBe(
      expectedHasOmittedDistance,
    );
  },
);
