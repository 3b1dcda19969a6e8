import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { SampleWalkOptions } from '../../dev/seed/sampleWalk';
import { getTestEnvironment } from './testEnvironment';

export interface TestWalkOptions extends Partial<SampleWalkOptions> {
  /** Starts the walk at 07:00 UTC, this many days before the phone's date. Defaults to 0. */
  daysAgo?: number;
  /** Defaults to false. */
  isShared?: boolean;
  groupIds?: string[];
}

export function resolveWalkOptions({
  daysAgo = 0,
  ...options
}: TestWalkOptions): SampleWalkOptions & { isShared: boolean } {
  const startedAtMs =
    getTestEnvironment().clockStartMs -
    2 * millisecondsInHour -
    daysAgo * millisecondsInDay;
  return { startedAtMs, isShared: false, ...options };
}
