export type Unsubscribe = () => void;

/** State that lives outside React. Components read it with `useStore`. */
export interface ReadableStore<State> {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Store<State> extends ReadableStore<State> {
  /** Notifies listeners unless `nextState` is identical to the current state. */
  setState(nextState: State): void;
}

export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();

  return {
    getState: () => state,
    setState(nextState) {
      if (nextState !== state) {
        state = nextState;
        listeners.forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
