import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { calculateDistanceM } from '../domain/geometry';
import { MAX_WALK_DURATION_MS } from '../domain/walkLimits';
import type { TimeSlicer } from '../utils/TimeSlicer';
import type { GpxPoint } from './types';

/** Wide enough for the drift of a receiver that is left on indoors. */
const STOP_RADIUS_M = 150;
const MIN_STOP_MS = 15 * millisecondsInMinute;
/** A stop of this length always divides a long track. A shorter one does so only where needed. */
const LONG_STOP_MS = 3 * millisecondsInHour;
/** The time to walk across the stop's radius. That much of each end of a stop is kept. */
const STOP_MARGIN_MS = 4 * millisecondsInMinute;

/** The points from `firstIndex` to `lastIndex`, inclusive. */
interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

/** The points strictly between `firstIndex` and `lastIndex` belong to no walk. */
interface Stop extends IndexRange {
  durationMs: number;
}

/** Returns the index of the last point that is not after `timeMs`. */
function findIndexAtTime(points: GpxPoint[], timeMs: number): number {
  let [lowIndex, highIndex] = [0, points.length - 1];
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (points[middleIndex].timeMs <= timeMs) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/** A gap in the recording is a stop too, wherever the next point is. */
async function findStops(
  points: GpxPoint[],
  slicer: TimeSlicer,
): Promise<Stop[]> {
  const stops: Stop[] = [];
  let arrival = points[0];
  await slicer.forEach(points, (point, index) => {
    const isLast = index === points.length - 1;
    if (!isLast && calculateDistanceM(arrival, point) <= STOP_RADIUS_M) {
      return;
    }
    const durationMs = point.timeMs - arrival.timeMs;
    if (durationMs >= MIN_STOP_MS) {
      stops.push({
        firstIndex: findIndexAtTime(points, arrival.timeMs + STOP_MARGIN_MS),
        lastIndex: findIndexAtTime(points, point.timeMs - STOP_MARGIN_MS) + 1,
        durationMs,
      });
    }
    arrival = point;
  });
  return stops;
}

/** Returns where the walk that starts at `firstIndex` ends, or null if it reaches the last point. */
function chooseCut(
  points: GpxPoint[],
  stops: Stop[],
  firstIndex: number,
): IndexRange | null {
  const limitIndex = findIndexAtTime(
    points,
    points[firstIndex].timeMs + MAX_WALK_DURATION_MS,
  );
  const candidates = stops.filter(
    stop => stop.firstIndex >= firstIndex && stop.firstIndex <= limitIndex,
  );
  const longStop = candidates.find(stop => stop.durationMs >= LONG_STOP_MS);
  if (longStop || limitIndex === points.length - 1) {
    return longStop ?? null;
  }
  const [longestStop] = candidates.sort(
    (first, second) => second.durationMs - first.durationMs,
  );
  return longestStop ?? { firstIndex: limitIndex, lastIndex: limitIndex };
}

/**
 * Divides `points` that span over 12 hours into parts that do not.
 * It returns as soon as it has more than `maxPartCount` parts.
 */
export async function splitAtStops(
  points: GpxPoint[],
  maxPartCount: number,
  slicer: TimeSlicer,
): Promise<GpxPoint[][]> {
  const lastIndex = points.length - 1;
  if (points[lastIndex].timeMs - points[0].timeMs <= MAX_WALK_DURATION_MS) {
    return [points];
  }
  const stops = await findStops(points, slicer);
  const parts: GpxPoint[][] = [];
  let firstIndex = 0;
  while (firstIndex < lastIndex && parts.length <= maxPartCount) {
    await slicer.yieldIfDue();
    const cut = chooseCut(points, stops, firstIndex);
    parts.push(points.slice(firstIndex, (cut?.firstIndex ?? lastIndex) + 1));
    firstIndex = cut?.lastIndex ?? lastIndex;
  }
  return parts;
}
