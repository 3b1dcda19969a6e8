import type { KeyValueStorage } from '../services/storage';

export async function findKeysByPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function removeKeysByPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  await storage.removeMany(await findKeysByPrefix(storage, prefix));
}
