import type { Coordinate } from '../types/geo';

export interface GpxPoint extends Coordinate {
  timeMs: number;
  /** Counts the file's `trkseg` elements. */
  segmentIndex: number;
}

export interface GpxTrack {
  name: string | null;
  description: string | null;
  /** The points that have a valid position and time. Their times ascend strictly. */
  points: GpxPoint[];
  untimedPointCount: number;
  /** Those that repeat the time of the point before. */
  repeatedTimeCount: number;
  invalidPointCount: number;
}

export interface GpxWaypoint extends Coordinate {
  timeMs: number;
  name: string | null;
  description: string | null;
}

export interface GpxDocument {
  creator: string | null;
  tracks: GpxTrack[];
  /** Only those that have a time. */
  waypoints: GpxWaypoint[];
  hasRoute: boolean;
}

/** Why a whole file gives no walk. */
export type FileRefusal =
  | 'tooLarge'
  | 'empty'
  | 'unreadable'
  | 'archive'
  | 'fit'
  | 'tcx'
  | 'kml'
  | 'notGpx'
  | 'malformed'
  | 'plannedRoute'
  | 'noTrack'
  | 'tooManyWalks';

/** Why one track of a file gives no walk. */
export type TrackRefusal =
  'noTimes' | 'invalidPositions' | 'tooShort' | 'inFuture' | 'notWalked';
