import { useRuntime } from '../context/RuntimeContext';
import type { RecorderState } from '../recording/types';
import { useStoreSelector } from './useStore';

export function useRecorderStatus(): RecorderState['status'] {
  return useStoreSelector(useRuntime().recorder, state => state.status);
}
