import type { WalkUpload } from '../api/generated';
import {
  formatTimestamp,
  serializeMarker,
  serializeSegment,
} from '../api/walkConversion';
import {
  MAX_FOCUS_LENGTH,
  MAX_MARKER_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
} from '../config/limits';
import type { TrackSegment } from '../types/walk';
import { isJsonEqual } from '../utils/isJsonEqual';
import { sanitizeText } from '../utils/sanitizeText';
import {
  getShareRequestTimeMs,
  listEditedFields,
  pickFields,
  type WalkRecord,
} from './walkRecord';

export function createWalkUpload(
  record: WalkRecord,
  segments: readonly TrackSegment[],
): WalkUpload {
  const { walk, pendingUpload } = record;
  const hasSharingChange =
    pendingUpload !== null && pendingUpload.sharingChangedAtMs !== null;
  return {
    time_zone: walk.timeZone,
    focus: sanitizeText(walk.focus, MAX_FOCUS_LENGTH),
    note: sanitizeText(walk.note, MAX_NOTE_LENGTH),
    shared: hasSharingChange ? walk.isShared : undefined,
    markers: walk.markers.map(marker => ({
      ...serializeMarker(marker),
      text: sanitizeText(marker.text, MAX_MARKER_TEXT_LENGTH),
    })),
    // A share request keeps its timestamp on every retry, by which the server recognises a replay.
    updated_at: formatTimestamp(
      getShareRequestTimeMs(record) ?? record.updatedAtMs,
    ),
    segments: segments.map(serializeSegment),
  };
}

/**
 * Clears the changes that the upload of `sentRecord` carried, and keeps later ones.
 * A stale upload clears only its sharing change, which must not be sent again.
 */
export function acknowledgeUpload(
  record: WalkRecord,
  sentRecord: WalkRecord,
  { isStale }: { isStale: boolean },
): WalkRecord {
  const { walk, pendingUpload } = record;
  if (!pendingUpload) {
    return record;
  }
  const { baseValues, sharingChangedAtMs } = pendingUpload;
  const remainingFields = listEditedFields(record).filter(
    field => isStale || !isJsonEqual(walk[field], sentRecord.walk[field]),
  );
  const wasSharingSent =
    sharingChangedAtMs === sentRecord.pendingUpload?.sharingChangedAtMs;
  return {
    ...record,
    pendingUpload: {
      ...pendingUpload,
      baseValues: pickFields(baseValues, remainingFields),
      sharingChangedAtMs: wasSharingSent ? null : sharingChangedAtMs,
    },
  };
}
