import { createStore, type ReadableStore } from '../../src/utils/store';

export interface ObjectStore<State> extends ReadableStore<State> {
  /** Merges `changes` into the state. */
  updateState(changes: Partial<State>): void;
}

export function createObjectStore<State extends object>(
  initialState: State,
): ObjectStore<State> {
  const { getState, setState, subscribe } = createStore(initialState);
  return {
    getState,
    subscribe,
    updateState: changes => setState({ ...getState(), ...changes }),
  };
}
