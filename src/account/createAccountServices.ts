import type { ApiClient } from '../api/createApiClient';
import { GUEST_KEY_PREFIX } from '../offline/storageKeys';
import { createSyncQueue } from '../offline/syncQueue';
import type { SyncQueue, WalkHistory } from '../offline/types';
import { createWalkHistory } from '../offline/walkHistory';
import { createWalkRepository } from '../offline/walkRepository';
import type { Services } from '../services';
import { createStore } from '../utils/store';
import { subscribeToForegrounding } from '../utils/subscribeToForegrounding';
import type { ActiveAccount } from './activeAccount';
import { createSession } from './session';
import { createTokenRepository } from './tokenRepository';
import type { Session } from './types';

export interface AccountServices {
  api: ApiClient;
  session: Session;
  walkHistory: WalkHistory;
  syncQueue: SyncQueue;
}

export function createAccountServices(
  services: Pick<
    Services,
    | 'apiBaseUrl'
    | 'clock'
    | 'isForeground'
    | 'isOnline'
    | 'storage'
    | 'tokenStorage'
  >,
  hasUnsavedWalk: () => boolean,
): AccountServices {
  const { clock, isForeground, isOnline, storage } = services;
  const activeAccount = createStore<ActiveAccount | null>(null);
  const guestWalks = createWalkRepository(storage, GUEST_KEY_PREFIX);
  const tokens = createTokenRepository(services);
  const syncQueue = createSyncQueue({ activeAccount, isOnline });
  const walkHistory = createWalkHistory({
    activeAccount,
    guestWalks,
    syncQueue,
    clock,
  });
  const { api, session } = createSession({
    services,
    activeAccount,
    guestWalks,
    syncQueue,
    tokens,
    hasUnsavedWalk,
  });

  function flushQueues(): void {
    void syncQueue.flushSyncQueue();
    void tokens.revokeQueuedTokens();
  }

  // While offline, a flush only cancels the retry timer.
  isOnline.subscribe(flushQueues);
  subscribeToForegrounding(isForeground, flushQueues);

  return { api, session, walkHistory, syncQueue };
}
