import { useRuntime } from '../context/RuntimeContext';
import { useCloseWhenMissing } from '../hooks/useCloseWhenMissing';
import { useStoreSelector } from '../hooks/useStore';
import type { SavedWalk } from '../types/walk';

/** Returns the walk that a screen shows. The screen closes when the walk is deleted or its owner changes. */
export function useSavedWalk(localId: string): SavedWalk | undefined {
  const walk = useStoreSelector(useRuntime().walkHistory, ({ walks }) =>
    walks.find(candidate => candidate.localId === localId),
  );
  useCloseWhenMissing(walk === undefined);
  return walk;
}
