import { v4 as createUuid } from 'uuid';
import { cropTrack } from '../domain/adjustment';
import { createOutline } from '../domain/track';
import { addEdits, NO_EDITS, requeueEdits } from '../offline/fieldEdits';
import type { FinishedWalk, WalkRange } from '../types/walk';
import { isJsonEqual } from '../utils/isJsonEqual';
import { applyGroupIds, mayBeCounted, requeueGroupSync } from './groupSync';
import {
  CONFIRMED_TOMBSTONE,
  INITIAL_GROUP_SYNC,
  QUEUED_TOMBSTONE,
  type StoredWalk,
  type Tombstone,
  type WalkRecord,
} from './storedWalk';
import type { WalkEdit } from './types';
import { ADJUSTMENT_FIELD, listChangedFields } from './walkFields';

function createUnsentRecord(
  walk: Omit<
    WalkRecord['walk'],
    'groupIds' | 'newlyCoveredTowns' | 'streetNames'
  >,
): WalkRecord {
  return {
    formatVersion: 2,
    kind: 'walk',
    walk: { ...walk, groupIds: [], newlyCoveredTowns: [], streetNames: [] },
    edits: NO_EDITS,
    withdrawalIds: [],
    groupSync: INITIAL_GROUP_SYNC,
    serverScore: null,
    pendingUpload: {
      sharingChangedAtMs: walk.isShared ? walk.endedAtMs : null,
      errorCode: null,
    },
  };
}

export function createWalkRecord(
  { track, adjustment = null, ...details }: FinishedWalk,
  isShared: boolean,
): WalkRecord {
  return createUnsentRecord({
    ...details,
    isShared,
    adjustment,
    outline: createOutline(cropTrack(track, adjustment)),
  });
}

export function copyForOtherOwner({ walk, edits }: WalkRecord): WalkRecord {
  return {
    ...createUnsentRecord({ ...walk, isShared: false }),
    edits: requeueEdits(edits),
  };
}

/** Returns null unless a change of `isShared` is pending. */
export function getSharingChangeTimeMs({
  pendingUpload,
}: WalkRecord): number | null {
  return pendingUpload?.sharingChangedAtMs ?? null;
}

function applySharing(
  record: WalkRecord,
  isShared: boolean,
  nowMs: number,
): WalkRecord {
  if (isShared === record.walk.isShared) {
    return record;
  }
  const { withdrawalIds } = record;
  return {
    ...record,
    walk: { ...record.walk, isShared },
    withdrawalIds: isShared
      ? withdrawalIds
      : [...(withdrawalIds ?? []), createUuid()],
    pendingUpload: {
      sharingChangedAtMs: Math.max(
        nowMs,
        (getSharingChangeTimeMs(record) ?? 0) + 1,
      ),
      errorCode: null,
    },
  };
}

function queueEdit(
  record: WalkRecord,
  walk: WalkRecord['walk'],
  fields: string[],
  nowMs: number,
): WalkRecord {
  return {
    ...record,
    walk,
    edits: addEdits(record.edits, fields, nowMs),
    pendingUpload: {
      sharingChangedAtMs: getSharingChangeTimeMs(record),
      errorCode: null,
    },
  };
}

function applyContent(
  record: WalkRecord,
  edit: WalkEdit,
  nowMs: number,
): WalkRecord {
  const { focus, note, markers } = { ...record.walk, ...edit };
  const walk = { ...record.walk, focus, note, markers };
  const fields = listChangedFields(record.walk, walk);
  return fields.length === 0 ? record : queueEdit(record, walk, fields, nowMs);
}

/** Returns `record` itself when it already has the adjustment. The repository updates the outline. */
export function applyRange(
  record: WalkRecord,
  range: WalkRange,
  nowMs: number,
): WalkRecord {
  return isJsonEqual(range.adjustment, record.walk.adjustment)
    ? record
    : queueEdit(
        record,
        { ...record.walk, ...range },
        [ADJUSTMENT_FIELD],
        nowMs,
      );
}

export function hasPendingAdjustment({ edits }: WalkRecord): boolean {
  return edits.pendingFields.includes(ADJUSTMENT_FIELD);
}

/** Returns `record` itself when `edit` changes nothing. */
export function applyEdit(
  record: WalkRecord,
  edit: WalkEdit,
  nowMs: number,
): WalkRecord {
  const { isShared = record.walk.isShared } = edit;
  return applyGroupIds(
    applySharing(applyContent(record, edit, nowMs), isShared, nowMs),
    edit.groupIds,
  );
}

export function setUploadError(
  record: WalkRecord,
  errorCode: string | null,
): WalkRecord {
  return record.pendingUpload
    ? { ...record, pendingUpload: { ...record.pendingUpload, errorCode } }
    : record;
}

export function createQueuedTombstone(record: WalkRecord): Tombstone {
  const { isShared, localDate, startedAtMs } = record.walk;
  return {
    ...CONFIRMED_TOMBSTONE,
    pendingDeletion: {
      mayBeShared: isShared || getSharingChangeTimeMs(record) !== null,
      mayBeCounted: mayBeCounted(record),
    },
    rescoredStart: { localDate, startedAtMs },
  };
}

/** Queues everything that the phone knows about a walk, with the original edit times. */
export function requeueWalk(stored: StoredWalk): StoredWalk {
  if (stored.kind !== 'walk') {
    return stored.kind === 'tombstone' ? QUEUED_TOMBSTONE : stored;
  }
  const sharingChangedAtMs =
    getSharingChangeTimeMs(stored) ?? stored.walk.endedAtMs;
  return {
    ...stored,
    edits: requeueEdits(stored.edits),
    groupSync: requeueGroupSync(stored),
    pendingUpload: { sharingChangedAtMs, errorCode: null },
  };
}
