import type { LocationError } from '../services/location';
import type { MapLine } from '../services/map';
import type { Coordinate } from '../types/geo';
import type {
  Adjustment,
  FinishedWalk,
  PrayerMarker,
  SaveOptions,
  TrackSegment,
} from '../types/walk';
import type { ReadableStore } from '../utils/store';

interface IdleState {
  status: 'idle';
}

interface UnsavedWalkState {
  /** True from a sign-in during a guest's walk until the walker adds it to the account. */
  belongsToGuest: boolean;
}

export interface RecordingState extends UnsavedWalkState {
  status: 'active' | 'paused';
  startedAtMs: number;
  /** The phone's time at the pause. Null while active. */
  pausedAtMs: number | null;
  focus: string | null;
  distanceM: number;
  /** Walked during the current pause, and not recorded. */
  pausedDistanceM: number;
  /** The latest usable position, for display. */
  position: Coordinate | null;
  /** The track for display, in short lines. Only the last line changes. */
  trackLines: readonly MapLine[];
  markers: PrayerMarker[];
  /** False after a restore, until the app is visible and location is permitted. */
  isWatchingLocation: boolean;
  locationError: LocationError | null;
  /** True while the walk is paused because the process was killed. */
  wasRestored: boolean;
  /** True while the latest storage write has failed. Recording continues in memory. */
  hasStorageError: boolean;
}

/** `interrupted`: the process was killed and the 12-hour limit passed before the next launch. */
export type FinishReason = 'user' | 'timeLimit' | 'interrupted';

export interface FinishedState extends UnsavedWalkState {
  status: 'finished';
  walk: FinishedWalk;
  finishReason: FinishReason;
  /** False at the time limit or the segment limit, and once Save was tried. */
  canContinue: boolean;
  /** True when fixes stopped for minutes without an error, which suggests a battery restriction. */
  hadLocationGap: boolean;
  /** True when fixes stopped for minutes because location or its permission was off. */
  wasLocationOff: boolean;
  /** True when a ride or a jump was left out of the track. */
  hasOmittedDistance: boolean;
  /** Null until the walker sets the share switch. */
  shareChoice: boolean | null;
  /** Null until the walker sets "Count for my groups". A guest's walk starts with false. */
  groupChoice: boolean | null;
}

export type RecorderState = IdleState | RecordingState | FinishedState;

export type GpsStatus = 'searching' | 'good' | 'weak';

export type MarkerChanges = Partial<
  Pick<PrayerMarker, 'text' | 'isAnswered' | 'answer'>
>;

/** A command that does not apply to the current status does nothing. */
export interface Recorder extends ReadableStore<RecorderState> {
  /** Loads the walk that was unsaved when the process ended. */
  restoreWalk(): Promise<void>;
  /** Rejects unless precise location access is granted. */
  startWalk(focus?: string | null): Promise<void>;
  pauseWalk(): Promise<void>;
  resumeWalk(): Promise<void>;
  finishWalk(): Promise<void>;
  /** Resumes the finished walk, unless it has reached a limit meanwhile. */
  continueWalk(): Promise<void>;
  /** On failure it rejects and keeps the walk. */
  discardWalk(): Promise<void>;
  /** Stores the finished walk's note, so that a process kill does not lose it. */
  setNote(note: string | null): Promise<void>;
  setShareChoice(isShared: boolean): Promise<void>;
  setGroupChoice(isCounted: boolean): Promise<void>;
  /** Selects part of the finished walk. Null undoes it. */
  setAdjustment(adjustment: Adjustment | null): Promise<void>;
  /** As `setAdjustment`, for the end alone. */
  setAdjustedEnd(endedAtMs: number | null): Promise<void>;
  setBelongsToGuest(belongsToGuest: boolean): Promise<void>;
  /** Moves the finished walk to the history. On failure it rejects and keeps the walk. */
  saveWalk(options: SaveOptions): Promise<void>;
  /** Returns null without a current position, or at `MAX_MARKER_COUNT`. */
  addMarker(): Promise<PrayerMarker | null>;
  updateMarker(markerId: string, changes: MarkerChanges): Promise<void>;
  removeMarker(markerId: string): Promise<void>;
  getMovingSeconds(): number;
  getGpsStatus(): GpsStatus;
  /** Encodes the whole recording, so its cost grows with the walk. */
  getTrack(): TrackSegment[];
}

export function isRecordingState(
  state: RecorderState,
): state is RecordingState {
  return state.status === 'active' || state.status === 'paused';
}
