import { useRuntime } from '../context/RuntimeContext';
import { usePolledValue } from '../hooks/usePolledValue';
import type { RecordingState } from './types';
import { isWalkingWhilePaused } from './walkAlerts';

const GPS_POLL_INTERVAL_MS = 1000;

export type WalkNotice =
  | 'permissionDenied'
  | 'unavailable'
  | 'storageFull'
  | 'restored'
  | 'paused'
  | 'pausedWalking'
  | 'searching'
  | 'weak';

/** Returns the most urgent notice that applies to the walk in progress. */
export function useWalkNotice(state: RecordingState): WalkNotice | null {
  const { recorder } = useRuntime();
  const gpsStatus = usePolledValue(recorder.getGpsStatus, GPS_POLL_INTERVAL_MS);

  if (state.hasStorageError) {
    return 'storageFull';
  }
  if (state.locationError) {
    return state.locationError;
  }
  if (isWalkingWhilePaused(state)) {
    return 'pausedWalking';
  }
  if (state.status === 'paused') {
    return state.wasRestored ? 'restored' : 'paused';
  }
  return gpsStatus === 'good' ? null : gpsStatus;
}
