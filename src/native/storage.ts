import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/storage';

/** Each key is a bound variable, and SQLite accepts only 999 below Android 12. */
const MAX_KEYS_PER_STATEMENT = 900;

function splitKeys(keys: string[]): string[][] {
  const batches = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_STATEMENT) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_STATEMENT));
  }
  return batches;
}

export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage('turas');

  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    setMany: entries => database.setMany(entries),
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const values = {};
      for (const batch of splitKeys(keys)) {
        Object.assign(values, await database.getMany(batch));
      }
      return values;
    },
    async removeMany(keys) {
      for (const batch of splitKeys(keys)) {
        await database.removeMany(batch);
      }
    },
  };
}
