import { useEffect, useState } from 'react';

/** Returns true once `isSet` has been true for `delayMs`. */
export function useDelayedFlag(isSet: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (isSet) {
      const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
      return () => {
        clearTimeout(timer);
        setHasDelayElapsed(false);
      };
    }
  }, [isSet, delayMs]);

  return isSet && hasDelayElapsed;
}
