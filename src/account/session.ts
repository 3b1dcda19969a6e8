import pLimit from 'p-limit';
import type { ApiError } from '../api/ApiError';
import { createApiClient, type ApiClient } from '../api/createApiClient';
import { updateProfile, type AuthResponse } from '../api/generated';
import { getAccountKeyPrefix } from '../offline/storageKeys';
import type { SyncQueue } from '../offline/types';
import {
  createWalkRepository,
  type WalkRepository,
} from '../offline/walkRepository';
import type { Services } from '../services';
import { setStateIfChanged } from '../utils/setStateIfChanged';
import { createStore, type Store } from '../utils/store';
import { createAccountDeletion } from './accountDeletion';
import {
  isConnected,
  type AccountData,
  type ActiveAccount,
} from './activeAccount';
import {
  createProfileRepository,
  loadProfileRepository,
  type ProfileRepository,
} from './profileRepository';
import {
  readSessionRecord,
  removeSessionRecord,
  writeSessionRecord,
} from './sessionRecord';
import { createSignInCommands } from './signInCommands';
import type { TokenRepository } from './tokenRepository';
import type { Session, SessionState } from './types';

interface SessionDependencies {
  services: Pick<Services, 'apiBaseUrl' | 'isOnline' | 'storage'>;
  activeAccount: Store<ActiveAccount | null>;
  guestWalks: WalkRepository;
  syncQueue: SyncQueue;
  tokens: TokenRepository;
  hasUnsavedWalk(): boolean;
}

/** The returned `api` sends the token of whichever account is signed in. */
export function createSession({
  services: { apiBaseUrl, isOnline, storage },
  activeAccount,
  guestWalks,
  syncQueue,
  tokens,
  hasUnsavedWalk,
}: SessionDependencies): { api: ApiClient; session: Session } {
  const store = createStore<SessionState>({
    status: 'signedOut',
    profile: null,
  });
  const enqueueTransition = pLimit(1);
  const clientOptions = {
    baseUrl: apiBaseUrl,
    isOnline: isOnline.getState,
    onUnauthorized: handleRejectedToken,
  };
  const api = createApiClient({ ...clientOptions, getToken });
  const deletion = createAccountDeletion({
    api,
    storage,
    tokens,
    deactivateAccount: () => deactivateAccount('signedOut'),
  });

  function getToken(): string | null {
    return activeAccount.getState()?.token ?? null;
  }

  function requireAccount(): ActiveAccount {
    const account = activeAccount.getState();
    if (!account) {
      const { status } = store.getState();
      throw new Error(`expected an active account, got status ${status}`);
    }
    return account;
  }

  function publishAccountState(): void {
    const account = activeAccount.getState();
    if (account) {
      setStateIfChanged(store, {
        status: isConnected(account) ? 'signedIn' : 'expired',
        profile: account.profile.getProfile(),
        hasQueuedProfileUpdate:
          account.profile.getState().queuedUpdate !== null,
      });
    }
  }

  function replaceActiveAccount(account: ActiveAccount | null): void {
    const previousAccount = activeAccount.getState();
    if (isConnected(previousAccount)) {
      previousAccount.cancelRequests();
    }
    activeAccount.setState(account);
    account?.profile.subscribe(publishAccountState);
    publishAccountState();
  }

  function activateAccount(data: AccountData, token: string | null): void {
    if (token === null) {
      replaceActiveAccount({ ...data, token });
      return;
    }
    const abortController = new AbortController();
    replaceActiveAccount({
      ...data,
      token,
      api: createApiClient({
        ...clientOptions,
        getToken: () => token,
        signal: abortController.signal,
      }),
      cancelRequests: () => abortController.abort(),
    });
  }

  /** Resolves when nothing writes to the previous account's data any more. */
  async function deactivateAccount(
    status: 'signedOut' | 'guest',
  ): Promise<void> {
    const account = activeAccount.getState();
    await guestWalks.loadNewestWalks();
    replaceActiveAccount(null);
    store.setState({ status, profile: null });
    await syncQueue.flushSyncQueue();
    await account?.walks.loadAllWalks();
  }

  function handleRejectedToken(token: string, error: ApiError): void {
    enqueueTransition(async () => {
      if (token !== getToken()) {
        return;
      }
      if (await deletion.isDeletionConfirmed(error)) {
        await deletion.removeAccount(requireAccount());
      } else {
        activateAccount(requireAccount(), null);
        await tokens.removeToken(token);
      }
    }).catch(() => {
      // A token that stays in the keychain is rejected again at the next launch.
    });
  }

  async function loadAccountData(
    profile: ProfileRepository,
  ): Promise<AccountData> {
    const { id } = profile.getProfile();
    const walks = createWalkRepository(storage, getAccountKeyPrefix(id));
    await walks.loadNewestWalks();
    return { id, profile, walks };
  }

  function startSession({ token, profile }: AuthResponse): Promise<void> {
    return enqueueTransition(async () => {
      const accountId = profile.id;
      let data: AccountData | null = activeAccount.getState();
      if (data?.id !== accountId) {
        data = await loadAccountData(
          (await loadProfileRepository(storage, accountId)) ??
            createProfileRepository(storage, {
              serverProfile: profile,
              queuedUpdate: null,
            }),
        );
      }
      await data.profile.saveServerProfile(profile);
      await tokens.replaceSessionToken({ accountId, token });
      await writeSessionRecord(storage, { kind: 'account', accountId });
      activateAccount(data, token);
      void tokens.revokeQueuedTokens();
    });
  }

  async function restoreSession(): Promise<void> {
    const [record, sessionToken] = await Promise.all([
      readSessionRecord(storage),
      tokens.readSessionToken(),
    ]);
    if (record?.kind === 'deletedAccount') {
      await deletion.removeStoredData(record.accountId);
    }
    const profile =
      record?.kind === 'account' &&
      (await loadProfileRepository(storage, record.accountId));
    if (profile) {
      const data = await loadAccountData(profile);
      const isOwnToken = sessionToken?.accountId === data.id;
      activateAccount(data, isOwnToken ? sessionToken.token : null);
    } else {
      await deactivateAccount(record?.kind === 'guest' ? 'guest' : 'signedOut');
    }
    if (sessionToken && getToken() === null) {
      // A kill during sign-in or sign-out left the token without a session.
      await tokens.replaceSessionToken(null);
    }
    void tokens.revokeQueuedTokens();
  }

  const session: Session = {
    getState: store.getState,
    subscribe: store.subscribe,
    getToken,
    restoreSession: () => enqueueTransition(restoreSession),

    continueAsGuest: () =>
      enqueueTransition(async () => {
        if (!activeAccount.getState()) {
          await writeSessionRecord(storage, { kind: 'guest' });
          await deactivateAccount('guest');
        }
      }),

    ...createSignInCommands({
      api,
      sessionState: store,
      hasUnsavedWalk,
      startSession,
    }),

    updateProfile: update =>
      enqueueTransition(async () => {
        await requireAccount().profile.queueUpdate(update);
        void syncQueue.flushSyncQueue();
      }),

    async changeDisplayName(displayName) {
      const { profile } = requireAccount();
      const { data } = await updateProfile({
        client: api,
        body: { display_name: displayName },
      });
      if (profile === activeAccount.getState()?.profile) {
        await profile.saveServerProfile(data);
        // A sync in progress may have fetched the previous name.
        void syncQueue.flushSyncQueue();
      }
    },

    signOut: () =>
      enqueueTransition(async () => {
        await removeSessionRecord(storage);
        await deactivateAccount('signedOut');
        await tokens.replaceSessionToken(null);
        void tokens.revokeQueuedTokens();
      }),

    deleteAccount: () =>
      enqueueTransition(async () => {
        const account = requireAccount();
        await deletion.requestDeletion(account.id);
        await deletion.removeAccount(account);
      }),
  };

  return { api, session };
}
