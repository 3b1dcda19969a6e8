import { z } from 'zod/v3';
import { storedMarkerSchema } from '../domain/storedSchemas';
import { createOutline } from '../domain/track';
import { WALK_SOURCES, type FinishedWalk } from '../types/walk';
import { isJsonEqual } from '../utils/isJsonEqual';
import type { WalkEdit } from './types';

const contentSchema = z.object({
  focus: z.string().nullable(),
  note: z.string().nullable(),
  markers: z.array(storedMarkerSchema),
});
const CONTENT_FIELDS = contentSchema.keyof().options;

export type ContentField = (typeof CONTENT_FIELDS)[number];

const pendingUploadSchema = z.object({
  /** The edited fields, each with its value before the edit. */
  baseValues: contentSchema.partial(),
  /** The server's `updated_at` before the edit. Null if this phone's own upload may have changed it. */
  baseUpdatedAtMs: z.number().nullable(),
  /** When the user set `isShared`. Null if the upload must leave it unchanged. */
  sharingChangedAtMs: z.number().nullable(),
  /** Set when the server rejected the upload permanently. */
  errorCode: z.string().nullable(),
});

export const walkRecordSchema = z.object({
  formatVersion: z.literal(1),
  walk: contentSchema.extend({
    localId: z.string(),
    source: z.enum(WALK_SOURCES).default('recorded'),
    timeZone: z.string(),
    localDate: z.string(),
    localTime: z.string(),
    startedAtMs: z.number(),
    endedAtMs: z.number(),
    movingSeconds: z.number(),
    distanceM: z.number(),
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

export function pickFields(
  source: WalkEdit,
  fields: readonly (keyof WalkEdit)[],
): WalkEdit {
  return Object.fromEntries(fields.map(field => [field, source[field]]));
}

export function listEditedFields({
  pendingUpload,
}: WalkRecord): ContentField[] {
  return CONTENT_FIELDS.filter(
    field => pendingUpload?.baseValues[field] !== undefined,
  );
}

/** Returns null unless a request to share the walk is pending. */
export function getShareRequestTimeMs({
  walk,
  pendingUpload,
}: WalkRecord): number | null {
  return walk.isShared && pendingUpload
    ? pendingUpload.sharingChangedAtMs
    : null;
}

/** Dates the record at the walk's end, so that a retry of its first upload is older than any edit. */
export function createWalkRecord(
  { track: segments, ...details }: FinishedWalk,
  isShared: boolean,
): WalkRecord {
  return {
    formatVersion: 1,
    walk: {
      ...details,
      isShared,
      outline: createOutline(segments),
      newlyCoveredTowns: [],
    },
    updatedAtMs: details.endedAtMs,
    serverScore: null,
    pendingUpload: {
      baseValues: {},
      baseUpdatedAtMs: null,
      sharingChangedAtMs: details.endedAtMs,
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
  const { isShared = walk.isShared } = edit;
  const editedFields = CONTENT_FIELDS.filter(
    field =>
      edit[field] !== undefined && !isJsonEqual(edit[field], walk[field]),
  );
  if (editedFields.length === 0 && isShared === walk.isShared) {
    return record;
  }
  // An edit is newer than the version that it edits, even on a slow clock.
  const updatedAtMs = Math.max(nowMs, record.updatedAtMs + 1);
  const { baseValues, baseUpdatedAtMs, sharingChangedAtMs } = pendingUpload ?? {
    baseValues: {},
    baseUpdatedAtMs: record.updatedAtMs,
    sharingChangedAtMs: null,
  };
  return {
    ...record,
    walk: { ...walk, ...pickFields(edit, editedFields), isShared },
    updatedAtMs,
    pendingUpload: {
      baseValues: { ...pickFields(walk, editedFields), ...baseValues },
      baseUpdatedAtMs,
      sharingChangedAtMs:
        isShared === walk.isShared ? sharingChangedAtMs : updatedAtMs,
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
