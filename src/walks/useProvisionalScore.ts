import { useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { scoreWalk, type ScorableWalk } from '../domain/scoring';
import type { SavedWalk, WalkScore } from '../types/walk';
import { useWalkHistory } from './useWalkHistory';
import { findScoringRange } from './walkOrder';

/** Scores an unsaved walk against its owner's history. */
export function useProvisionalScore(
  walk: ScorableWalk,
  { belongsToGuest = false } = {},
): WalkScore {
  const { walkHistory } = useRuntime();
  const activeWalks = useWalkHistory().walks;
  const [guestWalks, setGuestWalks] = useState<readonly SavedWalk[]>([]);

  useEffect(() => {
    if (belongsToGuest) {
      void walkHistory.readGuestWalks().then(setGuestWalks);
    }
  }, [belongsToGuest, walkHistory]);

  const walks = belongsToGuest ? guestWalks : activeWalks;
  return scoreWalk(walk, walks.slice(...findScoringRange(walks, [walk])));
}
