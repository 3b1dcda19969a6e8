import { encodeCircle } from '../../dev/seed/sampleGroup';
import { createSquareBounds } from '../../src/community/mapCamera';
import {
  filterEnteredGroups,
  findVisibleGroup,
  shouldCountForGroups,
} from '../../src/groups/walkGroups';
import { buildGroup } from '../support/groupBuilders';
import { GALWAY, moveNorth } from '../support/walkBuilders';

const GROUPS = [0, 1000, 2000].map(distanceM =>
  buildGroup({
    id: `${distanceM} m`,
    boundary_polyline: encodeCircle(moveNorth(GALWAY, distanceM), 400),
  }),
);

test('selects the groups whose area a route enters', () => {
  const path = [0, 500, 1000, 1500].map(distanceM =>
    moveNorth(GALWAY, distanceM),
  );

  expect(filterEnteredGroups(GROUPS, [path])).toEqual(GROUPS.slice(0, 2));
});

test('selects no group for a walk without a route', () => {
  expect(filterEnteredGroups(GROUPS, [])).toEqual([]);
});

test.each([
  [1000, '1000 m'],
  [2900, '2000 m'],
  [9000, undefined],
])('a map centred %d m north shows the group %s', (distanceM, expectedId) => {
  const viewport = createSquareBounds(moveNorth(GALWAY, distanceM), 800);

  expect(findVisibleGroup(GROUPS, viewport)?.id).toBe(expectedId);
});

test.each([
  ['user', null, true],
  ['user', false, false],
  ['timeLimit', null, false],
  ['interrupted', null, false],
  ['timeLimit', true, true],
] as const)(
  'with finishReason %s and groupChoice %s, a walk counts: %s',
  (finishReason, groupChoice, expectedResult) => {
    expect(shouldCountForGroups({ finishReason, groupChoice })).toBe(
      expectedResult,
    );
  },
);
