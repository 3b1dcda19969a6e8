import { format } from 'date-fns/format';
import { v4 as createUuid } from 'uuid';
import type { FinishedWalk } from '../types/walk';
import { formatLocalDate } from '../utils/format';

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
    localTime: format(startedAtMs, 'HH:mm'),
    startedAtMs,
    endedAtMs: track[track.length - 1].endedAtMs,
  };
}
