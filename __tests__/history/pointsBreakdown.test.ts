import { listBreakdownRows } from '../../src/history/pointsBreakdown';
import type { SavedWalk } from '../../src/types/walk';
import { buildSavedWalk } from '../support/walkBuilders';

function listRows(overrides: Partial<SavedWalk>) {
  const walk = buildSavedWalk(overrides);
  return listBreakdownRows(walk, walk).map(row => [row.label, row.points]);
}

test('omits the bonus from a later walk of the day', () => {
  expect(
    listRows({ distanceM: 1999, points: 10, hasDailyBonus: false }),
  ).toEqual([['1 full kilometre', 10]]);
});

test('subtracts the points above the cap', () => {
  expect(listRows({ distanceM: 21_000, movingSeconds: 18_000 })).toEqual([
    ['21 full kilometres', 210],
    ['Daily bonus', 5],
    ['Limit of 200 points a walk', -15],
  ]);
});

test('lists every reason for not qualifying', () => {
  expect(listRows({ distanceM: 800, movingSeconds: 600 })).toEqual([
    ['Under 1 km', null],
    ['Under 15 minutes', null],
  ]);
});

test('explains a qualifying walk without points as an overlap', () => {
  expect(listRows({ points: 0, hasDailyBonus: false })).toEqual([
    ['Overlaps an earlier walk of yours', null],
  ]);
});
