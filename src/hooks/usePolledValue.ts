import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from './useStore';

/** Calls `readValue` every `intervalMs` in the foreground, and renders when its result changes. */
export function usePolledValue<Value extends string | number>(
  readValue: () => Value,
  intervalMs: number,
): Value {
  const isForeground = useStore(useRuntime().services.isForeground);

  const subscribe = useCallback(
    (listener: () => void) => {
      if (!isForeground) {
        return () => {};
      }
      const timer = setInterval(listener, intervalMs);
      return () => clearInterval(timer);
    },
    [isForeground, intervalMs],
  );

  return useSyncExternalStore(subscribe, readValue);
}
