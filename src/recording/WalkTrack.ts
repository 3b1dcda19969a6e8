import { isSameCoordinate } from '../domain/geometry';
import { calculateMovingMs, decodeTrack } from '../domain/track';
import {
  MAX_POLYLINE_COUNT,
  MAX_TRACK_POINT_COUNT,
  MAX_SEGMENT_COUNT,
  MAX_WALK_SPEED_MPS,
} from '../domain/walkLimits';
import type { Coordinate } from '../types/geo';
import type { TrackSegment } from '../types/walk';
import { appendChunk, NO_CHUNKS, type JoinedChunks } from './joinChunks';
import {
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

/**
 * The segments of a walk, with running totals. Only the open chunk changes, so
 * the cost of adding and storing a leg does not grow with the walk.
 */
export class WalkTrack {
  private closedChunks: JoinedChunks;
  private openChunk: DecodedSegment[];
  private progress = EMPTY_TRACK_PROGRESS;
  private lastPoint: Coordinate | null = null;
  private earlierSegmentsMs: number;
  private segmentCount: number;
  private polylineCount = 0;
  private pointCount = 0;

  constructor(startedAtMs: number, storedChunks: readonly TrackSegment[][]) {
    this.closedChunks = storedChunks.reduce(appendChunk, NO_CHUNKS);
    const { segments } = this.closedChunks;
    decodeTrack(segments).forEach(path => this.countPath(path));
    this.earlierSegmentsMs = calculateMovingMs(segments.slice(0, -1));
    this.segmentCount = Math.max(1, segments.length);
    const lastSegment = segments.at(-1);
    this.openChunk = [
      {
        startedAtMs: lastSegment?.startedAtMs ?? startedAtMs,
        endedAtMs: lastSegment?.endedAtMs ?? startedAtMs,
        paths: [],
      },
    ];
  }

  private get lastSegment(): DecodedSegment {
    return this.openChunk[this.openChunk.length - 1];
  }

  /** Includes `provisionalLegs` in the result without adding them to the track. */
  getProgress(provisionalLegs: readonly TrackLeg[] = []): TrackProgress {
    return provisionalLegs.reduce(
      (progress, { start, end }) => extendProgress(progress, [start, end]),
      this.progress,
    );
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
      this.countPath([start, end]);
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
    this.closedChunks = appendChunk(this.closedChunks, this.encodeOpenChunk());
    this.openChunk = [{ ...this.lastSegment, paths: [] }];
  }

  encodeTrack(pendingLegs: readonly TrackLeg[] = []): TrackSegment[] {
    return appendChunk(this.closedChunks, this.encodeOpenChunk(pendingLegs))
      .segments;
  }

  /** Assumes the worst case, in which each leg starts a polyline. */
  private hasCapacity(legCount = 1): boolean {
    return (
      this.polylineCount + legCount <= MAX_POLYLINE_COUNT &&
      this.pointCount + 2 * legCount <= MAX_TRACK_POINT_COUNT
    );
  }

  private countPath(path: readonly Coordinate[]): void {
    if (!isSameCoordinate(path[0], this.lastPoint)) {
      this.polylineCount++;
      this.pointCount++;
    }
    this.pointCount += path.length - 1;
    this.lastPoint = path[path.length - 1];
    this.progress = extendProgress(this.progress, path);
  }
}
