import type { PendingChange } from '../offline/collection';
import { isWithdrawal, listPendingChanges } from '../offline/SyncRun';
import { setStateIfChanged } from '../utils/setStateIfChanged';
import { createStore, type ReadableStore } from '../utils/store';
import { canShareWalks } from './canShareWalks';
import type { LocalAccount, LocalAccounts } from './localAccounts';
import type { ActiveSession } from './types';

export interface UnsentChanges {
  /** The current account's changes that the server has not confirmed. */
  count: number;
  /** The unconfirmed withdrawals of what the server may still show. */
  publicWithdrawalCount: number;
}

function listPublicWithdrawals(account: LocalAccount): PendingChange[] {
  const { serverProfile } = account.profile.getState();
  const isPublic =
    canShareWalks(serverProfile) && !serverProfile.awaiting_resync;
  return isPublic ? listPendingChanges(account).filter(isWithdrawal) : [];
}

export function createUnsentChanges(
  accounts: LocalAccounts,
  activeSession: ReadableStore<ActiveSession>,
): ReadableStore<UnsentChanges> {
  const store = createStore({ count: 0, publicWithdrawalCount: 0 });

  function publishState(): void {
    const { account } = activeSession.getState();
    setStateIfChanged(store, {
      count: account ? listPendingChanges(account).length : 0,
      // After sign-out, the user must still learn that a withdrawal is unsent.
      publicWithdrawalCount: (account
        ? [account]
        : accounts.getState()
      ).flatMap(listPublicWithdrawals).length,
    });
  }

  activeSession.subscribe(publishState);
  accounts.subscribe(() => {
    for (const { profile, collections } of accounts.getState()) {
      [profile, ...collections].forEach(target =>
        target.subscribe(publishState),
      );
    }
    publishState();
  });
  return store;
}
