import { scoreWalks } from '../domain/scoring';
import type { RecordChange } from '../offline/RecordStore';
import type { SavedWalk, SyncState, WalkScore } from '../types/walk';
import { isJsonEqual } from '../utils/isJsonEqual';
import { compareNewestFirst, findScoringRange } from './walkOrder';
import { hasPendingAdjustment } from './walkRecord';
import type { StoredWalk, WalkRecord } from './storedWalk';

type WalkStart = Pick<SavedWalk, 'localDate' | 'startedAtMs'>;

function getSyncState({ pendingUpload }: WalkRecord): SyncState {
  if (!pendingUpload) {
    return 'synced';
  }
  return pendingUpload.errorCode === null ? 'queued' : 'failed';
}

function listStarts(stored: StoredWalk | undefined): WalkStart[] {
  if (stored?.kind === 'walk') {
    return [stored.walk];
  }
  return stored?.kind === 'tombstone' && stored.rescoredStart
    ? [stored.rescoredStart]
    : [];
}

/** The views of one owner's records. A change updates only the dates that it touches. */
export class WalkIndex {
  /** Newest first. An unchanged walk keeps its identity, so its row does not render again. */
  walks: readonly SavedWalk[] = [];
  readonly pendingIds = new Set<string>();
  readonly unreadableIds = new Set<string>();
  private readonly records = new Map<string, WalkRecord>();
  /** The date of each deleted walk whose effect on the scores is unconfirmed. */
  private readonly deletionDatesById = new Map<string, string>();
  private readonly isGuest: boolean;

  constructor({ isGuest }: { isGuest: boolean }) {
    this.isGuest = isGuest;
  }

  applyChanges(changes: RecordChange<StoredWalk>[]): void {
    changes.forEach(({ id, next }) => this.indexRecord(id, next));
    const starts = changes.flatMap(({ previous, next }) => [
      ...listStarts(previous),
      ...listStarts(next),
    ]);
    if (starts.length > 0) {
      this.updateWalks(
        changes.map(({ id }) => id),
        starts,
      );
    }
  }

  private indexRecord(id: string, stored: StoredWalk | undefined): void {
    for (const index of [
      this.records,
      this.pendingIds,
      this.unreadableIds,
      this.deletionDatesById,
    ]) {
      index.delete(id);
    }
    if (stored?.kind === 'walk') {
      this.records.set(id, stored);
      if (stored.pendingUpload) {
        this.pendingIds.add(id);
      }
    } else if (stored?.kind === 'tombstone') {
      if (stored.pendingDeletion) {
        this.pendingIds.add(id);
      }
      if (stored.rescoredStart) {
        this.deletionDatesById.set(id, stored.rescoredStart.localDate);
      }
    } else if (stored) {
      this.unreadableIds.add(id);
    }
  }

  private updateWalks(changedIds: string[], starts: WalkStart[]): void {
    const [startIndex, endIndex] = findScoringRange(this.walks, starts);
    const previousWalks = new Map(
      this.walks.slice(startIndex, endIndex).map(walk => [walk.localId, walk]),
    );
    const ids = new Set([...previousWalks.keys(), ...changedIds]);
    const records = [...ids].flatMap(id => this.records.get(id) ?? []);
    const scores = scoreWalks(records.map(({ walk }) => walk));
    const changedDates = new Set(starts.map(start => start.localDate));
    const unconfirmedDates = new Set([
      ...this.deletionDatesById.values(),
      ...records
        .filter(record => !record.serverScore || hasPendingAdjustment(record))
        .map(({ walk }) => walk.localDate),
    ]);

    const walks = records.map(record => {
      const { localId, localDate } = record.walk;
      const confirmedScore = unconfirmedDates.has(localDate)
        ? null
        : record.serverScore;
      const walk = this.createSavedWalk(
        record,
        confirmedScore ?? scores.get(localId)!,
      );
      const previousWalk = previousWalks.get(localId);
      // A walk of another date is in the range only as context for the scores.
      return previousWalk &&
        (!changedDates.has(localDate) || isJsonEqual(walk, previousWalk))
        ? previousWalk
        : walk;
    });
    this.walks = this.walks
      .slice(0, startIndex)
      .concat(walks.sort(compareNewestFirst), this.walks.slice(endIndex));
  }

  private createSavedWalk(record: WalkRecord, score: WalkScore): SavedWalk {
    const { walk, serverScore, pendingUpload } = record;
    return {
      ...walk,
      ...score,
      isScoreConfirmed: score.points === serverScore?.points,
      newlyCoveredTowns: walk.isShared ? walk.newlyCoveredTowns : [],
      syncState: this.isGuest ? 'local' : getSyncState(record),
      syncErrorCode: pendingUpload?.errorCode ?? null,
    };
  }
}
