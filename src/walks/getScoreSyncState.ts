import type { SavedWalk, SyncState } from '../types/walk';

/** A queued note leaves a score confirmed, and another walk's queued deletion can leave it provisional. */
export function getScoreSyncState({
  isScoreConfirmed,
  syncState,
}: SavedWalk): SyncState {
  if (isScoreConfirmed) {
    return 'synced';
  }
  return syncState === 'synced' ? 'queued' : syncState;
}
