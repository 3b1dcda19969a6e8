import { i18n } from '../locales/i18n';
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
    walks.slice(0, RECENT_WALK_COUNT).flatMap(walk => walk.focus ?? []),
  );
  return removeDuplicates([
    ...recentFocuses.slice(0, MAX_RECENT_FOCUS_COUNT),
    ...PRAYER_THEMES.map(getThemeName),
  ]);
}

/** `Praying for the university`. A first word that may be a name keeps its capital. */
export function formatFocusHeading(focus: string | null): string {
  if (focus === null) {
    return i18n.t('prayer.defaultHeading');
  }
  const namedTheme = PRAYER_THEMES.find(theme => getThemeName(theme) === focus);
  if (namedTheme) {
    return i18n.t(`prayer.themes.${namedTheme}.heading`);
  }
  const [firstWord] = focus.toLowerCase().split(' ');
  const isDeterminer = i18n
    .t('prayer.determiners')
    .split(' ')
    .includes(firstWord);
  return i18n.t('prayer.focusHeading', {
    focus: isDeterminer ? firstWord + focus.slice(firstWord.length) : focus,
  });
}
