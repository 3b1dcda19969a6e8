import {
  SAMPLE_BITSETS,
  SAMPLE_GEOMETRY,
} from '../../dev/mockServer/sampleGroupData';
import { BELFAST } from '../../dev/streets/cities';
import { applyOffset } from '../../src/domain/geometry';
import type { CompletionChange } from '../../src/groups/manualCompletions';
import { filterStreets } from '../../src/groups/streetFilters';
import { findNearestStreet } from '../../src/groups/streetNetwork';
import type { StreetProgress } from '../../src/groups/streets';
import { buildStreetList } from '../support/groupBuilders';

const MILL_STREET_CLAIM = {
  street_id: 4,
  name: 'Mill Street',
  expires_at: '2027-01-14T08:00:00Z',
};

function buildSampleList(progress: StreetProgress = {}) {
  return buildStreetList(SAMPLE_GEOMETRY, { ...SAMPLE_BITSETS, ...progress });
}

function buildChange(
  action: CompletionChange['action'],
  streetId: number,
): CompletionChange {
  return {
    id: action,
    groupId: 'group',
    streetIds: [streetId],
    action,
    date: '2027-01-07',
  };
}

test('reads each status from the bitsets', async () => {
  const { streets } = await buildSampleList({ excluded_streets: '02' });

  expect(streets.map(street => street.status)).toEqual([
    'completed',
    'completed',
    'pending',
    'claimed',
    'pending',
    'excluded',
  ]);
});

test('leaves an excluded street out of the totals', async () => {
  const { totals } = await buildSampleList({ excluded_streets: '02' });

  expect(totals).toEqual({
    street_count: 5,
    completed_street_count: 2,
    length_m: 5000,
    completed_length_m: 2500,
  });
});

test('completes a street whose manual completion is queued, and ends its claim', async () => {
  const { streets } = await buildSampleList({
    ownClaims: [MILL_STREET_CLAIM],
    changes: [buildChange('complete', 4)],
  });

  expect(streets[3]).toMatchObject({
    status: 'completed',
    manualCompletion: 'own',
    ownClaimExpiresAt: null,
  });
});

test('restores the walked sections when an unsent completion is undone', async () => {
  const { streets } = await buildSampleList({
    changes: [buildChange('complete', 3), buildChange('undoOwn', 3)],
  });

  expect(streets[2]).toMatchObject({
    status: 'pending',
    completedLengthM: 500,
  });
});

test('shows a street as pending while the undoing of its completion is queued', async () => {
  const { streets } = await buildSampleList({
    marked_streets: '10',
    own_marked_streets: '10',
    changes: [buildChange('undoOwn', 1)],
  });

  expect(streets[0].status).toBe('pending');
});

test("lists the user's claims and manual completions under their own filter", async () => {
  const { streets } = await buildSampleList({
    marked_streets: '30',
    own_marked_streets: '10',
    ownClaims: [MILL_STREET_CLAIM],
  });

  expect(filterStreets(streets, '').own.map(street => street.name)).toEqual([
    'Abbey Road',
    'Mill Street',
  ]);
});

test.each(["  BRIGID'S ", 'park st. brígid', 'brigids'])(
  'finds a street by the query "%s"',
  async query => {
    const { streets } = await buildSampleList();

    expect(
      filterStreets(streets, query).pending.map(street => street.name),
    ).toEqual(['St Brigid’s Park']);
  },
);

test.each([
  [{ x: 250, y: 20 }, 'Chapel Lane'],
  [{ x: 10, y: 25 }, 'Mill Street'],
  [{ x: 250, y: 250 }, undefined],
])('finds the street within 30 m of %j', async (offset, expectedName) => {
  const { streets } = await buildSampleList();

  expect(
    findNearestStreet(streets, applyOffset(BELFAST, offset), 30)?.name,
  ).toBe(expectedName);
});
