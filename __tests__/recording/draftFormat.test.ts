import { createFakeClock, createMemoryStorage } from '../../dev/standIns';
import releasedDrafts from '../../test-data/drafts-1.0.0.json';
import { relaunchRecorder } from '../support/testRecorder';

jest.useFakeTimers();

async function restoreDraft({ entries, expectedWalk }) {
  const storage = createMemoryStorage();
  await storage.setMany(entries);
  const clock = createFakeClock(expectedWalk.endedAtMs + 60_000);
  return relaunchRecorder({ storage, clock });
}

describe('a draft that release 1.0.0 stored', () => {
  test.each(['active', 'paused', 'finished'])(
    'while %s opens whole, and its points are given no times',
    async status => {
      const { segments, ...details } = releasedDrafts[status].expectedWalk;

      const { finishWalk } = await restoreDraft(releasedDrafts[status]);

      const walk = await finishWalk();
      expect(walk).toMatchObject(details);
      expect(walk.track).toStrictEqual(segments);
    },
  );

  test('after Finish reopens finished and unshared', async () => {
    const { recorder } = await restoreDraft(releasedDrafts.finished);

    expect(recorder.getState()).toMatchObject({
      status: 'finished',
      shareChoice: false,
    });
  });

  test.each(['active', 'paused'])(
    'while %s continues in a timed segment, which survives another kill',
    async status => {
      const context = await restoreDraft(releasedDrafts[status]);
      await context.recorder.resumeWalk();
      context.simulateMotion({ seconds: 200 });

      const { finishWalk } = await relaunchRecorder(context);

      const { track } = await finishWalk();
      expect(track.slice(0, -1)).toStrictEqual(
        releasedDrafts[status].expectedWalk.segments,
      );
      expect(track.at(-1).timeOffsetsS[0].at(-1)).toBe(200);
    },
  );
});
