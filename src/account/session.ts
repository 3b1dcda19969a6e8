import pLimit from 'p-limit';
import { hasErrorCode } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import { deleteAccount, type AuthResponse } from '../api/generated';
import type { Owner } from '../offline/collection';
import { logError } from '../utils/logError';
import { setStateIfChanged } from '../utils/setStateIfChanged';
import { createStore } from '../utils/store';
import type { LocalAccount } from './localAccounts';
import { createProfileCommands } from './profileCommands';
import {
  createSessionTransitions,
  type TransitionDependencies,
} from './sessionTransitions';
import { createSignInCommands } from './signInCommands';
import type { ActiveSession, Session, SessionState } from './types';
import { UnsavedWalkError } from './UnsavedWalkError';

interface SessionDependencies extends TransitionDependencies {
  api: ApiClient;
  hasUnsavedWalk(): boolean;
  setUnsavedWalkOwner(owner: Owner): Promise<void>;
}

function describeSession(session: ActiveSession): SessionState {
  if (!session.account) {
    return {
      status: session.status,
      profile: null,
      wasAccountDeleted: session.wasAccountDeleted,
    };
  }
  const { account, token, isAccountMissing = false } = session;
  return {
    status: token ? 'signedIn' : 'expired',
    profile: account.profile.getProfile(),
    hasQueuedProfileUpdate: account.profile.getState().queuedUpdate !== null,
    isAccountMissing,
  };
}

export function createSession(dependencies: SessionDependencies): Session {
  const {
    api,
    activeSession,
    accounts,
    syncQueue,
    tokens,
    hasUnsavedWalk,
    setUnsavedWalkOwner,
  } = dependencies;
  const transitions = createSessionTransitions(dependencies);
  const store = createStore(describeSession(activeSession.getState()));
  const enqueueTransition = pLimit(1);

  function publishState(): void {
    setStateIfChanged(store, describeSession(activeSession.getState()));
  }

  function requireAccount(): LocalAccount {
    const { account } = activeSession.getState();
    if (!account) {
      throw new Error(
        `expected an active account, got status ${store.getState().status}`,
      );
    }
    return account;
  }

  function assertCanLeaveAccount(): void {
    if (hasUnsavedWalk()) {
      throw new UnsavedWalkError();
    }
  }

  function isAccountMissing(): boolean {
    const state = store.getState();
    return state.profile !== null && state.isAccountMissing;
  }

  async function keepDataAsGuest(): Promise<void> {
    const account = requireAccount();
    await accounts.moveItems(account.owner, accounts.guest);
    await transitions.enterGuestMode();
    await accounts.removeAccount(account.id);
  }

  /** Nobody can sign in to a missing account, so leaving it would hide its walks for good. */
  async function startSession(response: AuthResponse): Promise<void> {
    const { profile } = store.getState();
    const isOtherAccount =
      profile !== null && profile.id !== response.profile.id;
    if (
      isOtherAccount &&
      (isAccountMissing() || profile.email === response.profile.email)
    ) {
      await keepDataAsGuest();
    }
    if (!activeSession.getState().account) {
      // The walk stays the guest's until `importGuestData`, also after a kill.
      await setUnsavedWalkOwner(accounts.guest);
    }
    await transitions.startSession(response);
  }

  async function discardToken(token: string): Promise<void> {
    await tokens.discardToken(token);
    void syncQueue.flushSyncQueue();
  }

  activeSession.subscribe(() => {
    activeSession.getState().account?.profile.subscribe(publishState);
    publishState();
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    assertCanLeaveAccount,
    getToken: () => activeSession.getState().token,
    restoreSession: () => enqueueTransition(transitions.restoreSession),
    keepDataAsGuest: () => enqueueTransition(keepDataAsGuest),

    ...createSignInCommands({
      api,
      sessionState: store,
      assertCanLeaveAccount,
      discardToken,
      startSession: response => enqueueTransition(startSession, response),
    }),

    handleRejectedToken(token, error) {
      // A token that stays in the keychain is rejected again at the next launch.
      enqueueTransition(transitions.handleRejectedToken, token, error).catch(
        cause => logError('Failed to end the rejected session', cause),
      );
    },

    continueAsGuest: () =>
      enqueueTransition(async () => {
        if (!activeSession.getState().account) {
          await transitions.enterGuestMode();
        }
      }),

    countGuestItems: () => accounts.countItems(accounts.guest),

    importGuestData: () =>
      enqueueTransition(async () => {
        const { owner } = requireAccount();
        await accounts.moveItems(accounts.guest, owner);
        await setUnsavedWalkOwner(owner);
        void syncQueue.flushSyncQueue();
      }),

    updateProfile: update =>
      enqueueTransition(async () => {
        await requireAccount().profile.queueUpdate(update);
        void syncQueue.flushSyncQueue();
      }),

    ...createProfileCommands(dependencies),

    signOut: () =>
      enqueueTransition(async () => {
        assertCanLeaveAccount();
        if (isAccountMissing()) {
          await keepDataAsGuest();
        }
        await transitions.signOut();
      }),

    deleteAccount: () =>
      enqueueTransition(async () => {
        assertCanLeaveAccount();
        const account = requireAccount();
        if (!isAccountMissing()) {
          await requestDeletion(api);
        }
        await transitions.completeDeletion(account);
      }),
  };
}

async function requestDeletion(api: ApiClient): Promise<void> {
  try {
    await deleteAccount({ client: api });
  } catch (error) {
    // An earlier request succeeded, and its response was lost.
    if (!hasErrorCode(error, 'account_deleted')) {
      throw error;
    }
  }
}
