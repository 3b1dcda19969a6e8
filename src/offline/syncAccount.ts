import type { ConnectedAccount } from '../account/activeAccount';
import { getProfile } from '../api/generated';
import { downloadNextPage, refreshWalk } from './downloadChanges';
import { isRequestError } from './syncErrors';
import { sendDeletion, sendProfileUpdate, sendWalk } from './uploadChanges';

/** Returns deletions, then uploads with the oldest first, which needs no rescoring. */
function listQueuedIds({ walks }: ConnectedAccount): string[] {
  const { records, deletedIds } = walks.getState();
  const uploadIds = records
    .filter(({ pendingUpload }) => pendingUpload?.errorCode === null)
    .map(({ walk }) => walk.localId);
  return [...deletedIds, ...uploadIds.reverse()];
}

/** Adds the walks that need a retry to `deferredIds`, so that they block no other. */
async function sendQueuedChanges(
  account: ConnectedAccount,
  deferredIds: Set<string>,
): Promise<void> {
  await sendProfileUpdate(account);
  const localIds = listQueuedIds(account).filter(id => !deferredIds.has(id));
  for (const localId of localIds) {
    const isDeleted = account.walks.getState().deletedIds.includes(localId);
    try {
      await (isDeleted ? sendDeletion : sendWalk)(account, localId);
    } catch (error) {
      if (!isRequestError(error)) {
        throw error;
      }
      deferredIds.add(localId);
    }
    await sendProfileUpdate(account);
  }
}

/** Sends the queued changes and applies the server's. Rejects if any work remains. */
export async function syncAccount(account: ConnectedAccount): Promise<void> {
  const { api, profile, walks } = account;
  const deferredIds = new Set<string>();
  await walks.loadAllWalks();

  // Changes made during a long download are sent between its pages.
  do {
    await sendQueuedChanges(account, deferredIds);
  } while (await downloadNextPage(account));

  await profile.saveServerProfile((await getProfile({ client: api })).data);
  for (const localId of walks.getState().unreadableIds) {
    await refreshWalk(account, localId);
  }
  if (deferredIds.size > 0) {
    throw new Error(`the server deferred ${deferredIds.size} walk changes`);
  }
}
