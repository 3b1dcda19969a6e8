import {
  formatDateTime,
  formatDistance,
  formatDuration,
  formatPace,
  formatStopwatch,
} from '../../src/utils/format';

test.each([
  [999, '0.99 km'],
  [1000, '1.00 km'],
  [1150, '1.15 km'],
  [1_284_050, '1,284.05 km'],
])('rounds %d m down to %s', (distanceM, expected) => {
  expect(formatDistance(distanceM, 'km')).toBe(expected);
});

test('converts distance to miles', () => {
  expect(formatDistance(5000, 'mi', 1)).toBe('3.1 mi');
});

test.each([
  [59, '0:59'],
  [1900, '31:40'],
  [4145, '1:09:05'],
])('formats %d s on the stopwatch as %s', (seconds, expected) => {
  expect(formatStopwatch(seconds)).toBe(expected);
});

test.each([
  [899, '14 min'],
  [4145, '1 h 09'],
])('formats a duration of %d s as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test('formats pace per kilometre', () => {
  expect(formatPace(2410, 1900, 'km')).toBe('13:08');
});

test('shows no pace for a distance within GPS noise', () => {
  expect(formatPace(10, 60, 'km')).toBe('–:––');
});

test.each([
  ['2027-03-31T23:30Z', 'Today, 00:30'],
  ['2027-03-31T22:30Z', 'Yesterday, 23:30'],
  ['2027-01-07T07:35Z', 'Thu 7 Jan, 07:35'],
  ['2026-01-07T07:35Z', '7 Jan 2026, 07:35'],
])('formats %s in Dublin on 1 April 2027 as %s', (time, expected) => {
  const nowMs = Date.parse('2027-04-01T12:00Z');

  expect(formatDateTime(Date.parse(time), nowMs)).toBe(expected);
});
