import {
  calculateDailyMinutes,
  chooseScaleMinutes,
  groupByMonth,
} from '../../src/history/months';
import { buildSavedWalk } from '../support/walkBuilders';

test('puts a Dublin walk that starts at 2027-03-31T23:30Z in April', () => {
  const walk = buildSavedWalk({ startedAtMs: Date.parse('2027-03-31T23:30Z') });

  expect(groupByMonth([walk])).toEqual([
    { yearMonth: '2027-04', walks: [walk] },
  ]);
});

test('lists a month once when travel puts local dates out of order', () => {
  const walks = ['2027-02-01', '2027-01-31', '2027-02-01'].map(localDate =>
    buildSavedWalk({ localDate }),
  );

  expect(groupByMonth(walks).map(month => month.yearMonth)).toEqual([
    '2027-02',
    '2027-01',
  ]);
});

test('sums each day of a leap February, with walks that have no route', () => {
  const [month] = groupByMonth([
    buildSavedWalk({ localDate: '2028-02-29', movingSeconds: 1800 }),
    buildSavedWalk({
      localDate: '2028-02-29',
      distanceM: 0,
      movingSeconds: 600,
    }),
  ]);

  expect(calculateDailyMinutes(month)).toEqual([...Array(28).fill(null), 40]);
});

test.each([
  [0, 15],
  [32, 45],
  [60, 60],
  [61, 90],
])(
  'scales a longest day of %i minutes to %i',
  (maxMinutes, expectedMinutes) => {
    expect(chooseScaleMinutes(maxMinutes)).toBe(expectedMinutes);
  },
);
