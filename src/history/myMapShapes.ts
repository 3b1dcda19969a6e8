import {
  calculateBounds,
  calculateDistanceM,
  doBoundsIntersect,
} from '../domain/geometry';
import { decodePolyline } from '../domain/polyline';
import { MAX_MAP_LINES, type MapLine, type MapPin } from '../services/map';
import type { Bounds, Coordinate } from '../types/geo';
import type { SavedWalk } from '../types/walk';
import { memoizeByIdentity } from './memoizeByIdentity';
import { selectByCoverage } from './selectByCoverage';
import { createMarkerPin, createRouteLines } from './walkShapes';

/** Below `MAX_MAP_LINES`, because a full route can have more lines than its outline. */
const MAX_OUTLINE_LINES = 256;
/** More pins than this would hide the routes. */
const MAX_MARKER_PINS = 64;
const LOCAL_AREA_RADIUS_M = 4000;
const MAX_THICK_LINE_COUNT = 12;
/** About 50 km. In a taller viewport a route is a dot, which a thin line would not show. */
const MAX_THIN_LINE_LATITUDE_SPAN = 0.45;

/** Lines keyed by the `localId` of their walk. */
export type LinesByWalk = ReadonlyMap<string, readonly MapLine[]>;

const getOutlineLines = memoizeByIdentity((walk: SavedWalk) =>
  createRouteLines(walk.localId, walk.outline.map(decodePolyline)),
);
const getLineBounds = memoizeByIdentity((line: MapLine) =>
  calculateBounds(line.coordinates),
);
const getThinLine = memoizeByIdentity((line: MapLine): MapLine => ({
  ...line,
  variant: 'community',
}));
const getMarkerPin = memoizeByIdentity(createMarkerPin);

export function getLineWalkId(lineId: string): string {
  return lineId.split('/')[0];
}

export function hasMapShapes(walk: SavedWalk): boolean {
  return walk.outline.length > 0 || walk.markers.length > 0;
}

function listExtremePoints(walk: SavedWalk): Coordinate[] {
  const corners = getOutlineLines(walk)
    .map(getLineBounds)
    .flatMap(({ west, south, east, north }) => [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ]);
  return [...corners, ...walk.markers];
}

/** `walks` must not be empty, and each must satisfy `hasMapShapes`. */
export function calculateHistoryBounds(walks: readonly SavedWalk[]): Bounds {
  return calculateBounds(walks.flatMap(listExtremePoints));
}

/** As `calculateHistoryBounds`, for the walks near `walks[0]`, so that streets are visible. */
export function calculateLocalBounds(walks: readonly SavedWalk[]): Bounds {
  const [origin] = listExtremePoints(walks[0]);
  return calculateHistoryBounds(
    walks.filter(
      walk =>
        calculateDistanceM(origin, listExtremePoints(walk)[0]) <=
        LOCAL_AREA_RADIUS_M,
    ),
  );
}

export function selectOutlineLines(
  walks: readonly SavedWalk[],
  viewport: Bounds,
): LinesByWalk {
  const visibleLines = walks
    .flatMap(getOutlineLines)
    .filter(line => doBoundsIntersect(getLineBounds(line), viewport));
  const selectedLines = selectByCoverage(
    visibleLines,
    line => line.coordinates,
    viewport,
    MAX_OUTLINE_LINES,
  );

  const linesByWalk = new Map<string, MapLine[]>();
  for (const line of selectedLines) {
    const localId = getLineWalkId(line.id);
    linesByWalk.set(localId, [...(linesByWalk.get(localId) ?? []), line]);
  }
  return linesByWalk;
}

/** Replaces each walk's outline with its full route, while the total fits `MAX_MAP_LINES`. */
export function mergeFullRoutes(
  outlines: LinesByWalk,
  fullRoutes: LinesByWalk,
): MapLine[] {
  let remainingCount = MAX_MAP_LINES - [...outlines.values()].flat().length;
  return [...outlines].flatMap(([localId, outlineLines]) => {
    const routeLines = fullRoutes.get(localId) ?? outlineLines;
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
    if (getLineWalkId(line.id) === selectedWalkId) {
      return { ...line, variant: 'selected' };
    }
    return isCrowded ? getThinLine(line) : line;
  });
}

export function selectMarkerPins(
  walks: readonly SavedWalk[],
  viewport: Bounds,
): MapPin[] {
  const visibleMarkers = walks
    .flatMap(walk => walk.markers)
    .filter(({ latitude, longitude }) =>
      doBoundsIntersect(
        { west: longitude, south: latitude, east: longitude, north: latitude },
        viewport,
      ),
    );
  return selectByCoverage(
    visibleMarkers,
    marker => [marker],
    viewport,
    MAX_MARKER_PINS,
  ).map(getMarkerPin);
}
