import { v4 as createUuid } from 'uuid';
import {
  MAX_FOCUS_LENGTH,
  MAX_MARKER_COUNT,
  MAX_MARKER_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
} from '../config/limits';
import type { PrayerMarker, WalkDetails } from '../types/walk';
import { sanitizeText } from '../utils/sanitizeText';
import { DEFAULT_TRACK_NAME, TURAS_CREATOR } from './gpxFormat';
import type { GpxDocument, GpxTrack, GpxWaypoint } from './types';

/** The name of an answered marker in the server's data export. */
const ANSWERED_MARKER_NAME = 'Answered prayer';

/** A date, a file name or a default, which a device writes when the user gives no name. */
const GENERATED_NAME_PATTERN =
  /\d+([-_./])\w{1,3}\1\d+|\d:\d\d:\d|\d{6}|\.gpx$|^(active log|track|unnamed|untitled)?[-\s#\d]*$/i;

function convertName(name: string, isTurasFile: boolean): string | null {
  const singleLine = name.replace(/\s+/g, ' ').trim();
  const isGenerated = isTurasFile
    ? singleLine === DEFAULT_TRACK_NAME
    : GENERATED_NAME_PATTERN.test(singleLine.slice(0, MAX_NOTE_LENGTH));
  return isGenerated ? null : sanitizeText(singleLine, MAX_FOCUS_LENGTH);
}

function convertWaypoint(waypoint: GpxWaypoint): PrayerMarker {
  return {
    id: createUuid(),
    latitude: waypoint.latitude,
    longitude: waypoint.longitude,
    createdAtMs: waypoint.timeMs,
    text: sanitizeText(waypoint.description, MAX_MARKER_TEXT_LENGTH),
    isAnswered: waypoint.name === ANSWERED_MARKER_NAME,
  };
}

/** Only in a file that Turas wrote are the description a note and the waypoints prayers. */
export function convertTexts(
  { creator, tracks, waypoints }: GpxDocument,
  { name, description }: GpxTrack,
): Pick<WalkDetails, 'focus' | 'note' | 'markers'> {
  const isTurasFile = creator === TURAS_CREATOR && tracks.length === 1;
  return {
    focus: convertName(name ?? '', isTurasFile),
    note: isTurasFile ? sanitizeText(description, MAX_NOTE_LENGTH) : null,
    markers: isTurasFile
      ? waypoints.slice(0, MAX_MARKER_COUNT).map(convertWaypoint)
      : [],
  };
}
