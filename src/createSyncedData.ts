import {
  createAccountServices,
  type AccountDependencies,
  type AccountServices,
} from './account/createAccountServices';
import {
  createCompletionCollectionType,
  type CompletionCollectionType,
} from './groups/manualCompletions';
import {
  createPrayerList,
  type PrayerList,
} from './prayer/list/createPrayerList';
import { createPrayerCollectionType } from './prayer/list/prayerCollection';
import type { WalkHistory } from './walks/types';
import { createWalkCollectionType } from './walks/walkCollection';
import { createWalkHistory } from './walks/walkHistory';

/** The session, and every collection that syncs with it. */
export interface SyncedData extends AccountServices {
  walkHistory: WalkHistory;
  prayerList: PrayerList;
  manualCompletions: CompletionCollectionType;
}

export function createSyncedData(
  dependencies: AccountDependencies,
): SyncedData {
  const { clock, storage } = dependencies.services;
  const walks = createWalkCollectionType(storage);
  const prayers = createPrayerCollectionType(storage);
  const manualCompletions = createCompletionCollectionType(storage);
  const account = createAccountServices(dependencies, [
    walks,
    prayers,
    manualCompletions,
  ]);

  return {
    ...account,
    walkHistory: createWalkHistory(account, walks, clock),
    prayerList: createPrayerList(account, prayers, clock),
    manualCompletions,
  };
}
