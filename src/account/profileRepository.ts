import pLimit from 'p-limit';
import { z } from 'zod/v3';
import type { Profile } from '../api/generated';
import { getAccountKeyPrefix } from '../offline/storageKeys';
import type { KeyValueStorage } from '../services/storage';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';
import { createStore, type ReadableStore } from '../utils/store';
import type { PrivacyUpdate } from './types';

// The stored format is not the generated schema, which changes with the API.
const privacySchema = z.object({
  route_visibility: z.enum(['public_named', 'public_anonymous', 'private']),
  trim_ends: z.boolean(),
});

const profileRecordSchema = z.object({
  formatVersion: z.literal(1),
  serverProfile: privacySchema.extend({
    id: z.string(),
    email: z.string(),
    display_name: z.string(),
    privacy_version: z.number(),
    total_points: z.number(),
    created_at: z.string(),
  }),
  queuedUpdate: privacySchema
    .partial()
    .extend({ base_privacy_version: z.number() })
    .nullable(),
});

type ProfileRecord = z.infer<typeof profileRecordSchema>;

export interface ProfileRepository extends ReadableStore<ProfileRecord> {
  /** Returns the server's profile with the queued changes applied. */
  getProfile(): Profile;
  queueUpdate(update: PrivacyUpdate): Promise<void>;
  /** Also dequeues the values of `sentUpdate` that have not changed since. */
  saveServerProfile(
    serverProfile: Profile,
    sentUpdate?: PrivacyUpdate,
  ): Promise<void>;
}

function getProfileKey(accountId: string): string {
  return `${getAccountKeyPrefix(accountId)}profile`;
}

/** Returns the values that were queued during the request, based on the request's result. */
function omitSentValues(
  queuedUpdate: ProfileRecord['queuedUpdate'],
  sentUpdate: Record<string, unknown>,
  privacyVersion: number,
): ProfileRecord['queuedUpdate'] {
  const entries = Object.entries(queuedUpdate ?? {}).filter(
    ([field, value]) => value !== sentUpdate[field],
  );
  return entries.length > 0
    ? { ...Object.fromEntries(entries), base_privacy_version: privacyVersion }
    : null;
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
      updateRecord(({ serverProfile, queuedUpdate }) => ({
        queuedUpdate: {
          ...queuedUpdate,
          ...update,
          base_privacy_version: serverProfile.privacy_version,
        },
      })),
    saveServerProfile: (serverProfile, sentUpdate) =>
      updateRecord(({ queuedUpdate }) => ({
        serverProfile,
        queuedUpdate: sentUpdate
          ? omitSentValues(
              queuedUpdate,
              sentUpdate,
              serverProfile.privacy_version,
            )
          : queuedUpdate,
      })),
  };
}

/** Returns null when the stored profile of `accountId` is absent or corrupt. */
export async function loadProfileRepository(
  storage: KeyValueStorage,
  accountId: string,
): Promise<ProfileRepository | null> {
  const json = await storage.getItem(getProfileKey(accountId));
  const record = parseJsonOrNull(profileRecordSchema, json);
  return record && createProfileRepository(storage, record);
}
