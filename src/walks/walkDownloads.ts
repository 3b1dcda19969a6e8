import { z } from 'zod/v3';
import { hasErrorCode } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import { getWalk, listWalkChanges, type Walk } from '../api/generated';
import { zWalk, zWalkChanges } from '../api/generated/zod.gen';
import {
  deserializeAdjustment,
  deserializeSegment,
} from '../api/walkConversion';
import { cropTrack } from '../domain/adjustment';
import { createOutline } from '../domain/track';
import { isBlockingError } from '../offline/syncErrors';
import type { TrackSegment } from '../types/walk';
import { logError } from '../utils/logError';
import type { FeedPositionStore } from './feedPosition';
import { CONFIRMED_TOMBSTONE, UNREADABLE_WALK } from './storedWalk';
import { convertServerWalk, mergeServerWalk } from './walkMerge';
import type { WalkRepository, WalkUpdate } from './WalkRepository';

/** Allows for responses that carry tracks over a slow mobile connection. */
const TRACK_REQUEST_OPTIONS = { timeout: 120_000 };

/** Each walk is validated separately, so that one of a newer format does not fail its page. */
const pageSchema = zWalkChanges.extend({
  walks: z.array(zWalk.pick({ local_id: true })),
});

async function fetchWalk(api: ApiClient, localId: string): Promise<Walk> {
  const { data } = await getWalk({
    client: api,
    path: { local_id: localId },
    ...TRACK_REQUEST_OPTIONS,
  });
  return data;
}

function deserializeTrack({ segments = [] }: Walk): TrackSegment[] {
  return segments.map(deserializeSegment);
}

export function createDeletionUpdate(localId: string): WalkUpdate {
  return { localId, getNextValue: () => CONFIRMED_TOMBSTONE };
}

function createMergeUpdate(serverWalk: Walk): WalkUpdate {
  const track = deserializeTrack(serverWalk);
  return {
    localId: serverWalk.local_id,
    track,
    getNextValue(stored) {
      if (stored?.kind === 'walk') {
        return mergeServerWalk(stored, serverWalk);
      }
      if (stored?.kind === 'tombstone') {
        return stored;
      }
      const adjustedTrack = cropTrack(track, deserializeAdjustment(serverWalk));
      return convertServerWalk(serverWalk, createOutline(adjustedTrack));
    },
  };
}

/** A walk that cannot be downloaded is stored as unreadable, and each later sync tries again. */
async function downloadWalk(
  api: ApiClient,
  repository: WalkRepository,
  localId: string,
): Promise<void> {
  let update: WalkUpdate;
  try {
    update = createMergeUpdate(await fetchWalk(api, localId));
  } catch (error) {
    if (isBlockingError(error)) {
      throw error;
    }
    if (hasErrorCode(error, 'walk_deleted')) {
      update = createDeletionUpdate(localId);
    } else {
      logError('Failed to download a walk', error);
      update = { localId, getNextValue: stored => stored ?? UNREADABLE_WALK };
    }
  }
  await repository.updateWalks([update]);
}

/** Reads the stored track. A corrupt one is replaced with the server's copy. */
export async function readOrDownloadTrack(
  api: ApiClient,
  repository: WalkRepository,
  localId: string,
): Promise<TrackSegment[]> {
  const storedTrack = await repository.readTrack(localId);
  if (storedTrack) {
    return storedTrack;
  }
  const track = deserializeTrack(await fetchWalk(api, localId));
  await repository.replaceTrack(localId, track);
  return track;
}

/**
 * Applies the next page of the change feed, and returns whether more follow. Only the
 * first download has tracks in its pages. Later, each new walk is fetched separately.
 */
export async function downloadWalkPage(
  api: ApiClient,
  repository: WalkRepository,
  feedPosition: FeedPositionStore,
): Promise<boolean> {
  const { cursor, hasHistory } = feedPosition.getState();
  const { data: page } = await listWalkChanges({
    client: api,
    query: { cursor: cursor ?? undefined, include_track: !hasHistory },
    responseValidator: data => pageSchema.parseAsync(data),
    ...(!hasHistory && TRACK_REQUEST_OPTIONS),
  });

  const isComplete = (walk: Walk): boolean =>
    zWalk.safeParse(walk).success &&
    (walk.segments !== undefined ||
      repository.findWalk(walk.local_id)?.kind === 'walk');
  await repository.updateWalks([
    ...page.deleted_local_ids.map(createDeletionUpdate),
    ...page.walks.filter(isComplete).map(createMergeUpdate),
  ]);
  const missingIds = [
    ...page.walks
      .map(walk => walk.local_id)
      .filter(localId => !repository.findWalk(localId)),
    ...(page.has_more ? [] : repository.listUnreadableIds()),
  ];
  for (const localId of missingIds) {
    await downloadWalk(api, repository, localId);
  }

  // The cursor is stored last, so a kill repeats the page and skips nothing.
  if (page.next_cursor !== cursor || !hasHistory) {
    await feedPosition.updateState({
      cursor: page.next_cursor,
      remainingCount: page.remaining_count,
      hasHistory: hasHistory || !page.has_more,
    });
  }
  return page.has_more;
}
