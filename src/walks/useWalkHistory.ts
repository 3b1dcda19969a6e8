import { useRuntime } from '../context/RuntimeContext';
import type { WalkHistoryState } from './types';
import { useStore } from '../hooks/useStore';

export function useWalkHistory(): WalkHistoryState {
  return useStore(useRuntime().walkHistory);
}
