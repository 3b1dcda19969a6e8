import type { WalkDetails, WalkScore } from '../types/walk';
import type { WalkTotals } from './track';

const MIN_QUALIFYING_DISTANCE_M = 1000;
const MIN_QUALIFYING_SECONDS = 15 * 60;
export const POINTS_PER_KM = 10;
export const DAILY_BONUS_POINTS = 5;
export const MAX_WALK_POINTS = 200;

export type DisqualificationReason = 'distance' | 'duration';

export type ScorableWalk = WalkTotals &
  Pick<
    WalkDetails,
    'localId' | 'source' | 'localDate' | 'startedAtMs' | 'endedAtMs'
  >;

export function getDisqualificationReasons({
  distanceM,
  movingSeconds,
}: WalkTotals): DisqualificationReason[] {
  const reasons: DisqualificationReason[] = [];
  if (distanceM < MIN_QUALIFYING_DISTANCE_M) {
    reasons.push('distance');
  }
  if (movingSeconds < MIN_QUALIFYING_SECONDS) {
    reasons.push('duration');
  }
  return reasons;
}

/** Returns the points for full kilometres, before the bonus and the cap. */
export function calculateDistancePoints(distanceM: number): number {
  return POINTS_PER_KM * Math.floor(distanceM / 1000);
}

function calculatePoints(distanceM: number, hasDailyBonus: boolean): number {
  const bonusPoints = hasDailyBonus ? DAILY_BONUS_POINTS : 0;
  return Math.min(
    MAX_WALK_POINTS,
    calculateDistancePoints(distanceM) + bonusPoints,
  );
}

/** Breaks ties by `localId`, as the server does. */
function compareByStart(first: ScorableWalk, second: ScorableWalk): number {
  return (
    first.startedAtMs - second.startedAtMs ||
    (first.localId < second.localId ? -1 : 1)
  );
}

/**
 * Scores one user's walks, keyed by `localId`. A qualifying walk that starts
 * before an earlier qualifying walk has ended earns nothing. The earliest walk
 * of each local date that earns points holds the bonus.
 */
export function scoreWalks(
  walks: readonly ScorableWalk[],
): Map<string, WalkScore> {
  const scores = new Map<string, WalkScore>();
  const bonusDates = new Set<string>();
  let latestEndMs = -Infinity;

  for (const walk of [...walks].sort(compareByStart)) {
    const isQualifying =
      walk.source === 'recorded' &&
      getDisqualificationReasons(walk).length === 0;
    const earnsPoints = isQualifying && walk.startedAtMs >= latestEndMs;
    const hasDailyBonus = earnsPoints && !bonusDates.has(walk.localDate);
    if (isQualifying) {
      latestEndMs = Math.max(latestEndMs, walk.endedAtMs);
    }
    if (hasDailyBonus) {
      bonusDates.add(walk.localDate);
    }
    scores.set(walk.localId, {
      points: earnsPoints ? calculatePoints(walk.distanceM, hasDailyBonus) : 0,
      isQualifying,
      hasDailyBonus,
    });
  }
  return scores;
}

/** Scores `walk` among `otherWalks`, which may contain a copy of it. */
export function scoreWalk(
  walk: ScorableWalk,
  otherWalks: readonly ScorableWalk[],
): WalkScore {
  const distinctWalks = otherWalks.filter(
    ({ localId }) => localId !== walk.localId,
  );
  return scoreWalks([walk, ...distinctWalks]).get(walk.localId)!;
}
