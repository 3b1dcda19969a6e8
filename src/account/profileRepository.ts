import type { ApiClient } from '../api/createApiClient';
import {
  getProfile,
  updateProfile,
  type Profile,
  type ProfileUpdate,
} from '../api/generated';
import type { Owner, SyncTarget } from '../offline/collection';
import { createPersistedStore } from '../offline/persistedStore';
import type { KeyValueStorage } from '../services/storage';
import { parseJsonOrNull } from '../utils/parseJsonOrNull';
import {
  acknowledgeUpdate,
  addQueuedUpdate,
  isQueuedUpdateStricter,
  mergeServerProfile,
  profileRecordSchema,
  profileSchema,
  type ProfileRecord,
} from './profileRecord';
import type { PrivacyUpdate } from './types';

export interface ProfileRepository extends SyncTarget {
  getState(): ProfileRecord;
  /** Returns the server's profile with the queued changes applied. */
  getProfile(): Profile;
  queueUpdate(update: PrivacyUpdate): Promise<void>;
  saveServerProfile(serverProfile: Profile): Promise<void>;
  completeRequeue(): Promise<void>;
}

export type ProfileRequest = (options: {
  client: ApiClient;
  responseValidator: undefined;
}) => Promise<{ data: Profile }>;

/** `profileSchema` replaces the generated validator, which refuses a newer server's enum values. */
export async function requestProfile(
  api: ApiClient,
  sendRequest: ProfileRequest,
): Promise<Profile> {
  const { data } = await sendRequest({
    client: api,
    responseValidator: undefined,
  });
  return profileSchema.parse(data);
}

function createProfileRepository(
  storage: KeyValueStorage,
  key: string,
  initialState: ProfileRecord,
): ProfileRepository {
  const { getState, subscribe, updateState } = createPersistedStore({
    storage,
    key,
    schema: profileRecordSchema,
    initialState,
  });

  function saveServerProfile(serverProfile: Profile): Promise<void> {
    return updateState(mergeServerProfile(getState(), serverProfile));
  }

  async function sendUpdate(
    api: ApiClient,
    update: ProfileUpdate,
  ): Promise<void> {
    const serverProfile = await requestProfile(api, options =>
      updateProfile({ ...options, body: update }),
    );
    await updateState(acknowledgeUpdate(getState(), update, serverProfile));
  }

  return {
    getState,
    subscribe,
    saveServerProfile,
    getProfile: () => ({
      ...getState().serverProfile,
      ...getState().queuedUpdate,
    }),
    queueUpdate: update => updateState(addQueuedUpdate(getState(), update)),
    completeRequeue: () => updateState({ isRequeueRequired: false }),
    listPendingChanges() {
      const { queuedUpdate } = getState();
      if (!queuedUpdate) {
        return [];
      }
      const isStricter = isQueuedUpdateStricter(getState());
      return [
        {
          id: 'profile',
          privacyEffect: isStricter ? 'withdraws' : 'publishes',
          withdrawsFrom: { community: isStricter },
          isRefused: false,
          sendChange: api => sendUpdate(api, queuedUpdate),
        },
      ];
    },
    async downloadChanges(api) {
      await saveServerProfile(
        await requestProfile(api, options => getProfile(options)),
      );
      return false;
    },
  };
}

/** Returns null when the stored profile is absent or corrupt, and there is no `serverProfile`. */
export async function loadProfileRepository(
  storage: KeyValueStorage,
  owner: Owner,
  serverProfile?: Profile,
): Promise<ProfileRepository | null> {
  const key = `${owner.keyPrefix}profile`;
  const record =
    parseJsonOrNull(profileRecordSchema, await storage.getItem(key)) ??
    (serverProfile && {
      formatVersion: 1,
      serverProfile,
      queuedUpdate: null,
      isRequeueRequired: false,
    });
  return record ? createProfileRepository(storage, key, record) : null;
}
