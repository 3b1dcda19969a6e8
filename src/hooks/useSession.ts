import type { SessionState } from '../account/types';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from './useStore';

export function useSession(): SessionState {
  return useStore(useRuntime().session);
}
