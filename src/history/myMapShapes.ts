import { doBoundsIntersect } from '../domain/geometry';
import { MAX_MAP_LINES, type MapLine, type MapPin } from '../services/map';
import type { Bounds } from '../types/geo';
import type { PrayerMarker, SavedWalk } from '../types/walk';
import { getRouteId } from '../utils/lineId';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { createCoverageSelector } from './coverageSelector';
import { RECENT_WALK_COUNT } from './myMapBounds';
import { createMarkerPin, getLineBounds, getOutlineLines } from './walkShapes';

/** Below `MAX_MAP_LINES`, because a full route can have more lines than its outline. */
const MAX_OUTLINE_LINES = 256;
/** More pins than this would hide the routes. */
const MAX_MARKER_PINS = 64;
const WALK_BATCH_SIZE = 200;
const MAX_THICK_LINE_COUNT = 12;
/** About 50 km. In a taller viewport a route is a dot, which a thin line would not show. */
const MAX_THIN_LINE_LATITUDE_SPAN = 0.45;

/** Lines keyed by the `localId` of their walk. */
export type LinesByWalk = ReadonlyMap<string, readonly MapLine[]>;

const getThinLine = memoizeByIdentity((line: MapLine): MapLine => ({
  ...line,
  variant: 'community',
}));
const getMarkerPin = memoizeByIdentity(createMarkerPin);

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
  return groupByWalk(lines.slice(0, MAX_OUTLINE_LINES));
}

/** Yields between batches, so that taps are handled meanwhile. Stops early once `signal` is aborted. */
export async function selectOutlineLines(
  walks: readonly SavedWalk[],
  viewport: Bounds,
  signal?: AbortSignal,
): Promise<LinesByWalk> {
  const selector = createCoverageSelector<MapLine>(viewport, MAX_OUTLINE_LINES);
  for (let index = 0; index < walks.length && !signal?.aborted; index++) {
    for (const line of getOutlineLines(walks[index])) {
      if (doBoundsIntersect(getLineBounds(line), viewport)) {
        selector.addShape(line, line.coordinates);
      }
    }
    if ((index + 1) % WALK_BATCH_SIZE === 0) {
      await yieldToEventLoop();
    }
  }
  return groupByWalk(selector.selectShapes());
}

/** Replaces each walk's outline with its full route, while the total fits `MAX_MAP_LINES`. */
export function mergeFullTracks(
  outlines: LinesByWalk,
  fullTracks: LinesByWalk,
): MapLine[] {
  let remainingCount = MAX_MAP_LINES - [...outlines.values()].flat().length;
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
  return lines.map(line => {
    if (getRouteId(line.id) === selectedWalkId) {
      return { ...line, variant: 'selected' };
    }
    return isCrowded ? getThinLine(line) : line;
  });
}

export function selectMarkerPins(
  walks: readonly SavedWalk[],
  viewport: Bounds,
): MapPin[] {
  const selector = createCoverageSelector<PrayerMarker>(
    viewport,
    MAX_MARKER_PINS,
  );
  for (const marker of walks.flatMap(walk => walk.markers)) {
    const { latitude, longitude } = marker;
    const point = {
      west: longitude,
      south: latitude,
      east: longitude,
      north: latitude,
    };
    if (doBoundsIntersect(point, viewport)) {
      selector.addShape(marker, [marker]);
    }
  }
  return selector.selectShapes().map(getMarkerPin);
}
