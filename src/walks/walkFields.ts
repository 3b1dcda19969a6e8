import type { PrayerMarker, WalkDetails, WalkRange } from '../types/walk';
import { isJsonEqual } from '../utils/isJsonEqual';

/** The fields that sync separately, besides each marker and the adjustment. */
const TEXT_FIELDS = ['focus', 'note'] as const;

export const ADJUSTMENT_FIELD = 'adjustment';

export type WalkContent = Pick<WalkDetails, 'focus' | 'note' | 'markers'>;

export function getWalkRange(walk: WalkDetails): WalkRange {
  const { localTime, startedAtMs, endedAtMs, movingSeconds, distanceM } = walk;
  const adjustment = walk.adjustment ?? null;
  return {
    adjustment,
    localTime,
    startedAtMs,
    endedAtMs,
    movingSeconds,
    distanceM,
  };
}

function getMarkerField(marker: PrayerMarker): string {
  return `markers/${marker.id}`;
}

function indexMarkers(markers: PrayerMarker[]): Map<string, PrayerMarker> {
  return new Map(markers.map(marker => [getMarkerField(marker), marker]));
}

export function listChangedFields(
  previous: WalkContent,
  next: WalkContent,
): string[] {
  const previousMarkers = indexMarkers(previous.markers);
  const nextMarkers = indexMarkers(next.markers);
  const markerFields = new Set([
    ...previousMarkers.keys(),
    ...nextMarkers.keys(),
  ]);
  return [
    ...TEXT_FIELDS.filter(field => previous[field] !== next[field]),
    ...[...markerFields].filter(
      field => !isJsonEqual(previousMarkers.get(field), nextMarkers.get(field)),
    ),
  ];
}

/** Returns the content of `base`, with the `fields` of `overlay`. */
export function overlayFields(
  base: WalkContent,
  overlay: WalkContent,
  fields: readonly string[],
): WalkContent {
  const markers = indexMarkers(base.markers);
  const overlayMarkers = indexMarkers(overlay.markers);
  for (const field of fields) {
    const marker = overlayMarkers.get(field);
    if (marker) {
      markers.set(field, marker);
    } else {
      markers.delete(field);
    }
  }
  return {
    focus: (fields.includes('focus') ? overlay : base).focus,
    note: (fields.includes('note') ? overlay : base).note,
    markers: [...markers.values()],
  };
}
