import { searchTowns } from '../../src/community/searchTowns';
import { buildTown } from './townBuilders';

const towns = [
  buildTown({ name: 'Corofin', county: 'Clare' }),
  buildTown({ name: 'O’Briensbridge', county: 'Clare' }),
  buildTown({ name: 'Claregalway' }),
  buildTown({ name: 'Corofin' }),
  buildTown({ name: 'Galway' }),
];

test.each([
  ['obriens', ['O’Briensbridge']],
  ['galway', ['Galway', 'Claregalway', 'Corofin']],
  ['clare', ['Claregalway', 'Corofin', 'O’Briensbridge']],
  ['Corofin, Clare', ['Corofin']],
  [' ', []],
])('%j finds %j', (query, expectedNames) => {
  expect(searchTowns(towns, query).map(town => town.name)).toEqual(
    expectedNames,
  );
});
