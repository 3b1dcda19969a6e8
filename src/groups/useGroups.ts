import { useSession } from '../account/useSession';
import type { Group, Groups } from '../api/generated';
import {
  useCommunityQuery,
  type CommunityQueryResult,
} from '../community/useCommunityQuery';
import { useToday } from '../hooks/useToday';
import { getPhase } from './dates';
import { isFinished } from './progress';
import { GROUPS_QUERY } from './queries';

const NO_GROUPS: Group[] = [];

/** Returns the user's groups, from the stored copy when there is no connection. */
export function useGroups(): {
  groups: Group[];
  result: CommunityQueryResult<Groups>;
} {
  const result = useCommunityQuery(GROUPS_QUERY, useSession().profile !== null);
  return { groups: result.snapshot?.data.groups ?? NO_GROUPS, result };
}

/** Returns the group that the Walk tab shows: preferably one that has streets to pray today. */
export function useFeaturedGroup(): Group | undefined {
  const { groups } = useGroups();
  const today = useToday();
  return (
    groups.find(
      group => getPhase(group, today) === 'active' && !isFinished(group),
    ) ?? groups.find(group => getPhase(group, today) !== 'ended')
  );
}
