/** The server refuses a walk beyond these limits. All are inclusive. */
export const MAX_WALK_DURATION_MS = 12 * 60 * 60 * 1000;
export const MAX_WALK_SPEED_MPS = 4.5;
export const MAX_SEGMENT_COUNT = 500;
export const MAX_POLYLINE_COUNT = 2000;
export const MAX_TRACK_POINT_COUNT = 50_000;
