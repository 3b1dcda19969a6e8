import { formatSchedule } from '../../../src/components/profile/weekdays';

test.each([
  [[], 'Choose at least one day'],
  [[1], 'Mon at 07:30'],
  [[0, 3, 1], 'Mon, Wed and Sun at 07:30'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day at 07:30'],
])('formats the days %j as %j', (days, expected) => {
  expect(formatSchedule({ days, time: '07:30' })).toBe(expected);
});
