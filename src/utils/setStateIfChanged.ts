import { isJsonEqual } from './isJsonEqual';
import type { Store } from './store';

/** Compares small states by value, so that a sync without changes renders nothing. */
export function setStateIfChanged<State>(
  store: Store<State>,
  nextState: State,
): void {
  if (!isJsonEqual(nextState, store.getState())) {
    store.setState(nextState);
  }
}
