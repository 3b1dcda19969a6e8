import { z } from 'zod/v3';
import { storedAnswerSchema } from '../../domain/storedSchemas';
import {
  addEdits,
  fieldEditsSchema,
  NO_EDITS,
  requeueEdits,
} from '../../offline/fieldEdits';
import type { Prayer } from '../../types/prayer';
import { isJsonEqual } from '../../utils/isJsonEqual';
import { parseJsonOrNull } from '../../utils/parseJsonOrNull';

/** The properties that sync separately, each with its name in the API. */
export const PRAYER_FIELDS = [
  { property: 'text', field: 'text' },
  { property: 'sortKey', field: 'sort_key' },
  { property: 'answer', field: 'answer' },
] as const;

const prayerRecordSchema = z.object({
  formatVersion: z.literal(1),
  kind: z.literal('prayer'),
  /** The server's values, overlaid with the pending edits. */
  prayer: z.object({
    id: z.string(),
    text: z.string(),
    sortKey: z.number(),
    answer: storedAnswerSchema.nullable(),
    createdAtMs: z.number(),
  }),
  edits: fieldEditsSchema,
  syncState: z.enum(['queued', 'synced', 'failed']),
});

const tombstoneSchema = z.object({
  formatVersion: z.literal(1),
  kind: z.literal('tombstone'),
  syncState: z.enum(['queued', 'synced']),
});

const storedPrayerSchema = z.discriminatedUnion('kind', [
  prayerRecordSchema,
  tombstoneSchema,
]);

export type PrayerRecord = z.infer<typeof prayerRecordSchema>;
type Tombstone = z.infer<typeof tombstoneSchema>;
export type StoredPrayer = PrayerRecord | Tombstone;
export type PrayerEdit = Partial<Pick<Prayer, 'text' | 'sortKey' | 'answer'>>;

/** Returns null for a corrupt value. */
export function parseStoredPrayer(json: string): StoredPrayer | null {
  return parseJsonOrNull(storedPrayerSchema, json);
}

export function createTombstone(syncState: Tombstone['syncState']): Tombstone {
  return { formatVersion: 1, kind: 'tombstone', syncState };
}

export function createPrayerRecord(prayer: Prayer): PrayerRecord {
  return {
    formatVersion: 1,
    kind: 'prayer',
    prayer,
    edits: NO_EDITS,
    syncState: 'queued',
  };
}

/** Returns `record` itself when `edit` changes nothing. */
export function applyPrayerEdit(
  record: PrayerRecord,
  edit: PrayerEdit,
  nowMs: number,
): PrayerRecord {
  const prayer = { ...record.prayer, ...edit };
  const fields = PRAYER_FIELDS.filter(
    ({ property }) => !isJsonEqual(prayer[property], record.prayer[property]),
  ).map(({ field }) => field);
  if (fields.length === 0) {
    return record;
  }
  const edits = addEdits(record.edits, fields, nowMs);
  return { ...record, prayer, edits, syncState: 'queued' };
}

/** Queues everything that the phone knows about a prayer, with the original edit times. */
export function requeuePrayer(stored: StoredPrayer): StoredPrayer {
  return stored.kind === 'prayer'
    ? { ...stored, edits: requeueEdits(stored.edits), syncState: 'queued' }
    : createTombstone('queued');
}
