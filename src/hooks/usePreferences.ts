import { useRuntime } from '../context/RuntimeContext';
import type { Preferences } from '../preferences/preferences';
import { useStore } from './useStore';

export function usePreferences(): Preferences {
  return useStore(useRuntime().preferences);
}
