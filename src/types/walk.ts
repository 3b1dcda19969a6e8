import type { Coordinate } from './geo';

/** The recording between a start or resume and the next pause or finish. */
export interface WalkSegment {
  startedAtMs: number;
  endedAtMs: number;
  /** Encoded at precision 6. No distance is counted between two polylines. */
  polylines: string[];
}

export interface PrayerMarker extends Coordinate {
  id: string;
  createdAtMs: number;
  text: string | null;
  isAnswered: boolean;
}

/** The fields that a walk has from the moment it is finished. */
export interface WalkDetails {
  localId: string;
  /** IANA time zone at Start. */
  timeZone: string;
  /**
   * `yyyy-MM-dd` and `HH:mm` of the start in `timeZone`. They are stored
   * because Hermes cannot convert between time zones reliably.
   */
  localDate: string;
  localTime: string;
  startedAtMs: number;
  endedAtMs: number;
  movingSeconds: number;
  distanceM: number;
  focus: string | null;
  note: string | null;
  markers: PrayerMarker[];
}

export interface FinishedWalk extends WalkDetails {
  segments: WalkSegment[];
}

export interface WalkScore {
  points: number;
  isQualifying: boolean;
  hasDailyBonus: boolean;
}

export type SyncState = 'local' | 'queued' | 'synced' | 'failed';

/** A history entry. Its score is provisional until `syncState` is `synced`. */
export interface SavedWalk extends WalkDetails, WalkScore {
  isShared: boolean;
  /** Simplified polylines for lists. Empty when the route is unavailable. */
  outline: string[];
  syncState: SyncState;
  /** The API error code, when `syncState` is `failed`. */
  syncErrorCode: string | null;
  newlyCoveredTowns: string[];
}
