import { z } from 'zod/v3';
import type { Walk, WalkUpload } from '../api/generated';
import {
  deserializeMarker,
  deserializeSegment,
  formatTimestamp,
  serializeMarker,
  serializeSegment,
} from '../api/walkConversion';
import { markerSchema } from '../domain/markerSchema';
import { createOutline } from '../domain/segments';
import type { FinishedWalk, WalkSegment } from '../types/walk';
import type { WalkEdit } from './types';

const CONTENT_FIELDS = ['focus', 'note', 'markers'] as const;

const pendingUploadSchema = z.object({
  changedFields: z.array(z.enum(CONTENT_FIELDS)),
  /** When the user set `isShared`. Null if the upload must leave it unchanged. */
  sharingChangedAtMs: z.number().nullable(),
  /** Set when the server rejected the upload permanently. */
  errorCode: z.string().nullable(),
});

export const walkRecordSchema = z.object({
  formatVersion: z.literal(1),
  walk: z.object({
    localId: z.string(),
    timeZone: z.string(),
    localDate: z.string(),
    localTime: z.string(),
    startedAtMs: z.number(),
    endedAtMs: z.number(),
    movingSeconds: z.number(),
    distanceM: z.number(),
    focus: z.string().nullable(),
    note: z.string().nullable(),
    markers: z.array(markerSchema),
    isShared: z.boolean(),
    outline: z.array(z.string()),
    newlyCoveredTowns: z.array(z.string()),
  }),
  updatedAtMs: z.number(),
  /** Null until the server has confirmed that it stores the walk. */
  serverScore: z
    .object({
      points: z.number(),
      isQualifying: z.boolean(),
      hasDailyBonus: z.boolean(),
    })
    .nullable(),
  pendingUpload: pendingUploadSchema.nullable(),
});

/** A walk without its track, and its entry in the sync queue. */
export type WalkRecord = z.infer<typeof walkRecordSchema>;

function pickFields(
  source: WalkEdit,
  fields: readonly (keyof WalkEdit)[],
): WalkEdit {
  return Object.fromEntries(fields.map(field => [field, source[field]]));
}

export function createWalkRecord(
  { segments, ...details }: FinishedWalk,
  isShared: boolean,
  nowMs: number,
): WalkRecord {
  return {
    formatVersion: 1,
    walk: {
      ...details,
      isShared,
      outline: createOutline(segments),
      newlyCoveredTowns: [],
    },
    updatedAtMs: nowMs,
    serverScore: null,
    pendingUpload: {
      changedFields: [...CONTENT_FIELDS],
      sharingChangedAtMs: nowMs,
      errorCode: null,
    },
  };
}

/** Returns `record` itself when `edit` changes nothing. */
export function applyEdit(
  record: WalkRecord,
  edit: WalkEdit,
  nowMs: number,
): WalkRecord {
  const { walk, pendingUpload } = record;
  const editedFields = [...CONTENT_FIELDS, 'isShared' as const].filter(
    field =>
      edit[field] !== undefined &&
      JSON.stringify(edit[field]) !== JSON.stringify(walk[field]),
  );
  if (editedFields.length === 0) {
    return record;
  }
  // An edit is newer than the version that it edits, even on a slow clock.
  const updatedAtMs = Math.max(nowMs, record.updatedAtMs + 1);
  return {
    ...record,
    walk: { ...walk, ...pickFields(edit, editedFields) },
    updatedAtMs,
    pendingUpload: {
      changedFields: CONTENT_FIELDS.filter(
        field =>
          editedFields.includes(field) ||
          pendingUpload?.changedFields.includes(field),
      ),
      sharingChangedAtMs: editedFields.includes('isShared')
        ? updatedAtMs
        : (pendingUpload?.sharingChangedAtMs ?? null),
      errorCode: null,
    },
  };
}

export function setUploadError(
  record: WalkRecord,
  errorCode: string | null,
): WalkRecord {
  return record.pendingUpload
    ? { ...record, pendingUpload: { ...record.pendingUpload, errorCode } }
    : record;
}

/**
 * A request to share keeps its own timestamp on every retry, by which the
 * server recognises a replay. Later edits follow in a second request.
 */
function getUploadTimeMs(record: WalkRecord): number {
  const sharedAtMs = record.walk.isShared
    ? record.pendingUpload?.sharingChangedAtMs
    : null;
  return sharedAtMs ?? record.updatedAtMs;
}

export function createWalkUpload(
  record: WalkRecord,
  segments: readonly WalkSegment[],
): WalkUpload {
  const { walk, pendingUpload } = record;
  const hasSharingChange =
    pendingUpload !== null && pendingUpload.sharingChangedAtMs !== null;
  return {
    time_zone: walk.timeZone,
    focus: walk.focus,
    note: walk.note,
    shared: hasSharingChange ? walk.isShared : undefined,
    markers: walk.markers.map(serializeMarker),
    updated_at: formatTimestamp(getUploadTimeMs(record)),
    segments: segments.map(serializeSegment),
  };
}

/** Clears the changes that the upload of `sentRecord` carried, and keeps later ones. */
export function acknowledgeUpload(
  record: WalkRecord,
  sentRecord: WalkRecord,
): WalkRecord {
  const { pendingUpload } = record;
  if (!pendingUpload || record.updatedAtMs === getUploadTimeMs(sentRecord)) {
    return { ...record, pendingUpload: null };
  }
  const wasSharingSent =
    pendingUpload.sharingChangedAtMs ===
    sentRecord.pendingUpload?.sharingChangedAtMs;
  return wasSharingSent
    ? {
        ...record,
        pendingUpload: { ...pendingUpload, sharingChangedAtMs: null },
      }
    : record;
}

function getPendingEdit({ walk, pendingUpload }: WalkRecord): WalkEdit {
  if (!pendingUpload) {
    return {};
  }
  const edit = pickFields(walk, pendingUpload.changedFields);
  return pendingUpload.sharingChangedAtMs === null
    ? edit
    : { ...edit, isShared: walk.isShared };
}

/** Returns `serverWalk` as a record, with the pending changes of `record` applied. */
export function mergeServerWalk(
  record: WalkRecord | undefined,
  serverWalk: Walk,
): WalkRecord {
  return {
    formatVersion: 1,
    walk: {
      localId: serverWalk.local_id,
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
      outline:
        record?.walk.outline ??
        createOutline(serverWalk.segments.map(deserializeSegment)),
      newlyCoveredTowns: serverWalk.newly_covered_towns,
      ...(record && getPendingEdit(record)),
    },
    updatedAtMs: record?.pendingUpload
      ? record.updatedAtMs
      : Date.parse(serverWalk.updated_at),
    serverScore: {
      points: serverWalk.points,
      isQualifying: serverWalk.qualifying,
      hasDailyBonus: serverWalk.has_daily_bonus,
    },
    pendingUpload: record?.pendingUpload ?? null,
  };
}
