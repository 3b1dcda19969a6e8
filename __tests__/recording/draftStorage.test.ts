import { createFakeClock, createMemoryStorage } from '../../dev/standIns';
import {
  createNoiseSource,
  createTestRecorder,
  expectBetween,
  relaunchRecorder,
  startTestWalk,
} from '../support/testRecorder';
import { flushPromises } from '../support/flushPromises';

jest.useFakeTimers();

const STORAGE_FULL_ERROR = new Error('database or disk is full');

async function findKey(storage, suffix) {
  return (await storage.getAllKeys()).find(key => key.endsWith(suffix));
}

async function cloneStorage(storage) {
  const clone = createMemoryStorage();
  await clone.setMany(await storage.getMany(await storage.getAllKeys()));
  return clone;
}

/** Records a noisy walk, and captures the storage and the progress just before each write. */
async function captureEachWrite(seed) {
  const { recorder, storage, clock, simulateMotion } = await startTestWalk();
  const { setMany } = storage;
  const snapshots = [];
  storage.setMany = async entries => {
    const state = recorder.getState();
    snapshots.push({
      clock: createFakeClock(clock.getTimeMs() + 60_000),
      movingSeconds: recorder.getMovingSeconds(),
      distanceM: (state.walk ?? state).distanceM,
      storage: await cloneStorage(storage),
    });
    await setMany(entries);
  };

  const generateNoise = createNoiseSource({ seed });
  for (const command of [
    'addMarker',
    'pauseWalk',
    'resumeWalk',
    'finishWalk',
  ]) {
    for (let second = 0; second < 130 + seed; second++) {
      simulateMotion({ seconds: 1, generateNoise });
      await flushPromises();
    }
    await recorder[command]();
  }
  return snapshots;
}

describe('a process kill', () => {
  test.each([1, 2, 3])(
    'at any storage write loses at most 10 s (seed %d)',
    async seed => {
      const snapshots = await captureEachWrite(seed);
      expect(snapshots.length).toBeGreaterThan(70);

      for (const snapshot of snapshots) {
        const { finishWalk } = await relaunchRecorder(snapshot);
        const walk = await finishWalk();

        expectBetween(snapshot.movingSeconds - walk.movingSeconds, 0, 10);
        expect(snapshot.distanceM - walk.distanceM).toBeLessThanOrEqual(10);
      }
    },
  );

  test('restores the walk paused, with its focus, track and markers', async () => {
    const context = createTestRecorder();
    await context.recorder.startWalk('The Claddagh');
    context.simulateMotion({ seconds: 300 });
    const marker = await context.recorder.addMarker();
    context.clock.advanceMinutes(30);

    const { recorder } = await relaunchRecorder(context);

    expect(recorder.getState()).toMatchObject({
      status: 'paused',
      wasRestored: true,
      focus: 'The Claddagh',
      distanceM: 300,
      trackLines: [{ variant: 'route' }],
      markers: [marker],
    });
    expect(recorder.getMovingSeconds()).toBe(300);
  });

  test('keeps both parts of a walk that is resumed and killed again', async () => {
    const firstRun = await startTestWalk();
    firstRun.simulateMotion({ seconds: 300 });
    const secondRun = await relaunchRecorder(firstRun);
    await secondRun.recorder.resumeWalk();
    secondRun.simulateMotion({ seconds: 200 });

    const { finishWalk } = await relaunchRecorder(secondRun);

    expect(await finishWalk()).toMatchObject({
      distanceM: 500,
      movingSeconds: 500,
      track: { length: 2 },
    });
  });

  test('keeps the time of a walk that receives no fixes', async () => {
    const context = await startTestWalk();
    for (let second = 0; second < 300; second++) {
      context.clock.advanceMs(1000);
      jest.advanceTimersByTime(1000);
    }

    const { recorder } = await relaunchRecorder(context);

    expectBetween(recorder.getMovingSeconds(), 290, 300);
  });

  test('yields a finished walk with no overnight time on the next day', async () => {
    const context = await startTestWalk();
    context.simulateMotion({ seconds: 300 });
    context.clock.advanceMinutes(24 * 60);

    const { recorder, location } = await relaunchRecorder(context);

    expect(recorder.getState()).toMatchObject({
      finishReason: 'interrupted',
      walk: { distanceM: 300, movingSeconds: 300 },
    });
    expect(location.isWatching()).toBe(false);
  });

  test('between Finish and Save keeps the walk and shares nothing', async () => {
    const context = await startTestWalk();
    context.simulateMotion({
      seconds: 1000,
      generateNoise: createNoiseSource(),
    });
    await context.recorder.finishWalk();
    await context.recorder.setNote('A still morning');

    const { recorder, onSaveWalk } = await relaunchRecorder(context);

    expect(recorder.getState()).toEqual(context.recorder.getState());
    expect(onSaveWalk).not.toHaveBeenCalled();
  });
});

describe('full storage', () => {
  test('is reported while recording continues', async () => {
    const { recorder, storage, simulateMotion } = await startTestWalk();
    storage.setWriteError(STORAGE_FULL_ERROR);

    simulateMotion({ seconds: 300 });
    await flushPromises();

    expect(recorder.getState()).toMatchObject({
      status: 'active',
      hasStorageError: true,
    });
    expect(recorder.getState().distanceM).toBeGreaterThan(290);
  });

  test('loses nothing once space is available again', async () => {
    const context = createTestRecorder();
    context.storage.setWriteError(STORAGE_FULL_ERROR);
    await context.recorder.startWalk('The Claddagh');
    context.simulateMotion({ seconds: 590 });
    await flushPromises();

    context.storage.setWriteError(null);
    context.simulateMotion({ seconds: 10 });

    const { finishWalk } = await relaunchRecorder(context);
    expect(context.recorder.getState().hasStorageError).toBe(false);
    expect(await finishWalk()).toMatchObject({
      focus: 'The Claddagh',
      distanceM: 600,
    });
  });

  test('keeps the finished walk when Save fails', async () => {
    const { recorder, onSaveWalk } = await startTestWalk();
    await recorder.finishWalk();
    onSaveWalk.mockRejectedValue(STORAGE_FULL_ERROR);

    await expect(recorder.saveWalk({ isShared: false })).rejects.toBe(
      STORAGE_FULL_ERROR,
    );

    expect(recorder.getState().status).toBe('finished');
  });
});

describe('a corrupt record', () => {
  test.each([
    ['truncated JSON', json => json.slice(0, 40)],
    ['a truncated polyline', json => json.replace(/."\]/, '"]')],
    ['a missing time', json => json.replace(/\[\[\d+,/, '[[')],
    [
      'an unknown format version',
      json => json.replace('"formatVersion":1', '"formatVersion":2'),
    ],
  ])(
    'with %s loses only its own 2 minutes of track',
    async (_name, corruptJson) => {
      const context = await startTestWalk();
      const { storage } = context;
      context.simulateMotion({ seconds: 600 });
      await flushPromises();
      const key = await findKey(storage, 'chunk/2');
      await storage.setItem(key, corruptJson(await storage.getItem(key)));

      const { finishWalk } = await relaunchRecorder(context);

      const walk = await finishWalk();
      expectBetween(walk.distanceM, 475, 485);
      expect(walk.movingSeconds).toBe(600);
    },
  );

  test('as the header loses neither the track nor the time', async () => {
    const context = await startTestWalk();
    context.simulateMotion({ seconds: 600 });
    const expectedWalk = await context.finishWalk();
    await context.storage.setItem(
      await findKey(context.storage, 'header'),
      '{',
    );

    const { finishWalk } = await relaunchRecorder(context);

    expect(await finishWalk()).toEqual(expectedWalk);
  });
});

test('a new walk does not overwrite a draft that was not restored', async () => {
  const firstRun = await startTestWalk();
  firstRun.simulateMotion({ seconds: 300 });
  await flushPromises();
  const secondRun = await startTestWalk({
    storage: firstRun.storage,
    clock: firstRun.clock,
  });
  await secondRun.recorder.discardWalk();

  const { recorder } = await relaunchRecorder(secondRun);

  expect(recorder.getState().distanceM).toBe(300);
});
