import type { WalkDetails } from '../types/walk';
import { normalizeForSearch } from '../utils/text';
import { getThemeName, PRAYER_THEMES } from './themes';

const RECENT_WALK_COUNT = 30;
const MAX_RECENT_FOCUS_COUNT = 3;

function removeDuplicates(focuses: string[]): string[] {
  const keys = focuses.map(normalizeForSearch);
  return focuses.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** Returns the latest distinct focuses of `walks` (newest first), then the themes. */
export function listFocusSuggestions(walks: readonly WalkDetails[]): string[] {
  const recentFocuses = removeDuplicates(
    walks
      .slice(0, RECENT_WALK_COUNT)
      // An imported walk's focus is its track's name.
      .filter(walk => walk.source !== 'imported')
      .flatMap(walk => walk.focus ?? []),
  );
  return removeDuplicates([
    ...recentFocuses.slice(0, MAX_RECENT_FOCUS_COUNT),
    ...PRAYER_THEMES.map(getThemeName),
  ]);
}
