import { z } from 'zod/v3';
import { storedAdjustmentSchema } from '../domain/adjustment';
import { storedMarkerSchema } from '../domain/storedSchemas';
import { fieldEditsSchema } from '../offline/fieldEdits';
import { WALK_SOURCES } from '../types/walk';

export const walkSchema = z.object({
  localId: z.string(),
  source: z.enum(WALK_SOURCES).default('recorded'),
  timeZone: z.string(),
  localDate: z.string(),
  localTime: z.string(),
  startedAtMs: z.number(),
  endedAtMs: z.number(),
  movingSeconds: z.number(),
  distanceM: z.number(),
  focus: z.string().nullable(),
  note: z.string().nullable(),
  markers: z.array(storedMarkerSchema),
  isShared: z.boolean(),
  groupIds: z.array(z.string()).default([]),
  outline: z.array(z.string()),
  newlyCoveredTowns: z.array(z.string()),
  streetNames: z.array(z.string()).default([]),
  adjustment: storedAdjustmentSchema,
});

const groupSyncSchema = z.object({
  /** The server's latest withdrawal from the groups, then this phone's unconfirmed ones. */
  withdrawalIds: z.array(z.string()),
  /** Null if the upload must leave `groupIds` unchanged. */
  pendingChange: z
    .object({
      id: z.string(),
      /** Whether the server may count the walk for a group until the change arrives. */
      mayBeCounted: z.boolean(),
    })
    .nullable(),
});

export const INITIAL_GROUP_SYNC: z.infer<typeof groupSyncSchema> = {
  withdrawalIds: [],
  pendingChange: null,
};

const walkRecordSchema = z.object({
  formatVersion: z.literal(2),
  kind: z.literal('walk'),
  /** The server's values, overlaid with the pending edits. */
  walk: walkSchema,
  edits: fieldEditsSchema,
  /**
   * The server's latest withdrawal of the route, then this phone's unconfirmed ones.
   * Null while the server's is unknown.
   */
  withdrawalIds: z.array(z.string()).nullable(),
  groupSync: groupSyncSchema.default(INITIAL_GROUP_SYNC),
  /** Null until the server has confirmed that it stores the walk. */
  serverScore: z
    .object({
      points: z.number(),
      isQualifying: z.boolean(),
      hasDailyBonus: z.boolean(),
    })
    .nullable(),
  pendingUpload: z
    .object({
      /** When the user set `isShared`. Null if the upload must leave it unchanged. */
      sharingChangedAtMs: z.number().nullable(),
      /** Set when the server refused the upload permanently. */
      errorCode: z.string().nullable(),
    })
    .nullable(),
});

const tombstoneSchema = z.object({
  formatVersion: z.literal(2),
  kind: z.literal('tombstone'),
  pendingDeletion: z
    .object({ mayBeShared: z.boolean(), mayBeCounted: z.boolean().optional() })
    .nullable(),
  /** Kept until the change feed has delivered the new scores of that date. */
  rescoredStart: walkSchema
    .pick({ localDate: true, startedAtMs: true })
    .nullable(),
});

/** Stands for a corrupt record, or for a server's walk that this version cannot read. */
const unreadableWalkSchema = z.object({
  formatVersion: z.literal(2),
  kind: z.literal('unreadable'),
});

export const storedWalkSchema = z.discriminatedUnion('kind', [
  walkRecordSchema,
  tombstoneSchema,
  unreadableWalkSchema,
]);

export const serverScoreSchema = walkRecordSchema.shape.serverScore;

/** A walk without its track, and its entry in the sync queue. */
export type WalkRecord = z.infer<typeof walkRecordSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type StoredWalk = z.infer<typeof storedWalkSchema>;

export const UNREADABLE_WALK: StoredWalk = {
  formatVersion: 2,
  kind: 'unreadable',
};

export const CONFIRMED_TOMBSTONE: Tombstone = {
  formatVersion: 2,
  kind: 'tombstone',
  pendingDeletion: null,
  rescoredStart: null,
};

/** For a deletion whose walk is unknown. */
export const QUEUED_TOMBSTONE: Tombstone = {
  ...CONFIRMED_TOMBSTONE,
  pendingDeletion: { mayBeShared: true },
};
