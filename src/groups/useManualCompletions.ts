import { useSyncExternalStore } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from '../hooks/useStore';
import type { CompletionChange } from './manualCompletions';

interface ManualCompletions {
  queuedChanges: CompletionChange[];
  queueChange(change: Omit<CompletionChange, 'id' | 'groupId'>): Promise<void>;
}

export function useManualCompletions(groupId: string): ManualCompletions {
  const { activeOwner, manualCompletions, syncQueue } = useRuntime();
  const collection = manualCompletions.getCollection(useStore(activeOwner));
  const changes = useSyncExternalStore(
    collection.subscribe,
    collection.getChanges,
  );

  return {
    queuedChanges: changes.filter(change => change.groupId === groupId),
    async queueChange(change) {
      await collection.queueChange({ ...change, groupId });
      void syncQueue.flushSyncQueue();
    },
  };
}
