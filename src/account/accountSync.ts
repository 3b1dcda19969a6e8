import { hasErrorCode, isTokenRejected } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import { completeResync, logOut } from '../api/generated';
import { isWithdrawal, listPendingChanges, SyncRun } from '../offline/SyncRun';
import { loadAllItems, type LocalAccount } from './localAccounts';

/** Sends the queued changes and applies the server's. Rejects if any work remains. */
export async function syncAccount(
  api: ApiClient,
  account: LocalAccount,
): Promise<void> {
  const { profile, collections } = account;
  await loadAllItems(account);
  if (profile.getState().isRequeueRequired) {
    await Promise.all(collections.map(collection => collection.requeueItems()));
    await profile.completeRequeue();
  }

  const run = new SyncRun(api, account);
  await run.sendChanges();
  if (
    profile.getProfile().awaiting_resync &&
    !listPendingChanges(account).some(isWithdrawal)
  ) {
    await completeResync({ client: api });
  }
  await run.downloadChanges();
  run.assertComplete();
}

/** Sends the changes of `account` that take routes off the map, then revokes the token of `api`. */
export async function endSession(
  api: ApiClient,
  account: LocalAccount | null,
): Promise<{ wasAccountDeleted: boolean }> {
  try {
    if (account) {
      await loadAllItems(account);
      const run = new SyncRun(api, account);
      await run.sendChanges(isWithdrawal);
      run.assertComplete();
    }
    await logOut({ client: api });
    return { wasAccountDeleted: false };
  } catch (error) {
    if (!isTokenRejected(error)) {
      throw error;
    }
    return { wasAccountDeleted: hasErrorCode(error, 'account_deleted') };
  }
}
