import type { SessionState } from './types';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from '../hooks/useStore';

export function useSession(): SessionState {
  return useStore(useRuntime().session);
}
