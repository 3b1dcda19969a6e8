import type { Adjustment } from '../types/walk';

/** Keeps the adjusted start, unless it is at or after `endedAtMs`. */
export function replaceAdjustedEnd(
  adjustment: Adjustment | null,
  endedAtMs: number | null,
): Adjustment | null {
  const startedAtMs = adjustment?.startedAtMs ?? Infinity;
  if (startedAtMs < (endedAtMs ?? Infinity)) {
    return { startedAtMs, endedAtMs };
  }
  return endedAtMs === null ? null : { startedAtMs: null, endedAtMs };
}
