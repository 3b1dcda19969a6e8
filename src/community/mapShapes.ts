import type { CommunityRoute } from '../api/generated';
import { decodePolyline } from '../domain/polyline';
import { MAX_PLAIN_LINES } from '../domain/mapLayout';
import type { MapLine } from '../services/map';
import { createLineId } from '../utils/lineId';

type EncodedLine = Omit<MapLine, 'coordinates'> & { polyline: string };

/** Above the limit, the last polylines of split routes are dropped before any whole route. */
function listTrackLines(routes: readonly CommunityRoute[]): EncodedLine[] {
  return routes
    .flatMap(({ route_id: routeId, polylines }) =>
      polylines.map((polyline, index) => ({ routeId, polyline, index })),
    )
    .sort((first, second) => first.index - second.index)
    .slice(0, MAX_PLAIN_LINES)
    .map(({ routeId, polyline, index }) => ({
      id: createLineId(routeId, index),
      variant: 'community',
      polyline,
    }));
}

/** Halos double the line count, so a busy map has none. */
function addHalos(lines: EncodedLine[]): EncodedLine[] {
  if (2 * lines.length > MAX_PLAIN_LINES) {
    return lines;
  }
  const halos = lines.map<EncodedLine>(({ id, polyline }) => ({
    id: `${id}/halo`,
    variant: 'halo',
    polyline,
  }));
  return [...halos, ...lines];
}

/** A line that is equal to one of the previous call keeps its object identity. */
export function createLineBuilder(): (
  routes: readonly CommunityRoute[],
) => MapLine[] {
  let linesByKey = new Map<string, MapLine>();

  return routes => {
    linesByKey = new Map(
      addHalos(listTrackLines(routes)).map(({ id, variant, polyline }) => {
        const key = `${id} ${polyline}`;
        const line = linesByKey.get(key) ?? {
          id,
          variant,
          coordinates: decodePolyline(polyline),
        };
        return [key, line];
      }),
    );
    return [...linesByKey.values()];
  };
}
