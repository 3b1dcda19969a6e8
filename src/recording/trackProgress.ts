import { calculateDistanceM, isSameCoordinate } from '../domain/geometry';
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
  leg: { start: Coordinate; end: Coordinate },
): TrackProgress {
  const { lines, createdLineCount } = progress;
  const [start, end] = [leg.start, leg.end].map(roundCoordinate);
  const distanceM = progress.distanceM + calculateDistanceM(start, end);
  const lastLine = lines.at(-1);
  if (
    lastLine &&
    isSameCoordinate(start, lastLine.coordinates.at(-1)) &&
    lastLine.coordinates.length < MAX_LINE_POINT_COUNT
  ) {
    return {
      distanceM,
      lines: lines
        .slice(0, -1)
        .concat({ ...lastLine, coordinates: lastLine.coordinates.concat(end) }),
      createdLineCount,
    };
  }
  return {
    distanceM,
    lines: lines.slice(1 - MAX_MAP_LINES).concat({
      id: `track-${createdLineCount}`,
      variant: 'route',
      coordinates: [start, end],
    }),
    createdLineCount: createdLineCount + 1,
  };
}
