import type { FinishedWalk, SavedWalk, TrackSegment } from '../types/walk';
import type { ReadableStore } from '../utils/store';

export interface WalkHistoryState {
  /** The walks of the current account or of the guest, newest first. */
  walks: readonly SavedWalk[];
  /** True until all records are read. The newest walks arrive first. */
  isLoading: boolean;
  /** True until the first page of the account's walks has been downloaded. */
  isDownloadPending: boolean;
  unreadableCount: number;
}

export type WalkEdit = Partial<
  Pick<SavedWalk, 'focus' | 'note' | 'isShared' | 'markers'>
>;

/** A write rejects, and changes nothing, when storage fails. */
export interface WalkHistory extends ReadableStore<WalkHistoryState> {
  /** Idempotent by `walk.localId`. */
  addWalk(walk: FinishedWalk, options: { isShared: boolean }): Promise<void>;
  editWalk(localId: string, edit: WalkEdit): Promise<void>;
  deleteWalk(localId: string): Promise<void>;
  readTrack(localId: string): Promise<TrackSegment[]>;
  countGuestWalks(): Promise<number>;
  /** Moves the guest's walks to the current account, unshared. */
  importGuestWalks(): Promise<void>;
}

export interface SyncQueueState {
  isSyncing: boolean;
  /** Uploads, edits, deletions and profile changes that the server has not confirmed. */
  pendingCount: number;
  /** Non-null while a download of several pages is incomplete. */
  downloadProgress: { downloadedCount: number; totalCount: number } | null;
}

export interface SyncQueue extends ReadableStore<SyncQueueState> {
  /** Sends pending changes, then downloads the server's. Failures schedule a retry. */
  flushSyncQueue(): Promise<void>;
  /** Queues a `failed` walk again. */
  retryWalk(localId: string): Promise<void>;
}
