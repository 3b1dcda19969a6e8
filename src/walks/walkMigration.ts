import { z } from 'zod/v3';
import { addEdits, NO_EDITS } from '../offline/fieldEdits';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';
import {
  INITIAL_GROUP_SYNC,
  QUEUED_TOMBSTONE,
  serverScoreSchema,
  storedWalkSchema,
  UNREADABLE_WALK,
  walkSchema,
  type StoredWalk,
  type WalkRecord,
} from './storedWalk';
import { listChangedFields } from './walkFields';

const version1RecordSchema = z.object({
  formatVersion: z.literal(1),
  walk: walkSchema,
  updatedAtMs: z.number(),
  serverScore: serverScoreSchema,
  pendingUpload: z
    .object({
      /** The edited fields, each with its value before the edit. */
      baseValues: walkSchema
        .pick({ focus: true, note: true, markers: true })
        .partial(),
      sharingChangedAtMs: z.number().nullable(),
      errorCode: z.string().nullable(),
    })
    .nullable(),
});

const version1TombstoneSchema = z.object({
  formatVersion: z.literal(1),
  isDeleted: z.literal(true),
});

function migrateVersion1Record({
  walk,
  updatedAtMs,
  serverScore,
  pendingUpload,
}: z.infer<typeof version1RecordSchema>): WalkRecord {
  const editedFields = listChangedFields(
    { ...walk, ...pendingUpload?.baseValues },
    walk,
  );
  // Version 1 queued "not shared" with a new walk, although that withdraws nothing.
  const wasNeverShared =
    !walk.isShared && pendingUpload?.sharingChangedAtMs === walk.endedAtMs;
  return {
    formatVersion: 2,
    kind: 'walk',
    walk,
    edits: addEdits(NO_EDITS, editedFields, updatedAtMs),
    withdrawalIds: null,
    groupSync: INITIAL_GROUP_SYNC,
    serverScore,
    pendingUpload: pendingUpload && {
      sharingChangedAtMs: wasNeverShared
        ? null
        : pendingUpload.sharingChangedAtMs,
      errorCode: pendingUpload.errorCode,
    },
  };
}

const anyVersionSchema = z.union([
  storedWalkSchema,
  version1RecordSchema.transform(migrateVersion1Record),
  version1TombstoneSchema.transform(() => QUEUED_TOMBSTONE),
]);

/** An earlier format is converted in memory, and replaced by the walk's next write. */
export function parseStoredWalk(json: string): StoredWalk {
  return parseJsonOrNull(anyVersionSchema, json) ?? UNREADABLE_WALK;
}
