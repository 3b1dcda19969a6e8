import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import type { ReadableStore } from '../utils/store';

/** As `useStore`, but a change made in the background renders on foregrounding. */
export function useForegroundStore<State>(store: ReadableStore<State>): State {
  const { isForeground } = useRuntime().services;

  const subscribe = useCallback(
    (listener: () => void) => {
      function notifyInForeground(): void {
        if (isForeground.getState()) {
          listener();
        }
      }
      const subscriptions = [
        store.subscribe(notifyInForeground),
        isForeground.subscribe(notifyInForeground),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [store, isForeground],
  );

  return useSyncExternalStore(subscribe, store.getState);
}
