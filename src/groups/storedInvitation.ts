import { z } from 'zod/v3';
import type { KeyValueStorage } from '../services/storage';
import { logError } from '../utils/logError';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';

/** Has no owner, because an invitation can precede the account. */
const STORAGE_KEY = 'invitation';

const invitationSchema = z.object({
  formatVersion: z.literal(1),
  joinCode: z.string(),
});

function logStorageError(error: unknown): null {
  logError('Failed to access the stored invitation', error);
  return null;
}

/** Returns the code of the invitation that was unanswered when the process ended. */
export async function readInvitation(
  storage: KeyValueStorage,
): Promise<string | null> {
  const json = await storage.getItem(STORAGE_KEY).catch(logStorageError);
  return parseJsonOrNull(invitationSchema, json)?.joinCode ?? null;
}

export function storeInvitation(
  storage: KeyValueStorage,
  joinCode: string,
): void {
  storage
    .setItem(STORAGE_KEY, JSON.stringify({ formatVersion: 1, joinCode }))
    .catch(logStorageError);
}

export function removeInvitation(storage: KeyValueStorage): void {
  storage.removeItem(STORAGE_KEY).catch(logStorageError);
}
