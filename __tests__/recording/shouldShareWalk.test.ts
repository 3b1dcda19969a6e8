import { shouldShareWalk } from '../../src/recording/shouldShareWalk';
import { relaunchRecorder, startTestWalk } from '../support/testRecorder';

jest.useFakeTimers();

const PUBLIC_PROFILE = { route_visibility: 'public_anonymous' };

async function finishTestWalk({ seconds = 100, idleMinutes = 0 } = {}) {
  const context = await startTestWalk();
  context.simulateMotion({ seconds });
  context.clock.advanceMinutes(idleMinutes);
  await context.finishWalk();
  return context;
}

test('follows a public profile after a process kill', async () => {
  const { recorder } = await relaunchRecorder(await finishTestWalk());

  expect(shouldShareWalk(recorder.getState(), PUBLIC_PROFILE)).toBe(true);
});

test.each([true, false])(
  'keeps the choice %s after a process kill',
  async isShared => {
    const context = await finishTestWalk();
    await context.recorder.setShareChoice(isShared);

    const { recorder } = await relaunchRecorder(context);

    expect(shouldShareWalk(recorder.getState(), PUBLIC_PROFILE)).toBe(isShared);
  },
);

test.each([null, { route_visibility: 'private' }])(
  'overrides the choice for the profile %j',
  async profile => {
    const { recorder } = await finishTestWalk();

    await recorder.setShareChoice(true);

    expect(shouldShareWalk(recorder.getState(), profile)).toBe(false);
  },
);

test.each([
  ['has an empty track', { seconds: 0 }],
  ['reached the time limit', { idleMinutes: 12 * 60 }],
])('does not share a walk that %s', async (_name, options) => {
  const { recorder } = await finishTestWalk(options);

  expect(shouldShareWalk(recorder.getState(), PUBLIC_PROFILE)).toBe(false);
});
