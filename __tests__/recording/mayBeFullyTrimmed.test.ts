import { mayBeFullyTrimmed } from '../../src/recording/mayBeFullyTrimmed';
import { recordMotions } from '../support/testRecorder';

jest.useFakeTimers();

test.each([
  ['590 m in a line', [{ seconds: 590 }], true],
  ['620 m in a line', [{ seconds: 620 }], false],
  [
    '290 m out and back',
    [{ seconds: 290 }, { seconds: 290, bearingDegrees: 180 }],
    true,
  ],
  [
    '320 m out and back',
    [{ seconds: 320 }, { seconds: 320, bearingDegrees: 180 }],
    false,
  ],
])('classifies %s', async (_name, motions, expectedResult) => {
  const { track } = await recordMotions(...motions);

  expect(mayBeFullyTrimmed(track)).toBe(expectedResult);
});
