import { findExcerpt, searchWalks } from '../../src/history/search';
import { buildMarker, buildSavedWalk } from '../support/walkBuilders';

const walk = buildSavedWalk({
  focus: 'Dún Laoghaire',
  note: 'It rained all the way along the pier (again).',
  markers: [buildMarker(), buildMarker({ text: 'Seán O’Neill' })],
});
const walks = [buildSavedWalk(), walk];

test.each([
  'dun',
  'PIER',
  'sean',
  '  Seán ',
  "o'neill",
  'pier laoghaire',
  '(again',
])('finds the walk by %j', query => {
  expect(searchWalks(walks, query)).toEqual([walk]);
});

test.each(['pier hospital', 'null', '.*'])('finds nothing for %j', query => {
  expect(searchWalks(walks, query)).toEqual([]);
});

test('returns every walk for a blank query', () => {
  expect(searchWalks(walks, ' ')).toEqual(walks);
});

test('starts an excerpt shortly before the match', () => {
  expect(findExcerpt(walk, 'pier')).toBe('…way along the pier (again).');
});

test('gives no excerpt when only the focus matches', () => {
  expect(findExcerpt(walk, 'laoghaire')).toBeNull();
});

test('finds a walk without a focus by its default title', () => {
  const morningWalk = buildSavedWalk({ localTime: '08:15' });
  const eveningWalk = buildSavedWalk({ localTime: '19:40' });

  expect(searchWalks([eveningWalk, morningWalk], 'morning')).toEqual([
    morningWalk,
  ]);
});

test("finds a walk by the words of a marker's answer", () => {
  const answer = { answeredOn: '2027-01-08', text: 'A crossing was put in' };
  const answeredWalk = buildSavedWalk({
    markers: [buildMarker({ isAnswered: true, answer })],
  });

  expect(searchWalks([answeredWalk], 'crossing')).toEqual([answeredWalk]);
});
