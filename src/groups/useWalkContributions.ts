import type { WalkContributions } from '../api/generated';
import {
  useCommunityQuery,
  type CommunityQueryResult,
} from '../community/useCommunityQuery';
import type { SavedWalk } from '../types/walk';
import { createContributionsQuery } from './queries';

/** Fetches what `walk` added to its groups, once the server has the walk. */
export function useWalkContributions(
  walk: SavedWalk,
): CommunityQueryResult<WalkContributions> {
  return useCommunityQuery(
    createContributionsQuery(walk),
    walk.groupIds.length > 0 && walk.syncState === 'synced',
  );
}
