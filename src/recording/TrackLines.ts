import { isSameCoordinate } from '../domain/geometry';
import { MAX_MAP_LINES, type MapLine } from '../services/map';
import type { Coordinate } from '../types/geo';

/** The map resends every vertex of a changed line, so the growing line is kept short. */
const MAX_LINE_POINT_COUNT = 120;

/** Splits a growing track into map lines, of which only the last one changes. */
export class TrackLines {
  private lines: readonly MapLine[] = [];
  private createdLineCount = 0;

  getLines(): readonly MapLine[] {
    return this.lines;
  }

  /** Beyond `MAX_MAP_LINES`, the oldest line is dropped. */
  addLeg(start: Coordinate, end: Coordinate): void {
    const lastLine = this.lines.at(-1);
    if (
      lastLine &&
      isSameCoordinate(start, lastLine.coordinates.at(-1)) &&
      lastLine.coordinates.length < MAX_LINE_POINT_COUNT
    ) {
      this.lines = this.lines
        .slice(0, -1)
        .concat({ ...lastLine, coordinates: lastLine.coordinates.concat(end) });
    } else {
      this.lines = this.lines.slice(1 - MAX_MAP_LINES).concat({
        id: `track-${this.createdLineCount++}`,
        variant: 'route',
        coordinates: [start, end],
      });
    }
  }
}
