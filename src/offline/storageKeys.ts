import type { KeyValueStorage } from '../services/storage';

/** SQLite on older Android versions binds at most 999 keys in one statement. */
const KEY_BATCH_SIZE = 200;

export const GUEST_KEY_PREFIX = 'guest/';

/** Every key under this prefix is removed when the account is deleted. */
export function getAccountKeyPrefix(accountId: string): string {
  return `account/${accountId}/`;
}

export function splitIntoBatches(keys: readonly string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / KEY_BATCH_SIZE) },
    (_, index) =>
      keys.slice(index * KEY_BATCH_SIZE, (index + 1) * KEY_BATCH_SIZE),
  );
}

export async function findKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function removeKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  for (const keys of splitIntoBatches(await findKeys(storage, prefix))) {
    await storage.removeMany(keys);
  }
}
