import { useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from './useStore';

/**
 * In the foreground, calls `readValue` after each render and then every
 * `intervalMs`. Renders only when the result changes.
 */
export function usePolledValue<Value extends string | number>(
  readValue: () => Value,
  intervalMs: number,
): Value {
  const isForeground = useStore(useRuntime().services.isForeground);
  const [value, setValue] = useState(readValue);

  useEffect(() => {
    function updateValue(): void {
      setValue(readValue());
    }
    if (isForeground) {
      updateValue();
      const timer = setInterval(updateValue, intervalMs);
      return () => clearInterval(timer);
    }
  });

  return value;
}
