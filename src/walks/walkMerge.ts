import type { Walk } from '../api/generated';
import {
  deserializeAdjustment,
  deserializeMarker,
} from '../api/walkConversion';
import {
  acknowledgeEdits,
  mergeServerTimes,
  NO_EDITS,
} from '../offline/fieldEdits';
import { acknowledgeGroupSync } from './groupSync';
import type { WalkRecord } from './storedWalk';
import { getWalkRange, overlayFields } from './walkFields';
import { getSharingChangeTimeMs, hasPendingAdjustment } from './walkRecord';

export function convertServerWalk(
  serverWalk: Walk,
  outline: string[],
): WalkRecord {
  return {
    formatVersion: 2,
    kind: 'walk',
    walk: {
      localId: serverWalk.local_id,
      source: serverWalk.source,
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
      groupIds: serverWalk.group_ids ?? [],
      outline,
      newlyCoveredTowns: serverWalk.newly_covered_towns,
      streetNames: serverWalk.street_names,
      adjustment: deserializeAdjustment(serverWalk),
    },
    edits: mergeServerTimes(NO_EDITS, serverWalk.field_updated_at),
    withdrawalIds: serverWalk.withdrawal_id ? [serverWalk.withdrawal_id] : [],
    groupSync: {
      withdrawalIds: serverWalk.group_withdrawal_id
        ? [serverWalk.group_withdrawal_id]
        : [],
      pendingChange: null,
    },
    serverScore: {
      points: serverWalk.points,
      isQualifying: serverWalk.qualifying,
      hasDailyBonus: serverWalk.has_daily_bonus,
    },
    pendingUpload: null,
  };
}

/** Returns `serverWalk` overlaid with the pending changes of `record`. The server resolves conflicts. */
export function mergeServerWalk(
  record: WalkRecord,
  serverWalk: Walk,
): WalkRecord {
  const serverRecord = convertServerWalk(serverWalk, record.walk.outline);
  const sharingSource =
    getSharingChangeTimeMs(record) === null ? serverRecord : record;
  const groupSource = record.groupSync.pendingChange ? record : serverRecord;
  return {
    ...serverRecord,
    walk: {
      ...serverRecord.walk,
      ...overlayFields(
        serverRecord.walk,
        record.walk,
        record.edits.pendingFields,
      ),
      ...(hasPendingAdjustment(record) && getWalkRange(record.walk)),
      isShared: sharingSource.walk.isShared,
      groupIds: groupSource.walk.groupIds,
    },
    edits: mergeServerTimes(record.edits, serverWalk.field_updated_at),
    withdrawalIds: sharingSource.withdrawalIds,
    groupSync: groupSource.groupSync,
    pendingUpload: record.pendingUpload,
  };
}

/** Clears the changes that the upload of `sentRecord` carried, and keeps later ones. */
export function acknowledgeUpload(
  record: WalkRecord,
  sentRecord: WalkRecord,
): WalkRecord {
  const edits = acknowledgeEdits(record.edits, sentRecord.edits);
  const wasSharingSent =
    getSharingChangeTimeMs(record) === getSharingChangeTimeMs(sentRecord);
  const sharingChangedAtMs = wasSharingSent
    ? null
    : getSharingChangeTimeMs(record);
  const groupSync = acknowledgeGroupSync(
    record.groupSync,
    sentRecord.groupSync,
  );
  const isPending =
    edits.pendingFields.length > 0 ||
    !wasSharingSent ||
    groupSync.pendingChange !== null;
  return {
    ...record,
    edits,
    groupSync,
    pendingUpload: isPending ? { sharingChangedAtMs, errorCode: null } : null,
  };
}
