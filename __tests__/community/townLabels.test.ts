import type { Town } from '../../src/api/generated';
import { fitIslandFrame } from '../../src/community/islandPaths';
import { createSquareBounds } from '../../src/community/mapCamera';
import { placeTownLabels } from '../../src/community/townLabels';
import { GALWAY } from '../support/walkBuilders';
import { buildTown } from './townBuilders';

/** 10 points for each kilometre. */
const FRAME = fitIslandFrame(
  { width: 400, height: 400 },
  createSquareBounds(GALWAY, 20_000),
);

function listLabelledNames(towns: Town[]): string[] {
  return placeTownLabels(towns, FRAME).map(({ town }) => town.name);
}

test('names the county’s namesake when a covered town is just above it', () => {
  const names = listLabelledNames([
    buildTown({ y: 1500, covered: true }),
    buildTown({ name: 'Galway', covered: true }),
  ]);

  expect(names).toContain('Galway');
});

test('omits a waiting town’s name that would be beside a covered town', () => {
  const names = listLabelledNames([
    buildTown({ name: 'Oranmore', y: -19_000 }),
    buildTown({ x: 4200, y: -16_000, covered: true }),
  ]);

  expect(names).not.toContain('Oranmore');
});

test('hides no covered town behind the name of the county’s namesake', () => {
  const names = listLabelledNames([
    buildTown({ y: 1500, covered: true }),
    buildTown({ y: -1500, covered: true }),
    buildTown({ name: 'Galway', covered: true }),
  ]);

  expect(names).not.toContain('Galway');
});

test('names the larger of two waiting towns whose names do not both fit', () => {
  const names = listLabelledNames([
    buildTown({ name: 'Abbey', y: -19_000 }),
    buildTown({ name: 'Tuam', x: 500, y: -19_000, radius_m: 2500 }),
  ]);

  expect(names).toEqual(['Tuam']);
});
