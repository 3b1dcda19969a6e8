import { calculateBounds, simplifyPath } from '../domain/geometry';
import { decodePolyline } from '../domain/polyline';
import { decodeTrack, downsamplePaths } from '../domain/track';
import { MAX_MAP_LINES, type MapLine, type MapPin } from '../services/map';
import type { Coordinate } from '../types/geo';
import type { PrayerMarker, SavedWalk, TrackSegment } from '../types/walk';
import { createLineId } from '../utils/lineId';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';

const DISPLAY_TOLERANCE_M = 2;
const MAX_DISPLAY_POINT_COUNT = 2500;
/** Walk detail draws two routes: the whole walk and its public part. */
const MAX_ROUTE_LINES = MAX_MAP_LINES / 2;

/** Drops the points that a map cannot distinguish. */
export function simplifyForDisplay(paths: Coordinate[][]): Coordinate[][] {
  return downsamplePaths(paths, MAX_DISPLAY_POINT_COUNT).map(path =>
    simplifyPath(path, DISPLAY_TOLERANCE_M),
  );
}

export function decodeDisplayPaths(
  track: readonly TrackSegment[],
): Coordinate[][] {
  return simplifyForDisplay(decodeTrack(track));
}

/** Beyond `MAX_ROUTE_LINES`, the paths with the fewest points are omitted. */
export function createTrackLines(
  routeId: string,
  paths: readonly Coordinate[][],
  variant: MapLine['variant'] = 'route',
): MapLine[] {
  return paths
    .map((coordinates, index) => ({
      id: createLineId(routeId, index),
      coordinates,
      variant,
    }))
    .sort(
      (first, second) => second.coordinates.length - first.coordinates.length,
    )
    .slice(0, MAX_ROUTE_LINES);
}

export const getOutlineLines = memoizeByIdentity((walk: SavedWalk) =>
  createTrackLines(walk.localId, walk.outline.map(decodePolyline)),
);

export const getLineBounds = memoizeByIdentity((line: MapLine) =>
  calculateBounds(line.coordinates),
);

export function createMarkerPin(marker: PrayerMarker): MapPin {
  return {
    id: marker.id,
    coordinate: { latitude: marker.latitude, longitude: marker.longitude },
    variant: marker.isAnswered ? 'answeredPrayer' : 'prayer',
  };
}

export function createEndpointPins(paths: readonly Coordinate[][]): MapPin[] {
  if (paths.length === 0) {
    return [];
  }
  const lastPath = paths[paths.length - 1];
  return [
    { id: 'start', variant: 'start', coordinate: paths[0][0] },
    { id: 'end', variant: 'end', coordinate: lastPath[lastPath.length - 1] },
  ];
}
