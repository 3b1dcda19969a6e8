import { createStore, type ReadableStore } from '../utils/store';
import type { Owner } from './collection';

type Source = Pick<ReadableStore<unknown>, 'subscribe'>;

/** Returns a store that is computed again when the active owner, or one of an owner's sources, changes. */
export function createOwnerStore<State>(
  activeOwner: ReadableStore<Owner>,
  listSources: (owner: Owner) => Source[],
  computeState: (owner: Owner) => State,
): ReadableStore<State> {
  const store = createStore(computeState(activeOwner.getState()));

  function publishState(): void {
    store.setState(computeState(activeOwner.getState()));
  }

  // A store holds `publishState` once, however often its owner returns.
  function subscribeToSources(): void {
    listSources(activeOwner.getState()).forEach(source =>
      source.subscribe(publishState),
    );
  }

  activeOwner.subscribe(subscribeToSources);
  activeOwner.subscribe(publishState);
  subscribeToSources();
  return { getState: store.getState, subscribe: store.subscribe };
}
