import { createSquareBounds } from '../../src/community/mapCamera';
import { applyOffset } from '../../src/domain/geometry';
import { containsCoordinate } from '../../src/domain/mapLayout';
import {
  createStreetLines,
  createStreetPaths,
  limitStreetLines,
} from '../../src/groups/streetLines';
import { MAX_MAP_LINES } from '../../src/services/map';
import { TimeSlicer } from '../../src/utils/TimeSlicer';
import {
  buildGridGeometry,
  buildRandomBitset,
  buildStreetList,
} from '../support/groupBuilders';
import { GALWAY } from '../support/walkBuilders';

async function buildLines(sectionCount: number, completedFraction: number) {
  const { streets } = await buildStreetList(buildGridGeometry(sectionCount), {
    completed_sections: buildRandomBitset(sectionCount, completedFraction),
  });
  const slicer = new TimeSlicer();
  const networkPaths = await createStreetPaths(
    streets.flatMap(street => street.sections),
    slicer,
  );
  const completedPaths = await createStreetPaths(
    streets.flatMap(street => street.completedSections),
    slicer,
  );
  return [
    ...createStreetLines(networkPaths, 'pendingStreet'),
    ...createStreetLines(completedPaths, 'completedStreet'),
  ];
}

test('fits a half-completed town of 3,000 sections in the line limit', async () => {
  expect((await buildLines(3000, 0.5)).length).toBeLessThan(MAX_MAP_LINES);
});

describe('in a group that exceeds the line limit', () => {
  const linesPromise = buildLines(10_000, 0.25);

  test('keeps every line in a street-level viewport', async () => {
    const lines = await linesPromise;
    const viewport = createSquareBounds(
      applyOffset(GALWAY, { x: 1500, y: 1500 }),
      500,
    );

    const keptLines = limitStreetLines(lines, viewport, MAX_MAP_LINES);

    const droppedLines = lines.filter(line => !keptLines.includes(line));
    expect(droppedLines.length).toBeGreaterThan(0);
    expect(
      droppedLines.filter(line =>
        line.coordinates.some(point => containsCoordinate(viewport, point)),
      ),
    ).toEqual([]);
  });

  test('keeps the whole network in an overview', async () => {
    const lines = await linesPromise;

    const keptLines = limitStreetLines(
      lines,
      createSquareBounds(GALWAY, 5000),
      MAX_MAP_LINES,
    );

    expect(keptLines).toHaveLength(MAX_MAP_LINES);
    expect(
      lines.filter(
        line => line.variant === 'pendingStreet' && !keptLines.includes(line),
      ),
    ).toEqual([]);
  });
});
