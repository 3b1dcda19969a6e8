import pLimit from 'p-limit';
import { z } from 'zod';
import type { Profile, ProfileUpdate } from '../api/generated';
import { zProfile } from '../api/generated/zod.gen';
import { getAccountKeyPrefix } from '../offline/storageKeys';
import type { KeyValueStorage } from '../services/storage';
import { parseStoredJson } from '../utils/parseStoredJson';
import { createStore, type ReadableStore } from '../utils/store';

const EDITABLE_FIELDS = [
  'display_name',
  'route_visibility',
  'trim_ends',
] as const;

const profileRecordSchema = z.object({
  formatVersion: z.literal(1),
  serverProfile: zProfile,
  queuedUpdate: zProfile
    .pick({ display_name: true, route_visibility: true, trim_ends: true })
    .partial()
    .nullable(),
});

type ProfileRecord = z.infer<typeof profileRecordSchema>;

export interface ProfileRepository extends ReadableStore<ProfileRecord> {
  /** Returns the server's profile with the queued changes applied. */
  getProfile(): Profile;
  queueUpdate(update: ProfileUpdate): Promise<void>;
  /** Also dequeues the values of `settledUpdate` that have not changed since. */
  saveServerProfile(
    serverProfile: Profile,
    settledUpdate?: ProfileUpdate,
  ): Promise<void>;
}

function getProfileKey(accountId: string): string {
  return `${getAccountKeyPrefix(accountId)}profile`;
}

/** Returns the values of `update` that are set and differ from `baseline`, or null. */
function findChangedValues(
  update: ProfileUpdate | null,
  baseline: ProfileUpdate = {},
): ProfileRecord['queuedUpdate'] {
  const entries = EDITABLE_FIELDS.flatMap(field => {
    const value = update?.[field] ?? baseline[field];
    return value === baseline[field] ? [] : [[field, value]];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

export function createProfileRepository(
  storage: KeyValueStorage,
  initialRecord: Omit<ProfileRecord, 'formatVersion'>,
): ProfileRepository {
  const key = getProfileKey(initialRecord.serverProfile.id);
  const store = createStore<ProfileRecord>({
    formatVersion: 1,
    ...initialRecord,
  });
  const enqueueWrite = pLimit(1);

  function updateRecord(
    getChanges: (record: ProfileRecord) => Partial<ProfileRecord>,
  ): Promise<void> {
    return enqueueWrite(async () => {
      const record = { ...store.getState(), ...getChanges(store.getState()) };
      await storage.setItem(key, JSON.stringify(record));
      store.setState(record);
    });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getProfile() {
      const { serverProfile, queuedUpdate } = store.getState();
      return { ...serverProfile, ...queuedUpdate };
    },
    queueUpdate: update =>
      updateRecord(({ queuedUpdate }) => ({
        queuedUpdate: findChangedValues({
          ...queuedUpdate,
          ...findChangedValues(update),
        }),
      })),
    saveServerProfile: (serverProfile, settledUpdate) =>
      updateRecord(({ queuedUpdate }) => ({
        serverProfile,
        queuedUpdate: findChangedValues(queuedUpdate, settledUpdate),
      })),
  };
}

/** Returns null when the stored profile of `accountId` is absent or corrupt. */
export async function loadProfileRepository(
  storage: KeyValueStorage,
  accountId: string,
): Promise<ProfileRepository | null> {
  const json = await storage.getItem(getProfileKey(accountId));
  const record = parseStoredJson(profileRecordSchema, json);
  return record && createProfileRepository(storage, record);
}
