import { calculateStreak, listWeekDays } from '../../src/history/streak';

test.each([
  ['no walks', [], 0],
  ['walks up to today', ['2027-01-05', '2027-01-06'], 2],
  ['walks up to yesterday', ['2027-01-04', '2027-01-05'], 2],
  ['a last walk two days ago', ['2027-01-04'], 0],
  ['a missed day', ['2027-01-04', '2027-01-06'], 1],
])('counts the streak for %s', (_, dates, expectedDayCount) => {
  expect(calculateStreak(new Set(dates), '2027-01-06')).toBe(expectedDayCount);
});

test('continues a streak across the clock change', () => {
  const dates = new Set(['2027-03-27', '2027-03-28', '2027-03-29']);

  expect(calculateStreak(dates, '2027-03-29')).toBe(3);
});

test('ends the week on Sunday', () => {
  const days = listWeekDays(new Set(), '2027-01-10');

  expect(days.findIndex(day => day.isToday)).toBe(6);
});

test('marks only the walked days of this week', () => {
  const days = listWeekDays(
    new Set(['2027-01-03', '2027-01-05']),
    '2027-01-06',
  );

  expect(days.filter(day => day.hasWalk)).toEqual([days[1]]);
});
