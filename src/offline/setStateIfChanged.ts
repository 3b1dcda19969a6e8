import type { Store } from '../utils/store';

/** Compares small states by value, so that a sync without changes renders nothing. */
export function setStateIfChanged<State>(
  store: Store<State>,
  nextState: State,
): void {
  if (JSON.stringify(nextState) !== JSON.stringify(store.getState())) {
    store.setState(nextState);
  }
}
