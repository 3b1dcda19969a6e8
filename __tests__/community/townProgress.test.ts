import {
  calculateTownProgress,
  listCounties,
  sortByName,
} from '../../src/community/townProgress';

function buildTown(county: string, covered: boolean) {
  return { id: 1, name: 'Town', county, lat: 54, lng: -8, covered };
}

test('lists the progress of each county in alphabetical order', () => {
  const towns = [
    buildTown('Sligo', true),
    buildTown('Armagh', false),
    buildTown('Sligo', false),
  ];

  expect(listCounties(towns)).toEqual([
    { name: 'Armagh', coveredCount: 0, townCount: 1, fraction: 0 },
    { name: 'Sligo', coveredCount: 1, townCount: 2, fraction: 0.5 },
  ]);
});

test('reports no progress for an empty list', () => {
  expect(calculateTownProgress([]).fraction).toBe(0);
});

test('ignores accents when sorting names', () => {
  const towns = [{ name: 'Dundrum' }, { name: 'Dún Laoghaire' }];

  expect(sortByName(towns)[0].name).toBe('Dún Laoghaire');
});
