import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from './useStore';

/**
 * Calls `readValue` on each render, and every `intervalMs` in the foreground.
 * Renders only when the result changes.
 */
export function usePolledValue<Value extends string | number>(
  readValue: () => Value,
  intervalMs: number,
): Value {
  const isForeground = useStore(useRuntime().services.isForeground);

  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = isForeground
        ? setInterval(listener, intervalMs)
        : undefined;
      return () => clearInterval(timer);
    },
    [isForeground, intervalMs],
  );

  return useSyncExternalStore(subscribe, readValue);
}
