import alea from 'alea';
import {
  applyOffset,
  calculateBounds,
  calculateOffset,
} from '../../src/domain/geometry';
import { MAX_PLAIN_LINES } from '../../src/domain/mapLayout';
import { decodePolyline, encodePolyline } from '../../src/domain/polyline';
import {
  calculateHistoryBounds,
  calculateLocalBounds,
} from '../../src/history/myMapBounds';
import {
  clusterMarkers,
  createClusterPin,
} from '../../src/history/myMapClusters';
import {
  mergeFullTracks,
  selectOutlineLines,
} from '../../src/history/myMapShapes';
import { MAX_MAP_PINS } from '../../src/services/map';
import type { Bounds, Coordinate } from '../../src/types/geo';
import type { SavedWalk } from '../../src/types/walk';
import { TimeSlicer } from '../../src/utils/TimeSlicer';
import { buildMarker, buildSavedWalk, GALWAY } from '../support/walkBuilders';

const BLOCK_SIZE_M = 100;
const BASE_WALK = buildSavedWalk();
let walkCount = 0;

function getCoordinate(x: number, y: number) {
  return applyOffset(GALWAY, { x, y });
}

/** Has a marker at its start. */
function buildWalk(path: Coordinate[]) {
  return {
    ...BASE_WALK,
    localId: `walk-${walkCount++}`,
    outline: [encodePolyline(path)],
    markers: [buildMarker(path[0])],
  };
}

/** A line north from `x` metres east and `y` metres north of Galway. */
function buildWalkAt(x: number, y: number, lengthM = 500) {
  return buildWalk([getCoordinate(x, y), getCoordinate(x, y + lengthM)]);
}

/** Follows 12 blocks of a street grid, from a random corner within 3 km of Galway. */
function buildGridWalk(seed: number) {
  const generateRandom = alea(seed);
  const corner = [0, 0].map(() => Math.round(generateRandom() * 60 - 30));
  return buildWalk(
    Array.from({ length: 13 }, () => {
      corner[Math.round(generateRandom())] += generateRandom() < 0.7 ? 1 : -1;
      return getCoordinate(corner[0] * BLOCK_SIZE_M, corner[1] * BLOCK_SIZE_M);
    }),
  );
}

/** Names each leg of `paths` by the two grid corners that it connects. */
function listStreets(paths: Coordinate[][]) {
  const streets = paths.flatMap(path => {
    const corners = path.map(coordinate =>
      Object.values(calculateOffset(GALWAY, coordinate))
        .map(offsetM => Math.round(offsetM / BLOCK_SIZE_M))
        .join(),
    );
    return corners
      .slice(1)
      .map((corner, index) => [corner, corners[index]].sort().join(' '));
  });
  return [...new Set(streets)].sort();
}

function createViewport(radiusM: number) {
  return calculateBounds([
    getCoordinate(-radiusM, -radiusM),
    getCoordinate(radiusM, radiusM),
  ]);
}

function selectLines(walks: SavedWalk[], viewport: Bounds) {
  return selectOutlineLines(walks, viewport, new TimeSlicer());
}

function selectClusters(walks: SavedWalk[], viewport: Bounds) {
  return clusterMarkers(walks, viewport, new TimeSlicer());
}

const repeatedWalks = Array.from({ length: 2000 }, () => buildWalkAt(0, 0));
const scatteredWalks = Array.from({ length: 2000 }, (_, index) =>
  buildWalkAt((index % 50) * 1000, Math.floor(index / 50) * 1000),
);

test('draws every walk in the viewport and no other', async () => {
  const walks = [buildWalkAt(0, 0), buildWalkAt(0, 0), buildWalkAt(9000, 0)];

  const lines = await selectLines(walks, createViewport(1000));

  expect([...lines.keys()]).toEqual([walks[0].localId, walks[1].localId]);
});

test.each([293, 700, 2000])(
  'draws every street of %d walks, and no other, within the line limit',
  async length => {
    const walks = Array.from({ length }, (_, index) => buildGridWalk(index));

    const lines = [
      ...(await selectLines(walks, createViewport(2000))).values(),
    ].flat();

    const isInView = (street: string) =>
      street.split(/[ ,]/).every(index => Math.abs(Number(index)) <= 20);
    const expectedStreets = listStreets(
      walks.map(walk => decodePolyline(walk.outline[0])),
    ).filter(isInView);
    expect(
      listStreets(lines.map(line => line.coordinates)).filter(isInView),
    ).toEqual(expectedStreets);
    expect(lines.length).toBeLessThanOrEqual(MAX_PLAIN_LINES);
  },
);

test('keeps the only walk of an area, older than 2,000 unconnected ones', async () => {
  const oldestWalk = buildWalkAt(-30_000, -30_000);

  const lines = await selectLines(
    [...scatteredWalks, oldestWalk],
    createViewport(50_000),
  );

  expect(
    [...lines.values()].flat().map(line => line.coordinates[0]),
  ).toContainEqual(decodePolyline(oldestWalk.outline[0])[0]);
});

test('keeps a street walked once beside a street walked 2,000 times', async () => {
  const oldestWalk = buildWalkAt(30, 0);

  const lines = await selectLines(
    [...repeatedWalks, oldestWalk],
    createViewport(1000),
  );

  expect([...lines.keys()]).toEqual([
    repeatedWalks[0].localId,
    oldestWalk.localId,
  ]);
});

test('keeps a straight road whose ends are outside the viewport', async () => {
  const oldestWalk = buildWalkAt(100, -2000, 4000);

  const lines = await selectLines(
    [...repeatedWalks, oldestWalk],
    createViewport(200),
  );

  expect(lines.has(oldestWalk.localId)).toBe(true);
});

test('stays within the line limit when full routes have many breaks', async () => {
  const outlines = await selectLines(scatteredWalks, createViewport(50_000));
  const fullTracks = new Map(
    scatteredWalks.map(({ localId }) => [
      localId,
      Array(5).fill(outlines.get(localId)?.[0]),
    ]),
  );

  expect(mergeFullTracks(outlines, fullTracks).length).toBeLessThanOrEqual(
    MAX_PLAIN_LINES,
  );
});

test('gives stacked markers one pin with their count', async () => {
  const walks = [
    buildWalkAt(-5, 0),
    buildWalkAt(5, 0),
    buildWalkAt(600, 0),
    buildWalkAt(0, 0),
    buildWalkAt(9000, 0),
  ];

  const clusters = await selectClusters(walks, createViewport(1000));

  expect(clusters.map(createClusterPin).map(pin => pin.count)).toEqual([
    3,
    undefined,
  ]);
});

test('counts each of 2,000 markers within the pin limit', async () => {
  const clusters = await selectClusters(
    scatteredWalks,
    await calculateHistoryBounds(scatteredWalks),
  );

  expect(clusters.flat()).toHaveLength(2000);
  expect(clusters.length).toBeLessThanOrEqual(MAX_MAP_PINS);
});

test('opens on the area of the latest walk', async () => {
  const localWalks = [buildWalkAt(0, 0), buildWalkAt(1000, 0)];

  expect(calculateLocalBounds([...localWalks, buildWalkAt(90_000, 0)])).toEqual(
    await calculateHistoryBounds(localWalks),
  );
});
