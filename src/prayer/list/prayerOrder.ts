import { millisecondsInSecond } from 'date-fns/constants';
import type { Prayer } from '../../types/prayer';

/** Far above a key's rounding error, so that the order survives any JSON parser. */
const MIN_KEY_GAP = 2 ** -14;
const RESPACED_KEY_GAP = 2 ** -6;

type SortPosition = Pick<Prayer, 'id' | 'sortKey'>;

/** The id decides between equal keys, so that every phone shows the same order. */
export function comparePrayers(
  first: SortPosition,
  second: SortPosition,
): number {
  return (
    first.sortKey - second.sortKey ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

/** Follows the clock, so that prayers added on two phones, or as a guest, do not interleave. */
export function calculateNextSortKey(
  prayers: readonly SortPosition[],
  nowMs: number,
): number {
  return Math.max(
    Math.floor(nowMs / millisecondsInSecond),
    (prayers.at(-1)?.sortKey ?? 0) + 1,
  );
}

/**
 * Returns the keys that put the prayer `id` at `toIndex`. Other prayers get a new key
 * only when there is no room between its neighbours.
 */
export function calculateMoveKeys(
  prayers: readonly SortPosition[],
  id: string,
  toIndex: number,
): SortPosition[] {
  const others = prayers.filter(prayer => prayer.id !== id);
  const index = Math.max(0, Math.min(toIndex, others.length));
  if (others.length === prayers.length || prayers[index].id === id) {
    return [];
  }
  const previousKey = others[index - 1]?.sortKey ?? others[index].sortKey - 2;
  const nextKey = others[index]?.sortKey ?? previousKey + 2;
  if (nextKey - previousKey > MIN_KEY_GAP) {
    return [{ id, sortKey: (previousKey + nextKey) / 2 }];
  }

  let sortKey = previousKey + RESPACED_KEY_GAP;
  const positions = [{ id, sortKey }];
  for (const prayer of others.slice(index)) {
    sortKey += RESPACED_KEY_GAP;
    if (prayer.sortKey >= sortKey) {
      break;
    }
    positions.push({ id: prayer.id, sortKey });
  }
  return positions;
}
