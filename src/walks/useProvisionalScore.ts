import { scoreWalk, type ScorableWalk } from '../domain/scoring';
import type { WalkScore } from '../types/walk';
import { useWalkHistory } from './useWalkHistory';
import { findScoringRange } from './walkOrder';

/** Scores an unsaved walk against the history. */
export function useProvisionalScore(walk: ScorableWalk): WalkScore {
  const { walks } = useWalkHistory();
  return scoreWalk(walk, walks.slice(...findScoringRange(walks, [walk])));
}
