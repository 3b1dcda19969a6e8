import { useMemo } from 'react';
import type { Group } from '../api/generated';
import { useRuntime } from '../context/RuntimeContext';
import { decodeTrack } from '../domain/track';
import { useAction } from '../hooks/useAction';
import type { FinishedState } from '../recording/types';
import type { Coordinate } from '../types/geo';
import type { SavedWalk, TrackSegment } from '../types/walk';
import { useGroups } from './useGroups';
import {
  filterActiveGroups,
  filterEnteredGroups,
  shouldCountForGroups,
} from './walkGroups';

/** The state of "Count for my groups". */
export interface GroupChoice {
  /** The groups that the walk counts for, or would if the switch were on. */
  groups: Group[];
  /** Empty while the switch is off. */
  groupIds: string[];
  setIsCounted(isCounted: boolean): void;
}

function listIds(groups: readonly Group[]): string[] {
  return groups.map(({ id }) => id);
}

/** For Summary. Returns null when `track` enters the area of no current group. */
export function useFinishedGroupChoice(
  state: FinishedState,
  track: readonly TrackSegment[],
): GroupChoice | null {
  const { recorder } = useRuntime();
  const allGroups = useGroups().groups;
  const { localDate } = state.walk;
  const groups = useMemo(() => {
    const activeGroups = filterActiveGroups(allGroups, localDate);
    return activeGroups.length === 0
      ? []
      : filterEnteredGroups(activeGroups, decodeTrack(track));
  }, [allGroups, localDate, track]);

  if (groups.length === 0 || state.belongsToGuest) {
    return null;
  }
  return {
    groups,
    groupIds: shouldCountForGroups(state) ? listIds(groups) : [],
    setIsCounted: recorder.setGroupChoice,
  };
}

/** For Walk detail. Returns null when `walk` neither counts for a group nor could. */
export function useSavedGroupChoice(
  { localId, localDate, groupIds }: SavedWalk,
  paths: Coordinate[][],
): GroupChoice | null {
  const { walkHistory } = useRuntime();
  const allGroups = useGroups().groups;
  const enteredGroups = useMemo(
    () => filterEnteredGroups(filterActiveGroups(allGroups, localDate), paths),
    [allGroups, localDate, paths],
  );
  const { runAction: setIsCounted } = useAction((isCounted: boolean) =>
    walkHistory.editWalk(localId, {
      groupIds: isCounted ? listIds(enteredGroups) : [],
    }),
  );

  if (groupIds.length > 0) {
    const groups = allGroups.filter(({ id }) => groupIds.includes(id));
    return { groups, groupIds, setIsCounted };
  }
  return enteredGroups.length === 0
    ? null
    : { groups: enteredGroups, groupIds, setIsCounted };
}
