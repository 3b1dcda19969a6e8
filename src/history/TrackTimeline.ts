import { millisecondsInMinute } from 'date-fns/constants';
import { decodeTimedPaths, type TimedCoordinate } from '../domain/adjustment';
import { calculateDistanceM } from '../domain/geometry';
import { calculateMovingMs, type WalkTotals } from '../domain/track';
import { findStopTimeMs } from '../recording/findStopTimeMs';
import type { Coordinate } from '../types/geo';
import type { Adjustment, TrackSegment } from '../types/walk';
import { simplifyForDisplay } from './walkShapes';

const MIN_WALK_MS = millisecondsInMinute;
const MIN_SUGGESTED_CUT_MS = 5 * millisecondsInMinute;

export type WalkEnd = 'start' | 'end';

/** The moving time, in milliseconds, that is left out at each end. */
export type Cuts = Record<WalkEnd, number>;

export const NO_CUTS: Cuts = { start: 0, end: 0 };

export interface WalkPreview extends WalkTotals {
  startedAtMs: number;
  endedAtMs: number;
  /** Simplified for display. */
  paths: Coordinate[][];
}

interface TimelinePoint {
  point: TimedCoordinate;
  /** From the start of its path. */
  distanceM: number;
  isDisplayed: boolean;
}

function measurePath(
  path: TimedCoordinate[],
  displayedPoints: Set<Coordinate>,
): TimelinePoint[] {
  let distanceM = 0;
  return path.map((point, index) => {
    distanceM += index === 0 ? 0 : calculateDistanceM(path[index - 1], point);
    return { point, distanceM, isDisplayed: displayedPoints.has(point) };
  });
}

/** A recording along its moving time, so that a step skips pauses. It is decoded once, so each step is quick. */
export class TrackTimeline {
  private readonly track: readonly TrackSegment[];
  private readonly paths: TimelinePoint[][];
  private readonly movingMs: number;

  constructor(track: readonly TrackSegment[]) {
    this.track = track;
    const paths = track.flatMap(decodeTimedPaths);
    const displayedPoints = new Set(simplifyForDisplay(paths).flat());
    this.paths = paths.map(path => measurePath(path, displayedPoints));
    this.movingMs = calculateMovingMs(track);
  }

  convertToCuts(adjustment: Adjustment | null): Cuts {
    return {
      start: calculateMovingMs(
        this.track,
        adjustment?.startedAtMs ?? -Infinity,
      ),
      end:
        this.movingMs -
        calculateMovingMs(this.track, adjustment?.endedAtMs ?? Infinity),
    };
  }

  convertToAdjustment(cuts: Cuts): Adjustment | null {
    if (cuts.start === 0 && cuts.end === 0) {
      return null;
    }
    return {
      startedAtMs: cuts.start === 0 ? null : this.getTimeMs(cuts, 'start'),
      endedAtMs: cuts.end === 0 ? null : this.getTimeMs(cuts, 'end'),
    };
  }

  /** A negative `stepMs` moves `end` earlier. It stops at the recording's limit, and a minute from the other end. */
  moveEnd(cuts: Cuts, end: WalkEnd, stepMs: number): Cuts {
    const spareMs = Math.max(
      0,
      this.movingMs - cuts.start - cuts.end - MIN_WALK_MS,
    );
    const addedCutMs = Math.min(end === 'start' ? stepMs : -stepMs, spareMs);
    return { ...cuts, [end]: Math.max(0, cuts[end] + addedCutMs) };
  }

  getTimeMs(cuts: Cuts, end: WalkEnd): number {
    let remainingMs = end === 'start' ? cuts.start : this.movingMs - cuts.end;
    for (const { startedAtMs, endedAtMs } of this.track) {
      const durationMs = endedAtMs - startedAtMs;
      // At a pause, a walk ends before it and starts after it.
      if (
        remainingMs < durationMs ||
        (remainingMs === durationMs && end === 'end')
      ) {
        return startedAtMs + remainingMs;
      }
      remainingMs -= durationMs;
    }
    return this.track[this.track.length - 1].endedAtMs;
  }

  previewWalk(cuts: Cuts): WalkPreview {
    const startMs = this.getTimeMs(cuts, 'start');
    const endMs = this.getTimeMs(cuts, 'end');
    const paths = this.paths
      .map(path =>
        path.filter(
          ({ point }) => point.timeMs >= startMs && point.timeMs <= endMs,
        ),
      )
      .filter(path => path.length >= 2);
    const distanceM = paths.reduce(
      (sum, path) => sum + path[path.length - 1].distanceM - path[0].distanceM,
      0,
    );
    return {
      startedAtMs: startMs,
      endedAtMs: endMs,
      distanceM: Math.floor(distanceM),
      movingSeconds: Math.floor((this.movingMs - cuts.start - cuts.end) / 1000),
      paths: paths.map(path =>
        path
          .filter(
            ({ isDisplayed }, index) =>
              isDisplayed || index === 0 || index === path.length - 1,
          )
          .map(({ point }) => point),
      ),
    };
  }

  /** Returns when the walker reached the end of the route, or null unless the recording went on for a while. */
  findArrivalTimeMs(): number | null {
    return findStopTimeMs(this.track, MIN_SUGGESTED_CUT_MS);
  }
}
