import { useRuntime } from '../context/RuntimeContext';
import type { RecorderState } from './types';
import { useStoreSelector } from '../hooks/useStore';

export function useRecorderStatus(): RecorderState['status'] {
  return useStoreSelector(useRuntime().recorder, state => state.status);
}
