import { applyOffset, calculateBounds } from '../../src/domain/geometry';
import { encodePolyline } from '../../src/domain/polyline';
import {
  calculateHistoryBounds,
  calculateLocalBounds,
} from '../../src/history/myMapBounds';
import {
  mergeFullTracks,
  selectMarkerPins,
  selectOutlineLines,
} from '../../src/history/myMapShapes';
import { MAX_MAP_LINES, MAX_MAP_PINS } from '../../src/services/map';
import { buildMarker, buildSavedWalk, GALWAY } from '../support/walkBuilders';

function getCoordinate(x: number, y: number) {
  return applyOffset(GALWAY, { x, y });
}

/** A line north from `x` metres east and `y` metres north of Galway, with a marker at its start. */
function buildWalkAt(x: number, y: number, lengthM = 500) {
  const start = getCoordinate(x, y);
  return buildSavedWalk({
    outline: [encodePolyline([start, getCoordinate(x, y + lengthM)])],
    markers: [buildMarker(start)],
  });
}

function createViewport(radiusM: number) {
  return calculateBounds([
    getCoordinate(-radiusM, -radiusM),
    getCoordinate(radiusM, radiusM),
  ]);
}

const repeatedWalks = Array.from({ length: 2000 }, () => buildWalkAt(0, 0));
const scatteredWalks = Array.from({ length: 2000 }, (_, index) =>
  buildWalkAt((index % 50) * 1000, Math.floor(index / 50) * 1000),
);

test('draws every walk in the viewport and no other', async () => {
  const walks = [buildWalkAt(0, 0), buildWalkAt(0, 0), buildWalkAt(9000, 0)];

  const lines = await selectOutlineLines(walks, createViewport(1000));

  expect([...lines.keys()]).toEqual([walks[0].localId, walks[1].localId]);
});

test('limits the lines of 2,000 walks', async () => {
  const lines = await selectOutlineLines(
    scatteredWalks,
    createViewport(50_000),
  );

  expect(lines.size).toBeLessThanOrEqual(MAX_MAP_LINES);
});

test('limits the pins of 2,000 walks', () => {
  const pins = selectMarkerPins(scatteredWalks, createViewport(50_000));

  expect(pins.length).toBeLessThanOrEqual(MAX_MAP_PINS);
});

describe('the only walk of an area, older than 2,000 others', () => {
  const oldestWalk = buildWalkAt(-30_000, -30_000);
  const walks = [...scatteredWalks, oldestWalk];
  const viewport = createViewport(50_000);

  test('keeps its line', async () => {
    const lines = await selectOutlineLines(walks, viewport);

    expect(lines.has(oldestWalk.localId)).toBe(true);
  });

  test('keeps its pin', () => {
    expect(selectMarkerPins(walks, viewport).map(pin => pin.id)).toContain(
      oldestWalk.markers[0].id,
    );
  });
});

test('keeps a street walked once beside a street walked 2,000 times', async () => {
  const oldestWalk = buildWalkAt(60, 0);

  const lines = await selectOutlineLines(
    [...repeatedWalks, oldestWalk],
    createViewport(1000),
  );

  expect(lines.has(oldestWalk.localId)).toBe(true);
});

test('keeps a straight road whose ends are outside the viewport', async () => {
  const oldestWalk = buildWalkAt(100, -2000, 4000);

  const lines = await selectOutlineLines(
    [...repeatedWalks, oldestWalk],
    createViewport(200),
  );

  expect(lines.has(oldestWalk.localId)).toBe(true);
});

test('stays within the line limit when full routes have many breaks', async () => {
  const outlines = await selectOutlineLines(
    scatteredWalks,
    createViewport(50_000),
  );
  const fullTracks = new Map(
    [...outlines].map(([localId, [line]]) => [localId, Array(5).fill(line)]),
  );

  expect(mergeFullTracks(outlines, fullTracks)).toHaveLength(MAX_MAP_LINES);
});

test('opens on the area of the latest walk', () => {
  const localWalks = [buildWalkAt(0, 0), buildWalkAt(1000, 0)];

  expect(calculateLocalBounds([...localWalks, buildWalkAt(90_000, 0)])).toEqual(
    calculateHistoryBounds(localWalks),
  );
});
