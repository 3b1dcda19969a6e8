import type { ConnectedAccount } from '../account/activeAccount';
import { hasErrorCode } from '../api/ApiError';
import {
  deleteWalk,
  updateProfile,
  upsertWalk,
  type Walk,
  type WalkUpload,
} from '../api/generated';
import {
  fetchWalk,
  readOrDownloadTrack,
  refreshWalk,
  TRANSFER_TIMEOUT_MS,
} from './downloadChanges';
import { isPermanentError } from './syncErrors';
import { mergeServerWalk } from './walkMerge';
import { setUploadError, type WalkRecord } from './walkRecord';
import { acknowledgeUpload, createWalkUpload } from './walkUpload';

/** Resolves once no profile change is queued. */
export async function sendProfileUpdate({
  api,
  profile,
}: ConnectedAccount): Promise<void> {
  let update = profile.getState().queuedUpdate;
  while (update) {
    const { data } = await updateProfile({ client: api, body: update });
    await profile.saveServerProfile(data, update);
    update = profile.getState().queuedUpdate;
  }
}

export async function sendDeletion(
  { api, walks }: ConnectedAccount,
  localId: string,
): Promise<void> {
  try {
    await deleteWalk({ client: api, path: { local_id: localId } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
  await walks.removeWalk(localId);
}

/** Returns the version that the server keeps: `body`, or its own newer one. */
async function putWalk(
  account: ConnectedAccount,
  localId: string,
  body: WalkUpload,
): Promise<{ serverWalk: Walk; isStale: boolean }> {
  try {
    const { data } = await upsertWalk({
      client: account.api,
      path: { local_id: localId },
      body,
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return { serverWalk: data, isStale: false };
  } catch (error) {
    if (hasErrorCode(error, 'stale_update')) {
      return { serverWalk: await fetchWalk(account, localId), isStale: true };
    }
    throw error;
  }
}

function isFirstVersion({
  walk,
  updatedAtMs,
  serverScore,
}: WalkRecord): boolean {
  return serverScore === null && updatedAtMs === walk.endedAtMs;
}

async function uploadPendingChanges(
  account: ConnectedAccount,
  localId: string,
): Promise<void> {
  const { profile, walks } = account;
  let record = walks.findRecord(localId);
  // An upload carries every field, so an edit of an old version would undo another phone's.
  if (record && !isFirstVersion(record)) {
    await refreshWalk(account, localId);
    record = walks.findRecord(localId);
  }
  while (record?.pendingUpload) {
    const sentRecord = record;
    const segments = await readOrDownloadTrack(account, localId);
    if (profile.getState().queuedUpdate) {
      // The privacy settings go first. Queuing them has requested another run.
      return;
    }
    const body = createWalkUpload(sentRecord, segments);
    const { serverWalk, isStale } = await putWalk(account, localId, body);
    await walks.updateRecord(localId, currentRecord =>
      mergeServerWalk(
        acknowledgeUpload(currentRecord, sentRecord, { isStale }),
        serverWalk,
      ),
    );
    record = walks.findRecord(localId);
  }
}

/** Rejects when the upload should be retried. A permanent failure is stored with the walk. */
export async function sendWalk(
  account: ConnectedAccount,
  localId: string,
): Promise<void> {
  try {
    await uploadPendingChanges(account, localId);
  } catch (error) {
    if (hasErrorCode(error, 'walk_deleted')) {
      await account.walks.removeWalk(localId);
    } else if (isPermanentError(error)) {
      await account.walks.updateRecord(localId, record =>
        setUploadError(record, error.code),
      );
    } else {
      throw error;
    }
  }
}
