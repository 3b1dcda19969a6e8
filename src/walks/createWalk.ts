import { v4 as createUuid } from 'uuid';
import type { FinishedWalk } from '../types/walk';
import { formatLocalDate, formatLocalTime } from '../utils/format';

type DerivedField =
  'localId' | 'localDate' | 'localTime' | 'startedAtMs' | 'endedAtMs';

/** Completes a walk that was not recorded here. `timeZone` must be the phone's, and `track` not empty. */
export function createWalk(
  fields: Omit<FinishedWalk, DerivedField>,
): FinishedWalk {
  const { track } = fields;
  const { startedAtMs } = track[0];
  return {
    ...fields,
    localId: createUuid(),
    localDate: formatLocalDate(startedAtMs),
    localTime: formatLocalTime(startedAtMs),
    startedAtMs,
    endedAtMs: track[track.length - 1].endedAtMs,
  };
}
