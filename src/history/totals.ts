import type { SavedWalk } from '../types/walk';

export interface HistoryTotals {
  distanceM: number;
  movingSeconds: number;
  points: number;
}

export function calculateTotals(walks: readonly SavedWalk[]): HistoryTotals {
  const totals = { distanceM: 0, movingSeconds: 0, points: 0 };
  for (const walk of walks) {
    totals.distanceM += walk.distanceM;
    totals.movingSeconds += walk.movingSeconds;
    totals.points += walk.points;
  }
  return totals;
}
