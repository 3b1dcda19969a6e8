import { listCountyPolygons } from '../../src/community/countyShape';
import { getTownPoint } from '../../src/community/islandPaths';
import { buildTown } from './townBuilders';

test('ends a county halfway to a town of the next one', () => {
  const town = buildTown();

  const [polygon] = listCountyPolygons(
    [town, buildTown({ y: -10_000, county: 'Clare' })],
    'Galway',
  );

  const southKm = Math.max(...polygon.map(({ y }) => y)) - getTownPoint(town).y;
  expect(southKm).toBeCloseTo(5);
});
