import { isSameCoordinate } from '../domain/geometry';
import {
  MAX_POLYLINE_COUNT,
  MAX_TRACK_POINT_COUNT,
  MAX_SEGMENT_COUNT,
  MAX_WALK_SPEED_MPS,
} from '../domain/walkLimits';
import type { Coordinate } from '../types/geo';
import type { TrackSegment } from '../types/walk';
import {
  decodeSegment,
  encodeSegment,
  type DecodedSegment,
  type TrackLeg,
  type TrackPath,
} from './trackPoints';
import {
  EMPTY_TRACK_PROGRESS,
  extendProgress,
  type TrackProgress,
} from './trackProgress';

/** Extends the last of `paths` when `path` starts at its end. */
function appendPath(paths: TrackPath[], path: TrackPath): void {
  const lastPath = paths.at(-1);
  if (lastPath && isSameCoordinate(path[0], lastPath.at(-1))) {
    lastPath.push(...path.slice(1));
  } else {
    paths.push(path);
  }
}

/** Joins the parts of each segment and path that chunk boundaries divide. */
function joinChunks(chunks: readonly TrackSegment[][]): DecodedSegment[] {
  const segmentsByStart = new Map<number, DecodedSegment>();
  for (const part of chunks.flat().map(decodeSegment)) {
    const paths = segmentsByStart.get(part.startedAtMs)?.paths ?? [];
    part.paths.forEach(path => appendPath(paths, path));
    segmentsByStart.set(part.startedAtMs, { ...part, paths });
  }
  return [...segmentsByStart.values()];
}

/**
 * The segments of a walk, with running totals. Only the open chunk changes, so
 * the cost of adding and storing a leg does not grow with the walk.
 */
export class WalkTrack {
  private readonly closedChunks: TrackSegment[][];
  private openChunk: DecodedSegment[];
  private progress = EMPTY_TRACK_PROGRESS;
  private lastPoint: Coordinate | null = null;
  private earlierSegmentsMs = 0;
  private segmentCount: number;
  private polylineCount = 0;
  private pointCount = 0;

  constructor(startedAtMs: number, storedChunks: readonly TrackSegment[][]) {
    const segments = joinChunks(storedChunks);
    for (const path of segments.flatMap(segment => segment.paths)) {
      path.slice(1).forEach((end, index) => this.countLeg(path[index], end));
    }
    const lastSegment = segments.pop() ?? {
      startedAtMs,
      endedAtMs: startedAtMs,
    };
    for (const segment of segments) {
      this.earlierSegmentsMs += segment.endedAtMs - segment.startedAtMs;
    }
    this.segmentCount = segments.length + 1;
    this.closedChunks = [...storedChunks];
    this.openChunk = [{ ...lastSegment, paths: [] }];
  }

  private get lastSegment(): DecodedSegment {
    return this.openChunk[this.openChunk.length - 1];
  }

  /** Includes `provisionalLegs` in the result without adding them to the track. */
  getProgress(provisionalLegs: readonly TrackLeg[] = []): TrackProgress {
    return provisionalLegs.reduce(extendProgress, this.progress);
  }

  getLastSegmentStartMs(): number {
    return this.lastSegment.startedAtMs;
  }

  getEndMs(): number {
    return this.lastSegment.endedAtMs;
  }

  /** Returns the earliest end at which the walk averages no more than `MAX_WALK_SPEED_MPS`. */
  getMinEndMs(): number {
    const minMovingMs =
      (1000 * Math.floor(this.progress.distanceM)) / MAX_WALK_SPEED_MPS;
    const missingMs = Math.ceil(minMovingMs) - this.earlierSegmentsMs;
    return this.lastSegment.startedAtMs + Math.max(0, missingMs);
  }

  /** Returns the moving time with the last segment ending at `endMs`. */
  calculateMovingMs(endMs: number): number {
    return this.earlierSegmentsMs + endMs - this.lastSegment.startedAtMs;
  }

  setEndMs(endMs: number): void {
    this.lastSegment.endedAtMs = endMs;
  }

  canStartSegment(): boolean {
    return this.segmentCount < MAX_SEGMENT_COUNT;
  }

  startSegment(timeMs: number): void {
    const startedAtMs = Math.max(timeMs, this.getEndMs());
    this.earlierSegmentsMs = this.calculateMovingMs(this.getEndMs());
    this.segmentCount++;
    this.lastPoint = null;
    this.openChunk.push({ startedAtMs, endedAtMs: startedAtMs, paths: [] });
  }

  addLeg({ start, end }: TrackLeg): void {
    if (this.hasCapacity()) {
      appendPath(this.lastSegment.paths, [start, end]);
      this.countLeg(start, end);
    }
  }

  /** Includes `pendingLegs` in the result without adding them to the track. */
  encodeOpenChunk(pendingLegs: readonly TrackLeg[] = []): TrackSegment[] {
    const paths = this.lastSegment.paths.map(path => [...path]);
    if (this.hasCapacity(pendingLegs.length)) {
      pendingLegs.forEach(({ start, end }) => appendPath(paths, [start, end]));
    }
    return [...this.openChunk.slice(0, -1), { ...this.lastSegment, paths }].map(
      encodeSegment,
    );
  }

  /** Continues the last segment in a new chunk. */
  closeChunk(): void {
    this.closedChunks.push(this.encodeOpenChunk());
    this.openChunk = [{ ...this.lastSegment, paths: [] }];
  }

  encodeTrack(pendingLegs: readonly TrackLeg[] = []): TrackSegment[] {
    const chunks = [...this.closedChunks, this.encodeOpenChunk(pendingLegs)];
    return joinChunks(chunks).map(encodeSegment);
  }

  /** Assumes the worst case, in which each leg starts a polyline. */
  private hasCapacity(legCount = 1): boolean {
    return (
      this.polylineCount + legCount <= MAX_POLYLINE_COUNT &&
      this.pointCount + 2 * legCount <= MAX_TRACK_POINT_COUNT
    );
  }

  private countLeg(start: Coordinate, end: Coordinate): void {
    if (!isSameCoordinate(start, this.lastPoint)) {
      this.polylineCount++;
      this.pointCount++;
    }
    this.pointCount++;
    this.lastPoint = end;
    this.progress = extendProgress(this.progress, { start, end });
  }
}
