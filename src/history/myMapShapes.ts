import { createHighlightLines, MAX_PLAIN_LINES } from '../domain/mapLayout';
import type { MapLine } from '../services/map';
import type { Bounds } from '../types/geo';
import type { SavedWalk } from '../types/walk';
import { thinByCell } from '../utils/geoGrid';
import { createLineId, getRouteId } from '../utils/lineId';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import type { TimeSlicer } from '../utils/TimeSlicer';
import { createCoverageGrid } from './coverageGrid';
import { createLoopBuilder } from './coverageLoops';
import { RECENT_WALK_COUNT } from './myMapBounds';
import { getOutlineLines } from './walkShapes';

const MAX_JOINED_LINES = 120;
const MAX_SEPARATE_LINES = MAX_PLAIN_LINES - MAX_JOINED_LINES;
const JOINED_ROUTE_ID = 'joined';
const MAX_THICK_LINE_COUNT = 12;
/** About 50 km. In a taller viewport a route is a dot, which a thin line would not show. */
const MAX_THIN_LINE_LATITUDE_SPAN = 0.45;

/** Lines keyed by the `localId` of their walk, or by `JOINED_ROUTE_ID`. */
export type LinesByWalk = ReadonlyMap<string, readonly MapLine[]>;

const getThinLine = memoizeByIdentity((line: MapLine): MapLine => ({
  ...line,
  variant: 'community',
}));

function groupByWalk(lines: readonly MapLine[]): LinesByWalk {
  const linesByWalk = new Map<string, MapLine[]>();
  for (const line of lines) {
    const localId = getRouteId(line.id);
    linesByWalk.set(localId, [...(linesByWalk.get(localId) ?? []), line]);
  }
  return linesByWalk;
}

/** Returns the lines of the first frame, at a cost that does not grow with the history. */
export function listRecentOutlineLines(
  walks: readonly SavedWalk[],
): LinesByWalk {
  const lines = walks.slice(0, RECENT_WALK_COUNT).flatMap(getOutlineLines);
  return groupByWalk(lines.slice(0, MAX_PLAIN_LINES));
}

async function joinLines(
  lines: readonly MapLine[],
  cellSizeM: number,
  slicer: TimeSlicer,
): Promise<MapLine[]> {
  const builder = createLoopBuilder(cellSizeM);
  await slicer.forEach(lines, line => builder.addPath(line.coordinates));
  const loops = builder
    .listLoops()
    .sort((first, second) => second.length - first.length);
  return thinByCell(loops, loop => loop[0], {
    cellSizeM,
    maxCount: MAX_JOINED_LINES,
  }).map((coordinates, index) => ({
    id: createLineId(JOINED_ROUTE_ID, index),
    coordinates,
    variant: 'route',
  }));
}

/**
 * Returns lines for every street of `walks` in `viewport`. Above the line limit
 * it omits the repeats, and then joins the outlines that add the least.
 */
export async function selectOutlineLines(
  walks: readonly SavedWalk[],
  viewport: Bounds,
  slicer: TimeSlicer,
): Promise<LinesByWalk> {
  const grid = createCoverageGrid(viewport);
  let entries: { line: MapLine; newCellCount: number }[] = [];

  function addLine(line: MapLine): void {
    const newCellCount = grid.addPath(line.coordinates);
    if (newCellCount !== null) {
      entries.push({ line, newCellCount });
    }
  }

  await slicer.forEach(walks, walk => getOutlineLines(walk).forEach(addLine));
  if (entries.length > MAX_PLAIN_LINES) {
    entries = entries.filter(({ newCellCount }) => newCellCount > 0);
  }
  const lines = entries.map(({ line }) => line);
  if (lines.length <= MAX_PLAIN_LINES) {
    return groupByWalk(lines);
  }
  const excessLines = new Set(
    entries
      .sort((first, second) => second.newCellCount - first.newCellCount)
      .slice(MAX_SEPARATE_LINES)
      .map(({ line }) => line),
  );
  return groupByWalk([
    // A constant order keeps the map from moving its native views after each pan.
    ...lines.filter(line => !excessLines.has(line)),
    ...(await joinLines([...excessLines], grid.cellSizeM, slicer)),
  ]);
}

/** Replaces each walk's outline with its full route, while the total fits `MAX_PLAIN_LINES`. */
export function mergeFullTracks(
  outlines: LinesByWalk,
  fullTracks: LinesByWalk,
): MapLine[] {
  let remainingCount = MAX_PLAIN_LINES - [...outlines.values()].flat().length;
  return [...outlines].flatMap(([localId, outlineLines]) => {
    const routeLines = fullTracks.get(localId) ?? outlineLines;
    const addedCount = routeLines.length - outlineLines.length;
    if (routeLines.length === 0 || addedCount > remainingCount) {
      return outlineLines;
    }
    remainingCount -= addedCount;
    return routeLines;
  });
}

/** Thins crowded lines, so that unwalked streets show between them, and highlights one walk. */
export function styleLines(
  lines: readonly MapLine[],
  viewport: Bounds,
  selectedWalkId: string | undefined,
): MapLine[] {
  const isCrowded =
    lines.length > MAX_THICK_LINE_COUNT &&
    viewport.north - viewport.south <= MAX_THIN_LINE_LATITUDE_SPAN;
  return [
    ...(isCrowded ? lines.map(getThinLine) : lines),
    ...createHighlightLines(lines, selectedWalkId),
  ];
}
