import { scoreWalks } from '../domain/scoring';
import type { SavedWalk, SyncState, WalkScore } from '../types/walk';
import type { WalkRecord } from './walkRecord';

/** An unchanged walk keeps its identity, so that its list row does not render again. */
const savedWalkCache = new WeakMap<WalkRecord, SavedWalk>();

function getSyncState({ pendingUpload }: WalkRecord): SyncState {
  if (!pendingUpload) {
    return 'synced';
  }
  return pendingUpload.errorCode === null ? 'queued' : 'failed';
}

function isSameScore(first: WalkScore, second: WalkScore): boolean {
  return (
    first.points === second.points &&
    first.hasDailyBonus === second.hasDailyBonus
  );
}

/** Walks that the server has not scored get a provisional score. */
export function createSavedWalks(
  records: readonly WalkRecord[],
  { isGuest }: { isGuest: boolean },
): SavedWalk[] {
  const provisionalScores = scoreWalks(records.map(({ walk }) => walk));

  return records.map(record => {
    const score =
      record.serverScore ?? provisionalScores.get(record.walk.localId)!;
    const cachedWalk = savedWalkCache.get(record);
    if (cachedWalk && isSameScore(cachedWalk, score)) {
      return cachedWalk;
    }
    const savedWalk: SavedWalk = {
      ...record.walk,
      ...score,
      syncState: isGuest ? 'local' : getSyncState(record),
      syncErrorCode: record.pendingUpload?.errorCode ?? null,
    };
    savedWalkCache.set(record, savedWalk);
    return savedWalk;
  });
}
