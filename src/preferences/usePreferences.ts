import { useRuntime } from '../context/RuntimeContext';
import type { Preferences } from './preferences';
import { useStore } from '../hooks/useStore';

export function usePreferences(): Preferences {
  return useStore(useRuntime().preferences);
}
