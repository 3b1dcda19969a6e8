import { useRuntime } from '../context/RuntimeContext';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { useStoreSelector } from '../hooks/useStore';
import type { Audience } from '../offline/collection';

/** A withdrawal that is confirmed within this time causes no warning. */
const WARNING_DELAY_MS = 1500;

/** Returns the widest audience that can still see what the user withdrew. */
export function useDelayedWithdrawal(): Audience | null {
  const audience = useStoreSelector(useRuntime().unsentChanges, state => {
    if (state.publicWithdrawalCount > 0) {
      return 'community';
    }
    return state.groupWithdrawalCount > 0 ? 'groups' : null;
  });
  return useDelayedFlag(audience !== null, WARNING_DELAY_MS) ? audience : null;
}
