import {
  createDoubleTapGuard,
  DOUBLE_TAP_TIMEOUT_MS,
  type DoubleTapGuard,
} from '../../src/utils/doubleTapGuard';

let guard: DoubleTapGuard;

function tapControl(
  timestamp: number,
  { pageX = 100, controlId }: { pageX?: number; controlId?: string } = {},
) {
  guard.recordTouchStart({ pageX, pageY: 700, timestamp });
  return guard.acceptPress(controlId);
}

beforeEach(() => {
  jest.useFakeTimers();
  guard = createDoubleTapGuard();
});

test.each([
  { intervalMs: 80, offset: 0, expected: false },
  { intervalMs: 600, offset: 25, expected: false },
  { intervalMs: 700, offset: 0, expected: true },
  { intervalMs: 80, offset: 48, expected: true },
])(
  'returns $expected for a tap $intervalMs ms later and $offset points away',
  ({ intervalMs, offset, expected }) => {
    tapControl(0);

    expect(tapControl(intervalMs, { pageX: 100 + offset })).toBe(expected);
  },
);

test('rejects a second tap that a busy JavaScript thread receives late', () => {
  tapControl(0);
  jest.advanceTimersByTime(3000);

  expect(tapControl(300)).toBe(false);
});

test('does not extend the timeout for a rejected tap', () => {
  expect([0, 400, 800].map(timestamp => tapControl(timestamp))).toEqual([
    true,
    false,
    true,
  ]);
});

test('accepts a press after a touch that pressed nothing', () => {
  guard.recordTouchStart({ pageX: 100, pageY: 700, timestamp: 0 });

  expect(tapControl(200)).toBe(true);
});

test('accepts each press that has no touch', () => {
  tapControl(0);

  expect([guard.acceptPress(), guard.acceptPress()]).toEqual([true, true]);
});

test.each([
  { firstId: 'next', secondId: 'next', expected: true },
  { firstId: undefined, secondId: 'next', expected: false },
  { firstId: 'next', secondId: undefined, expected: false },
])(
  'returns $expected for repeatable id $secondId after $firstId',
  ({ firstId, secondId, expected }) => {
    tapControl(0, { controlId: firstId });

    expect(tapControl(200, { controlId: secondId })).toBe(expected);
  },
);

test('publishes the guarded touch until the timeout', () => {
  tapControl(0);
  expect(guard.guardedTouch.getState()).toMatchObject({ pageX: 100 });

  jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS);

  expect(guard.guardedTouch.getState()).toBeNull();
});
