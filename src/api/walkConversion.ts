import type { Adjustment, PrayerMarker, TrackSegment } from '../types/walk';
import { deserializeAnswer, serializeAnswer } from './answerConversion';
import type * as Api from './generated';

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function serializeSegment(segment: TrackSegment): Api.WalkSegment {
  return {
    started_at: formatTimestamp(segment.startedAtMs),
    ended_at: formatTimestamp(segment.endedAtMs),
    polylines: segment.polylines,
    time_offsets_s: segment.timeOffsetsS,
  };
}

export function deserializeSegment(segment: Api.WalkSegment): TrackSegment {
  return {
    startedAtMs: Date.parse(segment.started_at),
    endedAtMs: Date.parse(segment.ended_at),
    polylines: segment.polylines,
    timeOffsetsS: segment.time_offsets_s,
  };
}

type AdjustedTimes = Pick<
  Api.Walk,
  'adjusted_started_at' | 'adjusted_ended_at'
>;

export function serializeAdjustment(
  adjustment: Adjustment | null,
): AdjustedTimes {
  const formatTime = (timeMs: number | null = null): string | null =>
    timeMs === null ? null : formatTimestamp(timeMs);
  return {
    adjusted_started_at: formatTime(adjustment?.startedAtMs),
    adjusted_ended_at: formatTime(adjustment?.endedAtMs),
  };
}

export function deserializeAdjustment({
  adjusted_started_at: startedAt,
  adjusted_ended_at: endedAt,
}: AdjustedTimes): Adjustment | null {
  if (startedAt === null && endedAt === null) {
    return null;
  }
  return {
    startedAtMs: startedAt === null ? null : Date.parse(startedAt),
    endedAtMs: endedAt === null ? null : Date.parse(endedAt),
  };
}

export function serializeMarker(marker: PrayerMarker): Api.PrayerMarker {
  return {
    id: marker.id,
    lat: marker.latitude,
    lng: marker.longitude,
    created_at: formatTimestamp(marker.createdAtMs),
    text: marker.text,
    answered: marker.isAnswered,
    answer: marker.answer && serializeAnswer(marker.answer),
  };
}

export function deserializeMarker(marker: Api.PrayerMarker): PrayerMarker {
  return {
    id: marker.id,
    latitude: marker.lat,
    longitude: marker.lng,
    createdAtMs: Date.parse(marker.created_at),
    text: marker.text ?? null,
    isAnswered: marker.answered,
    answer: marker.answer ? deserializeAnswer(marker.answer) : undefined,
  };
}
