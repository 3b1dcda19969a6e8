import { relaunchRecorder, startTestWalk } from '../support/testRecorder';

jest.useFakeTimers();

test('saves a walk as the guest’s after a process kill', async () => {
  const context = await startTestWalk();
  await context.recorder.setBelongsToGuest(true);
  const { recorder, onSaveWalk } = await relaunchRecorder(context);
  await recorder.finishWalk();

  await recorder.saveWalk({ isShared: false });

  expect(onSaveWalk).toHaveBeenCalledWith(expect.anything(), {
    isShared: false,
    belongsToGuest: true,
  });
});
