import fc from 'fast-check';
import {
  createSection,
  joinSections,
  MAX_LINE_POINT_COUNT,
} from '../../src/groups/joinSections';
import type { Coordinate } from '../../src/types/geo';
import { TimeSlicer } from '../../src/utils/TimeSlicer';

/** Each number stands for one point. */
async function joinPaths(paths: number[][]): Promise<number[][]> {
  const createPoint = (latitude: number): Coordinate => ({
    latitude,
    longitude: 0,
  });
  const lines = await joinSections(
    paths.map(path => createSection(path.map(createPoint))),
    new TimeSlicer(),
  );
  return lines.map(line => line.map(point => point.latitude));
}

function listEdges(paths: number[][]): string[] {
  return paths.flatMap(path =>
    path.slice(1).map((point, index) => [point, path[index]].sort().join()),
  );
}

const nodeArbitrary = fc.nat(25);
const pathsArbitrary = fc
  .array(fc.tuple(nodeArbitrary, nodeArbitrary), { maxLength: 40 })
  .map(pairs => pairs.map(([start, end], index) => [start, 100 + index, end]));

test('joins sections that point in opposite directions', async () => {
  expect(
    await joinPaths([
      [1, 2],
      [4, 3, 2],
    ]),
  ).toEqual([[1, 2, 3, 4]]);
});

test('retraces a cul-de-sac, but not the last branch', async () => {
  expect(
    await joinPaths([
      [1, 2],
      [2, 3],
      [2, 4],
    ]),
  ).toEqual([[1, 2, 3, 2, 4]]);
});

test('draws separate roads as separate lines', async () => {
  expect(
    await joinPaths([
      [1, 2],
      [3, 4],
    ]),
  ).toHaveLength(2);
});

test('splits a long stroke without a gap', async () => {
  const paths = Array.from({ length: 2500 }, (_, index) => [index, index + 1]);

  const lines = await joinPaths(paths);

  expect(Math.max(...lines.map(line => line.length))).toBeLessThanOrEqual(
    MAX_LINE_POINT_COUNT,
  );
  expect(listEdges(lines)).toEqual(listEdges(paths));
});

test('covers every section, and nothing else', () =>
  fc.assert(
    fc.asyncProperty(pathsArbitrary, async paths => {
      expect(new Set(listEdges(await joinPaths(paths)))).toEqual(
        new Set(listEdges(paths)),
      );
    }),
    { seed: 1 },
  ));

test('draws at most twice the length of the sections', () =>
  fc.assert(
    fc.asyncProperty(pathsArbitrary, async paths => {
      expect(listEdges(await joinPaths(paths)).length).toBeLessThanOrEqual(
        2 * listEdges(paths).length,
      );
    }),
    { seed: 1 },
  ));
