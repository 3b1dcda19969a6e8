import { millisecondsInDay } from 'date-fns/constants';
import type { SavedWalk } from '../types/walk';

/** Covers the walks that share a date across time zones, and those that overlap them. */
const SCORING_MARGIN_MS = 3 * millisecondsInDay;

export function compareNewestFirst(
  first: SavedWalk,
  second: SavedWalk,
): number {
  return (
    second.startedAtMs - first.startedAtMs ||
    (first.localId < second.localId ? 1 : -1)
  );
}

function countWalksAfter(walks: readonly SavedWalk[], timeMs: number): number {
  const index = walks.findIndex(walk => walk.startedAtMs <= timeMs);
  return index === -1 ? walks.length : index;
}

/** Returns the slice of `walks`, which are newest first, whose scores can depend on `changedWalks`. */
export function findScoringRange(
  walks: readonly SavedWalk[],
  changedWalks: readonly { startedAtMs: number }[],
): [startIndex: number, endIndex: number] {
  const timesMs = changedWalks.map(walk => walk.startedAtMs);
  const latestMs = timesMs.reduce((first, second) => Math.max(first, second));
  const earliestMs = timesMs.reduce((first, second) => Math.min(first, second));
  return [
    countWalksAfter(walks, latestMs + SCORING_MARGIN_MS),
    countWalksAfter(walks, earliestMs - SCORING_MARGIN_MS),
  ];
}
