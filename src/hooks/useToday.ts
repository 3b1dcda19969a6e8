import { useRuntime } from '../context/RuntimeContext';
import { formatLocalDate } from '../utils/format';
import { usePolledValue } from './usePolledValue';

export const CALENDAR_POLL_INTERVAL_MS = 10_000;

/** Returns the phone's date as `yyyy-MM-dd`, and renders again after midnight. */
export function useToday(): string {
  const { clock } = useRuntime().services;
  return usePolledValue(
    () => formatLocalDate(clock.getTimeMs()),
    CALENDAR_POLL_INTERVAL_MS,
  );
}
