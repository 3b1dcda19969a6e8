import { useRuntime } from '../context/RuntimeContext';
import { usePolledValue } from '../hooks/usePolledValue';

/** Shorter than a second, so that timer drift never skips a displayed second. */
const TICK_INTERVAL_MS = 250;

export function useMovingSeconds(): number {
  return usePolledValue(
    useRuntime().recorder.getMovingSeconds,
    TICK_INTERVAL_MS,
  );
}
