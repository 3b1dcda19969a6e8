import { calculateDistanceM, isSameCoordinate } from '../domain/geometry';
import { encodePolyline } from '../domain/polyline';
import { calculateMovingMs, type WalkTotals } from '../domain/track';
import {
  MAX_POLYLINE_COUNT,
  MAX_SEGMENT_COUNT,
  MAX_TRACK_POINT_COUNT,
} from '../domain/walkLimits';
import { GpsFilter } from '../recording/filter/GpsFilter';
import type { TrackLeg } from '../recording/trackPoints';
import type { Coordinate } from '../types/geo';
import type { TrackSegment } from '../types/walk';
import type { GpxPoint } from './types';

/** GPX has no accuracy in metres. The filter raises this value by the scatter that it measures. */
const ASSUMED_ACCURACY_M = 3;
/** The file's own length is summed over points this far apart, which leaves out jitter. */
const SAMPLE_DISTANCE_M = 50;
const MIN_OMITTED_DISTANCE_M = 150;

/** How much of the file's length was a ride or a jump. */
export type Omission = 'none' | 'some' | 'most';

export interface FilteredTrack extends WalkTotals {
  track: TrackSegment[];
  omission: Omission;
}

type TimedSegment = TrackSegment & { timeOffsetsS: number[][] };

/** Passes points through the recorder's filter. Each point is encoded and measured as it arrives, so no step is long. */
export class ImportedTrack {
  private readonly segments: TimedSegment[] = [];
  private filter = new GpsFilter();
  private segmentIndex: number | null = null;
  private lastPoint: Coordinate | null = null;
  private polylineCount = 0;
  private pointCount = 0;
  private distanceM = 0;
  private sampledPoint: GpxPoint | null = null;
  private sampledDistanceM = 0;

  addPoint(point: GpxPoint): void {
    const { latitude, longitude, timeMs, segmentIndex } = point;
    this.samplePoint(point);
    if (
      segmentIndex !== this.segmentIndex &&
      this.segments.length < MAX_SEGMENT_COUNT
    ) {
      this.closeSegment();
      this.segmentIndex = segmentIndex;
      this.segments.push({
        startedAtMs: timeMs,
        endedAtMs: timeMs,
        polylines: [],
        timeOffsetsS: [],
      });
    }
    const segment = this.segments[this.segments.length - 1];
    segment.endedAtMs = timeMs;
    this.filter
      .addFix({
        latitude,
        longitude,
        timeMs,
        timeOffsetMs: timeMs - segment.startedAtMs,
        accuracyM: ASSUMED_ACCURACY_M,
        speedMps: null,
      })
      .forEach(leg => this.addLeg(leg));
  }

  /** The track is empty when no segment has two points. */
  finishTrack(): FilteredTrack {
    this.closeSegment();
    return {
      track: this.segments,
      distanceM: Math.floor(this.distanceM),
      movingSeconds: Math.floor(calculateMovingMs(this.segments) / 1000),
      omission: this.getOmission(),
    };
  }

  private getOmission(): Omission {
    const omittedDistanceM = this.sampledDistanceM - this.distanceM;
    if (omittedDistanceM < MIN_OMITTED_DISTANCE_M) {
      return 'none';
    }
    return omittedDistanceM > this.distanceM ? 'most' : 'some';
  }

  private samplePoint(point: GpxPoint): void {
    if (this.sampledPoint?.segmentIndex !== point.segmentIndex) {
      this.sampledPoint = point;
    }
    const distanceM = calculateDistanceM(this.sampledPoint, point);
    if (distanceM >= SAMPLE_DISTANCE_M) {
      this.sampledDistanceM += distanceM;
      this.sampledPoint = point;
    }
  }

  private closeSegment(): void {
    this.filter.getPendingLegs().forEach(leg => this.addLeg(leg));
    this.filter = new GpsFilter();
    this.lastPoint = null;
    const segment = this.segments.at(-1);
    if (segment && segment.endedAtMs === segment.startedAtMs) {
      this.segments.pop();
    }
  }

  private addLeg({ start, end }: TrackLeg): void {
    if (
      this.polylineCount >= MAX_POLYLINE_COUNT ||
      this.pointCount + 2 > MAX_TRACK_POINT_COUNT
    ) {
      return;
    }
    const { polylines, timeOffsetsS } = this.segments[this.segments.length - 1];
    if (!isSameCoordinate(start, this.lastPoint)) {
      polylines.push(encodePolyline([start]));
      timeOffsetsS.push([start.timeOffsetS]);
      this.polylineCount++;
      this.pointCount++;
    }
    // A polyline holds each point after the first as its difference from the previous one.
    polylines[polylines.length - 1] += encodePolyline([
      {
        latitude: end.latitude - start.latitude,
        longitude: end.longitude - start.longitude,
      },
    ]);
    timeOffsetsS[timeOffsetsS.length - 1].push(end.timeOffsetS);
    this.pointCount++;
    this.distanceM += calculateDistanceM(start, end);
    this.lastPoint = end;
  }
}
