import type { Audience, PendingChange } from '../offline/collection';
import { listPendingChanges } from '../offline/SyncRun';
import { setStateIfChanged } from '../utils/setStateIfChanged';
import { createStore, type ReadableStore } from '../utils/store';
import { canShareWalks } from './canShareWalks';
import type { LocalAccount, LocalAccounts } from './localAccounts';
import type { ActiveSession } from './types';

export interface UnsentChanges {
  /** The current account's changes that the server has not confirmed. */
  count: number;
  /** The unconfirmed withdrawals of what the community may still see. */
  publicWithdrawalCount: number;
  /** The unconfirmed withdrawals of walks that a group may still count. */
  groupWithdrawalCount: number;
}

function listWithdrawals(
  account: LocalAccount,
  audience: Audience,
): PendingChange[] {
  const { serverProfile } = account.profile.getState();
  // A Private profile's walks count for groups too.
  const isVisible =
    !serverProfile.awaiting_resync &&
    (audience === 'groups' || canShareWalks(serverProfile));
  return isVisible
    ? listPendingChanges(account).filter(
        change => change.withdrawsFrom?.[audience],
      )
    : [];
}

export function createUnsentChanges(
  accounts: LocalAccounts,
  activeSession: ReadableStore<ActiveSession>,
): ReadableStore<UnsentChanges> {
  const store = createStore({
    count: 0,
    publicWithdrawalCount: 0,
    groupWithdrawalCount: 0,
  });

  function publishState(): void {
    const { account } = activeSession.getState();
    // After sign-out, the user must still learn that a withdrawal is unsent.
    const reportedAccounts = account ? [account] : accounts.getState();
    const countWithdrawals = (audience: Audience): number =>
      reportedAccounts.flatMap(reportedAccount =>
        listWithdrawals(reportedAccount, audience),
      ).length;
    setStateIfChanged(store, {
      count: account ? listPendingChanges(account).length : 0,
      publicWithdrawalCount: countWithdrawals('community'),
      groupWithdrawalCount: countWithdrawals('groups'),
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
