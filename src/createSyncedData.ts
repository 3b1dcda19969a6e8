import {
  createAccountServices,
  type AccountDependencies,
  type AccountServices,
} from './account/createAccountServices';
import type { WalkHistory } from './walks/types';
import { createWalkCollectionType } from './walks/walkCollection';
import { createWalkHistory } from './walks/walkHistory';

/** The session, and every collection that syncs with it. */
export interface SyncedData extends AccountServices {
  walkHistory: WalkHistory;
}

export function createSyncedData(
  dependencies: AccountDependencies,
): SyncedData {
  const { clock, storage } = dependencies.services;
  const walks = createWalkCollectionType(storage);
  const account = createAccountServices(dependencies, [walks]);

  return { ...account, walkHistory: createWalkHistory(account, walks, clock) };
}
