import { useSyncExternalStore } from 'react';
import type { ReadableStore } from '../utils/store';

export function useStore<State>(store: ReadableStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** Renders only when the selected value changes. `selector` must not create objects. */
export function useStoreSelector<State, Value>(
  store: ReadableStore<State>,
  selector: (state: State) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () =>
    selector(store.getState()),
  );
}
