import { createApiClient, type ApiClient } from '../api/createApiClient';
import type { CollectionType, Owner } from '../offline/collection';
import { createSyncQueue, type SyncQueue } from '../offline/syncQueue';
import type { Services } from '../services';
import { createStore, type ReadableStore } from '../utils/store';
import { subscribeToForegrounding } from '../utils/subscribeToForegrounding';
import { endSession, syncAccount } from './accountSync';
import { createLocalAccounts } from './localAccounts';
import { createSession } from './session';
import { SIGNED_OUT } from './sessionTransitions';
import { createTokenRepository } from './tokenRepository';
import type { ActiveSession, Session } from './types';
import { createUnsentChanges, type UnsentChanges } from './unsentChanges';

export interface AccountServices {
  /** Sends the token of whichever account is signed in. */
  api: ApiClient;
  session: Session;
  syncQueue: SyncQueue;
  unsentChanges: ReadableStore<UnsentChanges>;
  /** The current account, or else `guest`. */
  activeOwner: ReadableStore<Owner>;
  guest: Owner;
}

export interface AccountDependencies {
  services: Pick<
    Services,
    | 'apiBaseUrl'
    | 'clock'
    | 'isForeground'
    | 'isOnline'
    | 'storage'
    | 'tokenStorage'
  >;
  hasUnsavedWalk(): boolean;
  /** Does nothing without an unsaved walk. */
  setUnsavedWalkOwner(owner: Owner): Promise<void>;
  onAccountDeleted(): Promise<void>;
}

export function createAccountServices(
  { services, ...callbacks }: AccountDependencies,
  collectionTypes: readonly CollectionType[],
): AccountServices {
  const { apiBaseUrl, isForeground, isOnline, storage, tokenStorage } =
    services;
  const accounts = createLocalAccounts(storage, collectionTypes);
  const tokens = createTokenRepository(tokenStorage);
  const activeSession = createStore<ActiveSession>(SIGNED_OUT);
  const activeOwner = createStore(accounts.guest);
  activeSession.subscribe(() =>
    activeOwner.setState(
      activeSession.getState().account?.owner ?? accounts.guest,
    ),
  );

  const api = createClient(() => activeSession.getState().token);
  const syncQueue = createSyncQueue(isOnline, signal =>
    endPreviousSessions(signal).finally(() => syncActiveAccount(signal)),
  );
  const session = createSession({
    api,
    storage,
    activeSession,
    accounts,
    syncQueue,
    tokens,
    ...callbacks,
  });
  subscribeToForegrounding(isForeground, syncQueue.flushSyncQueue);

  function createClient(
    getToken: () => string | null,
    signal?: AbortSignal,
  ): ApiClient {
    return createApiClient({
      baseUrl: apiBaseUrl,
      isOnline: isOnline.getState,
      onUnauthorized: (token, error) =>
        session.handleRejectedToken(token, error),
      getToken,
      signal,
    });
  }

  /** A run keeps its token, so that its requests cannot reach another account. */
  async function syncActiveAccount(signal: AbortSignal): Promise<void> {
    const { account, token } = activeSession.getState();
    if (account && token) {
      await syncAccount(
        createClient(() => token, signal),
        account,
      );
    }
  }

  async function endPreviousSessions(signal: AbortSignal): Promise<void> {
    for (const { accountId, token } of (await tokens.readTokens())
      .tokensToRevoke) {
      const account = accountId ? await accounts.openAccount(accountId) : null;
      const { wasAccountDeleted } = await endSession(
        createClient(() => token, signal),
        account,
      );
      if (
        wasAccountDeleted &&
        account &&
        account !== activeSession.getState().account
      ) {
        await accounts.removeAccount(account.id);
      }
      await tokens.removeToken(token);
    }
  }

  return {
    api,
    session,
    syncQueue,
    unsentChanges: createUnsentChanges(accounts, activeSession),
    activeOwner,
    guest: accounts.guest,
  };
}
