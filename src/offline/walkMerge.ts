import type { Walk } from '../api/generated';
import { deserializeMarker, deserializeSegment } from '../api/walkConversion';
import { createOutline } from '../domain/track';
import { isJsonEqual } from '../utils/isJsonEqual';
import {
  getShareRequestTimeMs,
  listEditedFields,
  pickFields,
  type ContentField,
  type WalkRecord,
} from './walkRecord';

function convertToRecord(
  serverWalk: Walk,
  outline = createOutline(serverWalk.segments.map(deserializeSegment)),
): WalkRecord {
  return {
    formatVersion: 1,
    walk: {
      localId: serverWalk.local_id,
      source: 'recorded',
      timeZone: serverWalk.time_zone,
      localDate: serverWalk.local_date,
      localTime: serverWalk.local_time,
      startedAtMs: Date.parse(serverWalk.started_at),
      endedAtMs: Date.parse(serverWalk.ended_at),
      movingSeconds: serverWalk.moving_seconds,
      distanceM: serverWalk.distance_m,
      focus: serverWalk.focus,
      note: serverWalk.note,
      markers: serverWalk.markers.map(deserializeMarker),
      isShared: serverWalk.shared,
      outline,
      newlyCoveredTowns: serverWalk.newly_covered_towns,
    },
    updatedAtMs: Date.parse(serverWalk.updated_at),
    serverScore: {
      points: serverWalk.points,
      isQualifying: serverWalk.qualifying,
      hasDailyBonus: serverWalk.has_daily_bonus,
    },
    pendingUpload: null,
  };
}

/** An edit is dropped only when the server has changed the same field, and its version is newer. */
function listRetainedFields(
  record: WalkRecord,
  serverRecord: WalkRecord,
): ContentField[] {
  return listEditedFields(record).filter(
    field =>
      record.updatedAtMs >= serverRecord.updatedAtMs ||
      isJsonEqual(
        serverRecord.walk[field],
        record.pendingUpload?.baseValues[field],
      ),
  );
}

/** Returns `serverWalk` as a record, with the pending changes of `record` that still apply. */
export function mergeServerWalk(
  record: WalkRecord | undefined,
  serverWalk: Walk,
): WalkRecord {
  const serverRecord = convertToRecord(serverWalk, record?.walk.outline);
  if (!record?.pendingUpload) {
    return serverRecord;
  }
  const { baseUpdatedAtMs, sharingChangedAtMs, errorCode } =
    record.pendingUpload;
  const fields = listRetainedFields(record, serverRecord);
  const isShareRequest = getShareRequestTimeMs(record) !== null;
  const wasChangedByOtherPhone =
    baseUpdatedAtMs !== null && baseUpdatedAtMs !== serverRecord.updatedAtMs;
  // That phone may have unshared the walk, and two phones' clocks cannot establish the order.
  const hasSharingChange =
    sharingChangedAtMs !== null && !(isShareRequest && wasChangedByOtherPhone);
  if (fields.length === 0 && !hasSharingChange) {
    return serverRecord;
  }

  return {
    ...serverRecord,
    walk: {
      ...serverRecord.walk,
      ...pickFields(record.walk, fields),
      isShared: (hasSharingChange ? record : serverRecord).walk.isShared,
    },
    updatedAtMs: Math.max(record.updatedAtMs, serverRecord.updatedAtMs + 1),
    pendingUpload: {
      baseValues: pickFields(serverRecord.walk, fields),
      // An upload follows. If its response is lost, it must not count against a later share request.
      baseUpdatedAtMs:
        isShareRequest && hasSharingChange ? serverRecord.updatedAtMs : null,
      sharingChangedAtMs: hasSharingChange ? sharingChangedAtMs : null,
      errorCode,
    },
  };
}
