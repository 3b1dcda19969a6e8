import type { ApiClient } from '../api/createApiClient';
import {
  cancelEmailChange,
  confirmEmail,
  requestEmailChange,
  updateProfile,
} from '../api/generated';
import type { SyncQueue } from '../offline/syncQueue';
import type { ReadableStore } from '../utils/store';
import { requestProfile, type ProfileRequest } from './profileRepository';
import type { ActiveSession, Session } from './types';

interface ProfileDependencies {
  api: ApiClient;
  activeSession: ReadableStore<ActiveSession>;
  syncQueue: SyncQueue;
}

/** The profile changes that are never queued, because the server may refuse them. */
export function createProfileCommands({
  api,
  activeSession,
  syncQueue,
}: ProfileDependencies): Pick<
  Session,
  | 'changeDisplayName'
  | 'requestEmailChange'
  | 'cancelEmailChange'
  | 'confirmEmail'
> {
  async function changeProfile(sendRequest: ProfileRequest): Promise<void> {
    const { account } = activeSession.getState();
    const profile = await requestProfile(api, sendRequest);
    if (account && account === activeSession.getState().account) {
      await account.profile.saveServerProfile(profile);
      // A sync in progress may have fetched the previous profile.
      void syncQueue.flushSyncQueue();
    }
  }

  return {
    changeDisplayName: displayName =>
      changeProfile(options =>
        updateProfile({ ...options, body: { display_name: displayName } }),
      ),
    requestEmailChange: ({ email, password }) =>
      changeProfile(options =>
        requestEmailChange({
          ...options,
          body: { email, current_password: password },
        }),
      ),
    cancelEmailChange: () =>
      changeProfile(options => cancelEmailChange(options)),
    confirmEmail: code =>
      changeProfile(options => confirmEmail({ ...options, body: { code } })),
  };
}
