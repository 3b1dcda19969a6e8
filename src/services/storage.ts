/** The usual cause is a full disk. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';

  constructor(cause: Error) {
    super(`the storage write failed: ${cause.message}`);
  }
}

/**
 * `setMany` is one transaction, as is `removeMany` up to 900 keys. Calls may run
 * concurrently. A failed write rejects with `StorageWriteError`.
 */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds one string, the serialized session tokens, in the platform keychain. */
export interface TokenStorage {
  /** Returns null when the secret is absent or cannot be decrypted. */
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  clearSecret(): Promise<void>;
}
