import { relaunchRecorder, startTestWalk } from '../support/testRecorder';

jest.useFakeTimers();

async function finishTenMinuteWalk() {
  const context = await startTestWalk();
  context.simulateMotion({ seconds: 600 });
  const { startedAtMs } = await context.finishWalk();
  return { ...context, getTimeMs: minutes => startedAtMs + minutes * 60_000 };
}

describe('an adjusted end', () => {
  test('shortens the walk and survives a process kill', async () => {
    const context = await finishTenMinuteWalk();
    await context.recorder.setAdjustedEnd(context.getTimeMs(4));

    const { recorder } = await relaunchRecorder(context);

    expect(recorder.getState().walk).toMatchObject({
      movingSeconds: 240,
      distanceM: expect.closeTo(240, -1.3),
    });
  });

  test('can be undone without loss', async () => {
    const { recorder, getTimeMs } = await finishTenMinuteWalk();
    const expectedWalk = recorder.getState().walk;
    await recorder.setAdjustedEnd(getTimeMs(4));

    await recorder.setAdjustedEnd(null);

    expect(recorder.getState().walk).toEqual(expectedWalk);
  });
});

describe('continueWalk', () => {
  test('records on, and counts the time on Summary as a pause', async () => {
    const { recorder, clock, simulateMotion, finishWalk } =
      await finishTenMinuteWalk();
    clock.advanceMinutes(3);

    await recorder.continueWalk();
    simulateMotion({ seconds: 300 });

    expect(await finishWalk()).toMatchObject({
      movingSeconds: 900,
      distanceM: expect.closeTo(900, -1),
    });
  });

  test('works after a process kill', async () => {
    const { recorder } = await relaunchRecorder(await finishTenMinuteWalk());

    await recorder.continueWalk();

    expect(recorder.getState()).toMatchObject({
      status: 'active',
      isWatchingLocation: true,
    });
  });

  test('keeps the note and an adjusted start, but not an adjusted end', async () => {
    const { recorder, getTimeMs, finishWalk } = await finishTenMinuteWalk();
    await recorder.setNote('A still morning');
    await recorder.setAdjustment({
      startedAtMs: getTimeMs(1),
      endedAtMs: getTimeMs(4),
    });

    await recorder.continueWalk();

    expect(await finishWalk()).toMatchObject({
      note: 'A still morning',
      adjustment: { startedAtMs: getTimeMs(1), endedAtMs: null },
    });
  });

  test('does nothing 12 hours after Start', async () => {
    const { recorder, clock } = await finishTenMinuteWalk();
    clock.advanceMinutes(12 * 60);

    await recorder.continueWalk();

    expect(recorder.getState()).toMatchObject({
      finishReason: 'user',
      canContinue: false,
    });
  });

  test('does nothing for a saved walk whose draft remained', async () => {
    const context = await finishTenMinuteWalk();
    jest
      .spyOn(context.storage, 'removeMany')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await context.recorder.saveWalk({ isShared: false });
    const { recorder } = await relaunchRecorder(context);

    await recorder.continueWalk();

    expect(recorder.getState().status).toBe('finished');
  });
});
