import type {
  Adjustment,
  FinishedWalk,
  SavedWalk,
  SaveOptions,
  TrackSegment,
} from '../types/walk';
import type { ReadableStore } from '../utils/store';
import type { WalkRepositoryState } from './WalkRepository';

/** The walks of the current account, or else of the guest. */
export interface WalkHistoryState extends WalkRepositoryState {
  /** True until the account's whole history has been downloaded once. */
  isDownloadPending: boolean;
  /** How many changes that download has left. It is 0 before its first page. */
  remainingDownloadCount: number;
}

export type WalkEdit = Partial<
  Pick<SavedWalk, 'focus' | 'note' | 'isShared' | 'groupIds' | 'markers'>
>;

/** A write rejects, and changes nothing, when storage fails. */
export interface WalkHistory extends ReadableStore<WalkHistoryState> {
  /** Idempotent by `walk.localId`. With `belongsToGuest`, the current account does not get the walk. */
  addWalk(
    walk: FinishedWalk,
    options: SaveOptions & { belongsToGuest?: boolean },
  ): Promise<void>;
  editWalk(localId: string, edit: WalkEdit): Promise<void>;
  /** Null undoes the adjustment. */
  adjustWalk(localId: string, adjustment: Adjustment | null): Promise<void>;
  deleteWalk(localId: string): Promise<void>;
  /** Queues a `failed` walk again, and resolves after the attempt. */
  retryWalk(localId: string): Promise<void>;
  /** Returns the whole recording. */
  readTrack(localId: string): Promise<TrackSegment[]>;
  /** Returns the part of the recording between the walk's adjusted start and end. */
  readAdjustedTrack(localId: string): Promise<readonly TrackSegment[]>;
  readGuestWalks(): Promise<readonly SavedWalk[]>;
}
