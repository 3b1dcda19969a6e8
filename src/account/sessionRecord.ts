import { z } from 'zod/v3';
import type { KeyValueStorage } from '../services/storage';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';

const STORAGE_KEY = 'session';

const sessionRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('guest') }),
  z.object({
    kind: z.literal('account'),
    accountId: z.string(),
    isAccountMissing: z.boolean().optional(),
  }),
  // The server has deleted the account, and its local data is removed or being removed.
  z.object({ kind: z.literal('deletedAccount'), accountId: z.string() }),
]);

const storedValueSchema = z.object({
  formatVersion: z.literal(1),
  session: sessionRecordSchema,
});

export type SessionRecord = z.infer<typeof sessionRecordSchema>;

/** Returns null when the user is signed out. */
export async function readSessionRecord(
  storage: KeyValueStorage,
): Promise<SessionRecord | null> {
  const json = await storage.getItem(STORAGE_KEY);
  return parseJsonOrNull(storedValueSchema, json)?.session ?? null;
}

export function writeSessionRecord(
  storage: KeyValueStorage,
  session: SessionRecord,
): Promise<void> {
  const json = JSON.stringify({ formatVersion: 1, session });
  return storage.setItem(STORAGE_KEY, json);
}

export function removeSessionRecord(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
