import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { StorageWriteError, type KeyValueStorage } from '../services/storage';
import { splitIntoBatches } from '../utils/splitIntoBatches';

/** Each key is a bound variable, and SQLite accepts only 999 below Android 12. */
const MAX_KEYS_PER_STATEMENT = 900;

function throwWriteError(cause: Error): never {
  throw new StorageWriteError(cause);
}

export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage('turas');

  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) =>
      database.setItem(key, value).catch(throwWriteError),
    removeItem: key => database.removeItem(key).catch(throwWriteError),
    setMany: entries => database.setMany(entries).catch(throwWriteError),
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const values = {};
      for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_STATEMENT)) {
        Object.assign(values, await database.getMany(batch));
      }
      return values;
    },
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_STATEMENT)) {
        await database.removeMany(batch).catch(throwWriteError);
      }
    },
  };
}
