import {
  StorageWriteError,
  type KeyValueStorage,
  type TokenStorage,
} from '../../src/services/storage';

export interface MemoryStorage extends KeyValueStorage {
  /** While `error` is not null, each write rejects and changes nothing. */
  setWriteError(error: Error | null): void;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  let writeError: Error | null = null;

  function assertWritable(): void {
    if (writeError) {
      throw new StorageWriteError(writeError);
    }
  }

  async function setMany(entries: Record<string, string>): Promise<void> {
    assertWritable();
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  }

  async function removeMany(keys: string[]): Promise<void> {
    assertWritable();
    keys.forEach(key => values.delete(key));
  }

  return {
    getItem: async key => values.get(key) ?? null,
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: key => removeMany([key]),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany,
    removeMany,
    getAllKeys: async () => [...values.keys()],
    setWriteError(error) {
      writeError = error;
    },
  };
}

export function createMemoryTokenStorage(): TokenStorage {
  let storedSecret: string | null = null;

  return {
    readSecret: async () => storedSecret,
    async writeSecret(secret) {
      storedSecret = secret;
    },
    async clearSecret() {
      storedSecret = null;
    },
  };
}
