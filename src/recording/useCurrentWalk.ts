import { useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useForegroundStore } from '../hooks/useForegroundStore';
import type { FinishedState, RecorderState } from './types';

/** After Save or Discard it keeps returning the finished walk, so that a closing screen is not blank. */
export function useCurrentWalk(): RecorderState {
  const state = useForegroundStore(useRuntime().recorder);
  const [finishedState, setFinishedState] = useState<FinishedState | null>(
    null,
  );
  if (state.status === 'finished' && state !== finishedState) {
    setFinishedState(state);
  }
  return state.status === 'idle' ? (finishedState ?? state) : state;
}
