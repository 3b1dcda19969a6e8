import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type {
  KeyValueStorage,
  TokenStorage,
} from '../../../src/services/storage';

const TOKEN_KEY = 'token';

/** Uses IndexedDB, because localStorage is too small for a long history. */
export const browserStorage: KeyValueStorage = {
  getItem: async key => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: key => del(key),
  async getMany(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys);
    return Object.fromEntries(
      requestedKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: removedKeys => delMany(removedKeys),
  getAllKeys: () => keys<string>(),
};

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
