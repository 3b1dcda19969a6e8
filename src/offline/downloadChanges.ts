import type { ConnectedAccount } from '../account/activeAccount';
import { hasErrorCode } from '../api/ApiError';
import { getWalk, listWalkChanges, type Walk } from '../api/generated';
import { deserializeSegment } from '../api/walkConversion';
import type { TrackSegment } from '../types/walk';

/** Allows for requests that carry tracks over a slow mobile connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export async function fetchWalk(
  { api }: ConnectedAccount,
  localId: string,
): Promise<Walk> {
  const { data } = await getWalk({
    client: api,
    path: { local_id: localId },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}

/** Merges the server's version of a walk into the local one, if the server has one. */
export async function refreshWalk(
  account: ConnectedAccount,
  localId: string,
): Promise<void> {
  try {
    await account.walks.saveServerWalks([await fetchWalk(account, localId)]);
  } catch (error) {
    if (hasErrorCode(error, 'walk_deleted')) {
      await account.walks.removeWalk(localId);
    } else if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}

/** Reads the stored track. A corrupt one is replaced with the server's copy. */
export async function readOrDownloadTrack(
  account: ConnectedAccount,
  localId: string,
): Promise<TrackSegment[]> {
  const storedSegments = await account.walks.readTrack(localId);
  if (storedSegments) {
    return storedSegments;
  }
  const walk = await fetchWalk(account, localId);
  const segments = walk.segments.map(deserializeSegment);
  await account.walks.replaceTrack(localId, segments);
  return segments;
}

/** Applies the next page of the change feed, and returns whether more follow. */
export async function downloadNextPage({
  api,
  walks,
}: ConnectedAccount): Promise<boolean> {
  const { feedPosition } = walks.getState();
  const { data: page } = await listWalkChanges({
    client: api,
    query: { cursor: feedPosition?.cursor },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  // The cursor is stored last, so a kill repeats the page and skips nothing.
  for (const localId of page.deleted_local_ids) {
    await walks.removeWalk(localId);
  }
  if (page.next_cursor !== feedPosition?.cursor) {
    await walks.saveServerWalks(page.walks, {
      cursor: page.next_cursor,
      remainingCount: page.remaining_count,
    });
  }
  return page.has_more;
}
