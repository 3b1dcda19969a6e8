import { useRuntime } from '../context/RuntimeContext';
import { useErrorToast } from '../hooks/useErrorToast';
import type { Preferences } from './preferences';

/** Returns a function that applies changes, and shows a toast if they cannot be stored. */
export function useUpdatePreferences(): (
  changes: Partial<Preferences>,
) => void {
  const { preferences } = useRuntime();
  const showError = useErrorToast();
  return changes => {
    preferences.updatePreferences(changes).catch(showError);
  };
}
