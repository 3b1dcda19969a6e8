import { TimeSlicer } from '../../src/utils/TimeSlicer';

test.each([
  [0, [100]],
  [5, [3]],
])(
  'lets a timer run between items that take %i ms',
  async (itemDurationMs, expectedCounts) => {
    let visitCount = 0;
    const countsSeenByTimer: number[] = [];
    const getTime = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => visitCount * itemDurationMs);
    const timer = new Promise(resolve =>
      setTimeout(() => resolve(countsSeenByTimer.push(visitCount)), 0),
    );

    await new TimeSlicer().forEach(Array(100).fill(null), () => visitCount++);
    await timer;
    getTime.mockRestore();

    expect(countsSeenByTimer).toEqual(expectedCounts);
  },
);
