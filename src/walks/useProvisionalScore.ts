import { useMemo } from 'react';
import { scoreWalk, type ScorableWalk } from '../domain/scoring';
import type { WalkScore } from '../types/walk';
import { useWalkHistory } from './useWalkHistory';

/** Scores an unsaved walk against the history. Editing its text does not score it again. */
export function useProvisionalScore({
  localId,
  localDate,
  startedAtMs,
  endedAtMs,
  distanceM,
  movingSeconds,
}: ScorableWalk): WalkScore {
  const { walks } = useWalkHistory();
  return useMemo(
    () =>
      scoreWalk(
        {
          localId,
          localDate,
          startedAtMs,
          endedAtMs,
          distanceM,
          movingSeconds,
        },
        walks,
      ),
    [
      localId,
      localDate,
      startedAtMs,
      endedAtMs,
      distanceM,
      movingSeconds,
      walks,
    ],
  );
}
