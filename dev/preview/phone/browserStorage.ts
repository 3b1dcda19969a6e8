import { del, delMany, get, getMany, keys, setMany } from 'idb-keyval';
import type {
  KeyValueStorage,
  TokenStorage,
} from '../../../src/services/storage';

const TOKEN_KEY = 'token';

let pendingWriteCount = 0;

export function hasPendingWrites(): boolean {
  return pendingWriteCount > 0;
}

async function writeEntries(entries: Record<string, string>): Promise<void> {
  pendingWriteCount++;
  try {
    await setMany(Object.entries(entries));
  } finally {
    pendingWriteCount--;
  }
}

/** Uses IndexedDB, because localStorage is too small for a long history. */
export const browserStorage: KeyValueStorage = {
  getItem: async key => (await get<string>(key)) ?? null,
  setItem: (key, value) => writeEntries({ [key]: value }),
  removeItem: key => del(key),
  async getMany(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys);
    return Object.fromEntries(
      requestedKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: writeEntries,
  removeMany: removedKeys => delMany(removedKeys),
  getAllKeys: () => keys<string>(),
};

export const browserTokenStorage: TokenStorage = {
  readSecret: async () => localStorage.getItem(TOKEN_KEY),
  writeSecret: async secret => localStorage.setItem(TOKEN_KEY, secret),
  clearSecret: async () => localStorage.removeItem(TOKEN_KEY),
};
