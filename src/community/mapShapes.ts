import type { CommunityRoute, CoverageCell } from '../api/generated';
import { decodePolyline } from '../domain/polyline';
import {
  MAX_MAP_AREAS,
  MAX_MAP_LINES,
  type MapArea,
  type MapLine,
} from '../services/map';
import type { Coordinate } from '../types/geo';
import { createLineId } from '../utils/lineId';

type EncodedShape<Shape> = Omit<Shape, 'coordinates'> & { polyline: string };

/** A shape that is equal to one of the previous call keeps its object identity. */
export interface ShapeBuilder {
  buildLines(
    routes: readonly CommunityRoute[],
    selectedRouteId?: string,
  ): MapLine[];
  buildAreas(cells: readonly CoverageCell[]): MapArea[];
}

function createShapeDecoder<Encoded extends { polyline: string }>(): (
  encodedShapes: Encoded[],
) => (Encoded & { coordinates: Coordinate[] })[] {
  let shapesByKey = new Map<string, Encoded & { coordinates: Coordinate[] }>();

  return encodedShapes => {
    shapesByKey = new Map(
      encodedShapes.map(encodedShape => {
        const key = JSON.stringify(encodedShape);
        const shape = shapesByKey.get(key) ?? {
          ...encodedShape,
          coordinates: decodePolyline(encodedShape.polyline),
        };
        return [key, shape];
      }),
    );
    return [...shapesByKey.values()];
  };
}

/** Above the limit, the last polylines of split routes are dropped before any whole route. */
function listTrackLines(
  routes: readonly CommunityRoute[],
  selectedRouteId?: string,
): EncodedShape<MapLine>[] {
  return routes
    .flatMap(({ route_id: routeId, polylines }) =>
      polylines.map((polyline, index) => ({ routeId, polyline, index })),
    )
    .sort((first, second) => first.index - second.index)
    .slice(0, MAX_MAP_LINES)
    .map(({ routeId, polyline, index }) => ({
      id: createLineId(routeId, index),
      variant: routeId === selectedRouteId ? 'selected' : 'community',
      polyline,
    }));
}

/** Halos double the line count, so a busy map has none. */
function addHalos(lines: EncodedShape<MapLine>[]): EncodedShape<MapLine>[] {
  if (2 * lines.length > MAX_MAP_LINES) {
    return lines;
  }
  const halos = lines.map<EncodedShape<MapLine>>(({ id, polyline }) => ({
    id: `${id}/halo`,
    variant: 'halo',
    polyline,
  }));
  return [...halos, ...lines];
}

export function createShapeBuilder(): ShapeBuilder {
  const decodeLines = createShapeDecoder<EncodedShape<MapLine>>();
  const decodeAreas = createShapeDecoder<EncodedShape<MapArea>>();

  return {
    buildLines: (routes, selectedRouteId) =>
      decodeLines(addHalos(listTrackLines(routes, selectedRouteId))),
    buildAreas: cells =>
      decodeAreas(
        cells.slice(0, MAX_MAP_AREAS).map(({ outline, intensity }) => ({
          id: outline,
          intensity,
          polyline: outline,
        })),
      ),
  };
}
