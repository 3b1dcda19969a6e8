import type { Coordinate } from './geo';
import type { PrayerAnswer } from './prayer';

/**
 * A track is a walk's recorded points. A segment is the part of it between a
 * start or resume and the next pause or finish.
 */
export interface TrackSegment {
  startedAtMs: number;
  endedAtMs: number;
  /** Encoded at precision 6. No distance is counted between two polylines. */
  polylines: string[];
  /**
   * For each polyline, each point's whole seconds since `startedAtMs`. They never
   * decrease within the segment. Absent in a track that was stored without times.
   */
  timeOffsetsS?: number[][];
  /** Shaped like `timeOffsetsS`. Only the phone that recorded the track has these two. */
  accuraciesM?: number[][];
  speedsMps?: (number | null)[][];
}

export interface PrayerMarker extends Coordinate {
  id: string;
  createdAtMs: number;
  text: string | null;
  isAnswered: boolean;
  /** Absent unless `isAnswered`, and in a marker that release 1.0.0 or a GPX file marked as answered. */
  answer?: PrayerAnswer;
}

export const WALK_SOURCES = ['recorded', 'imported', 'manual'] as const;

export type WalkSource = (typeof WALK_SOURCES)[number];

/** Selects part of a recording. Null stands for the recording's own start or end. */
export interface Adjustment {
  startedAtMs: number | null;
  endedAtMs: number | null;
}

/** The fields that a walk has from the moment it is finished. */
export interface WalkDetails {
  localId: string;
  /** Only a recorded walk can earn points. */
  source: WalkSource;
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
  /** Absent or null when the whole recording counts. */
  adjustment?: Adjustment | null;
}

/** An adjustment, with the fields that follow from it. The date is not one of them. */
export type WalkRange = Required<
  Pick<
    WalkDetails,
    | 'adjustment'
    | 'localTime'
    | 'startedAtMs'
    | 'endedAtMs'
    | 'movingSeconds'
    | 'distanceM'
  >
>;

export interface FinishedWalk extends WalkDetails {
  /** The whole recording, whatever the adjustment. */
  track: TrackSegment[];
}

export interface WalkScore {
  points: number;
  isQualifying: boolean;
  hasDailyBonus: boolean;
}

export type SyncState = 'local' | 'queued' | 'synced' | 'failed';

/** A history entry. */
export interface SavedWalk extends WalkDetails, WalkScore {
  /** False while the score is the phone's own calculation. */
  isScoreConfirmed: boolean;
  isShared: boolean;
  /** The groups that it counts for, which can include those that the user has left. */
  groupIds: string[];
  /** Simplified polylines for lists. Empty when the route is unavailable. */
  outline: string[];
  syncState: SyncState;
  /** The API error code, when `syncState` is `failed`. */
  syncErrorCode: string | null;
  newlyCoveredTowns: string[];
  /** In the order walked. Empty until the server has matched the route. */
  streetNames: string[];
  adjustment: Adjustment | null;
}

/** The walker's choices at Save. */
export interface SaveOptions {
  isShared: boolean;
  /** Empty when "Count for my groups" is off, and absent when it was not offered. */
  groupIds?: string[];
}
