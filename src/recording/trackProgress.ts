import { calculatePathLengthM, isSameCoordinate } from '../domain/geometry';
import { roundCoordinate } from '../domain/polyline';
import { MAX_MAP_LINES, type MapLine } from '../services/map';
import type { Coordinate } from '../types/geo';

/** The map resends every vertex of a changed line, so the growing line is kept short. */
const MAX_LINE_POINT_COUNT = 120;

/** The length of a growing track, and its map lines, of which only the last one changes. */
export interface TrackProgress {
  distanceM: number;
  lines: readonly MapLine[];
  createdLineCount: number;
}

export const EMPTY_TRACK_PROGRESS: TrackProgress = {
  distanceM: 0,
  lines: [],
  createdLineCount: 0,
};

/** Beyond `MAX_MAP_LINES`, the oldest line is dropped. */
export function extendProgress(
  progress: TrackProgress,
  path: readonly Coordinate[],
): TrackProgress {
  const points = path.map(roundCoordinate);
  const lines = [...progress.lines];
  let { createdLineCount } = progress;
  let coordinates = points;

  const lastLine = lines.at(-1);
  if (
    lastLine &&
    isSameCoordinate(points[0], lastLine.coordinates.at(-1)) &&
    lastLine.coordinates.length < MAX_LINE_POINT_COUNT
  ) {
    // It is created again below, with the same id.
    coordinates = lastLine.coordinates.concat(points.slice(1));
    lines.pop();
    createdLineCount--;
  }
  const legCount = coordinates.length - 1;
  for (let index = 0; index < legCount; index += MAX_LINE_POINT_COUNT - 1) {
    lines.push({
      id: `track-${createdLineCount++}`,
      variant: 'route',
      coordinates: coordinates.slice(index, index + MAX_LINE_POINT_COUNT),
    });
  }
  return {
    distanceM: progress.distanceM + calculatePathLengthM(points),
    lines: lines.slice(-MAX_MAP_LINES),
    createdLineCount,
  };
}
