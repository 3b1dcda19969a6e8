import { decodePolyline, encodePolyline } from '../domain/polyline';
import type { TrackSegment } from '../types/walk';

/** Consecutive chunks of a track, with the segments and paths that their boundaries divide joined. */
export interface JoinedChunks {
  segments: TrackSegment[];
  /** The last point of the last segment, as a polyline. Null when that segment has no path. */
  encodedEndPoint: string | null;
}

export const NO_CHUNKS: JoinedChunks = { segments: [], encodedEndPoint: null };

/** Release 1.0.0 stored only coordinates. */
function hasPointValues(
  segment: TrackSegment,
): segment is Required<TrackSegment> {
  const { timeOffsetsS, accuraciesM, speedsMps } = segment;
  return Boolean(timeOffsetsS && accuraciesM && speedsMps);
}

/** `part` continues the last path of `segment` when it starts at `encodedEndPoint`. */
function extendSegment(
  segment: TrackSegment,
  part: TrackSegment,
  encodedEndPoint: string,
): TrackSegment {
  const continuesPath = part.polylines[0]?.startsWith(encodedEndPoint);

  function joinPaths<Path>(
    first: Path[],
    second: Path[],
    joinPair: (last: Path, next: Path) => Path,
  ): Path[] {
    if (!continuesPath) {
      return [...first, ...second];
    }
    const joinedPath = joinPair(first[first.length - 1], second[0]);
    return [...first.slice(0, -1), joinedPath, ...second.slice(1)];
  }

  function joinValues<Value>(first: Value[][], second: Value[][]): Value[][] {
    return joinPaths(first, second, (last, next) => last.concat(next.slice(1)));
  }

  return {
    startedAtMs: segment.startedAtMs,
    endedAtMs: part.endedAtMs,
    // A polyline holds each point after the first as its difference from the previous one.
    polylines: joinPaths(
      segment.polylines,
      part.polylines,
      (last, next) => last + next.slice(encodedEndPoint.length),
    ),
    ...(hasPointValues(segment) &&
      hasPointValues(part) && {
        timeOffsetsS: joinValues(segment.timeOffsetsS, part.timeOffsetsS),
        accuraciesM: joinValues(segment.accuraciesM, part.accuraciesM),
        speedsMps: joinValues(segment.speedsMps, part.speedsMps),
      }),
  };
}

function encodeEndPoint({ polylines }: TrackSegment): string | null {
  const polyline = polylines.at(-1);
  return polyline ? encodePolyline(decodePolyline(polyline).slice(-1)) : null;
}

function appendPart(
  { segments, encodedEndPoint }: JoinedChunks,
  part: TrackSegment,
): JoinedChunks {
  const lastSegment = segments.at(-1);
  if (lastSegment?.startedAtMs !== part.startedAtMs) {
    return {
      segments: [...segments, part],
      encodedEndPoint: encodeEndPoint(part),
    };
  }
  return {
    segments: [
      ...segments.slice(0, -1),
      encodedEndPoint
        ? extendSegment(lastSegment, part, encodedEndPoint)
        : part,
    ],
    encodedEndPoint: encodeEndPoint(part) ?? encodedEndPoint,
  };
}

/** Decodes only `chunk`, however long `joinedChunks` is. */
export function appendChunk(
  joinedChunks: JoinedChunks,
  chunk: readonly TrackSegment[],
): JoinedChunks {
  return chunk.reduce(appendPart, joinedChunks);
}
