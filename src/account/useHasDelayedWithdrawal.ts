import { useRuntime } from '../context/RuntimeContext';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { useStoreSelector } from '../hooks/useStore';

/** A withdrawal that is confirmed within this time causes no warning. */
const WARNING_DELAY_MS = 1500;

/** Returns whether routes that the user withdrew are still public. */
export function useHasDelayedWithdrawal(): boolean {
  const hasPublicRoutes = useStoreSelector(
    useRuntime().unsentChanges,
    state => state.publicWithdrawalCount > 0,
  );
  return useDelayedFlag(hasPublicRoutes, WARNING_DELAY_MS);
}
