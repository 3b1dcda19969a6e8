import type { ReadableStore, Unsubscribe } from './store';

/** Calls `listener` each time the app returns to the foreground. */
export function subscribeToForegrounding(
  isForeground: ReadableStore<boolean>,
  listener: () => void,
): Unsubscribe {
  return isForeground.subscribe(() => {
    if (isForeground.getState()) {
      listener();
    }
  });
}
