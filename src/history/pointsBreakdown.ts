import {
  calculateDistancePoints,
  DAILY_BONUS_POINTS,
  getDisqualificationReasons,
  MAX_WALK_POINTS,
  POINTS_PER_KM,
} from '../domain/scoring';
import type { WalkTotals } from '../domain/track';
import { i18n } from '../locales/i18n';
import type { WalkScore, WalkSource } from '../types/walk';

export type ScoredWalk = WalkTotals & { source?: WalkSource };

export interface BreakdownRow {
  label: string;
  /** Null for a reason why the walk earned nothing. Negative for the cap. */
  points: number | null;
}

/** Returns the rows that explain `score`. Their points sum to `score.points`. */
export function listBreakdownRows(
  walk: ScoredWalk,
  score: WalkScore,
): BreakdownRow[] {
  if (walk.source === 'imported' || walk.source === 'manual') {
    return [{ label: i18n.t(`history.noPoints.${walk.source}`), points: null }];
  }
  if (!score.isQualifying) {
    return getDisqualificationReasons(walk).map(reason => ({
      label: i18n.t(`walk.points.reasons.${reason}`),
      points: null,
    }));
  }
  if (score.points === 0) {
    return [{ label: i18n.t('walk.points.reasons.overlap'), points: null }];
  }

  const distancePoints = calculateDistancePoints(walk.distanceM);
  const bonusPoints = score.hasDailyBonus ? DAILY_BONUS_POINTS : 0;
  return [
    {
      label: i18n.t('walk.points.distance', {
        count: distancePoints / POINTS_PER_KM,
      }),
      points: distancePoints,
    },
    { label: i18n.t('walk.points.dailyBonus'), points: bonusPoints },
    {
      label: i18n.t('walk.points.cap', { maxPoints: MAX_WALK_POINTS }),
      points: score.points - distancePoints - bonusPoints,
    },
  ].filter(row => row.points !== 0);
}
