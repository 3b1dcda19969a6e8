import { z } from 'zod/v3';
import type { FieldTimes } from '../api/generated';
import { formatTimestamp } from '../api/walkConversion';

export const fieldEditsSchema = z.object({
  /** The time of each field's latest edit, on this phone or on the server. */
  timesMs: z.record(z.number()),
  /** The fields whose latest edit the server has not confirmed. */
  pendingFields: z.array(z.string()),
});

/** The edit history of one item. The server keeps the latest edit of each field. */
export type FieldEdits = z.infer<typeof fieldEditsSchema>;

export const NO_EDITS: FieldEdits = { timesMs: {}, pendingFields: [] };

export function addEdits(
  edits: FieldEdits,
  fields: readonly string[],
  nowMs: number,
): FieldEdits {
  const timesMs = { ...edits.timesMs };
  for (const field of fields) {
    // An edit is newer than the value that it replaces, even on a slow clock.
    timesMs[field] = Math.max(nowMs, (timesMs[field] ?? 0) + 1);
  }
  return {
    timesMs,
    pendingFields: [...new Set([...edits.pendingFields, ...fields])],
  };
}

/** Keeps pending only the edits that were made after `sentEdits` were sent. */
export function acknowledgeEdits(
  edits: FieldEdits,
  sentEdits: FieldEdits,
): FieldEdits {
  return {
    ...edits,
    pendingFields: edits.pendingFields.filter(
      field => edits.timesMs[field] !== sentEdits.timesMs[field],
    ),
  };
}

/** Takes the server's time for each field that is not pending. */
export function mergeServerTimes(
  { timesMs, pendingFields }: FieldEdits,
  serverTimes: FieldTimes,
): FieldEdits {
  return {
    timesMs: Object.fromEntries([
      ...Object.entries(serverTimes).map(([field, time]) => [
        field,
        Date.parse(time),
      ]),
      ...pendingFields.map(field => [field, timesMs[field]]),
    ]),
    pendingFields,
  };
}

export function requeueEdits({ timesMs }: FieldEdits): FieldEdits {
  return { timesMs, pendingFields: Object.keys(timesMs) };
}

export function serializePendingTimes({
  timesMs,
  pendingFields,
}: FieldEdits): FieldTimes {
  return Object.fromEntries(
    pendingFields.map(field => [field, formatTimestamp(timesMs[field])]),
  );
}
