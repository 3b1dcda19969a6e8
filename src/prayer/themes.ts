import { i18n } from '../locales/i18n';
import { parseSearchTerms } from '../utils/search';

export const PRAYER_THEMES = [
  'homes',
  'schools',
  'sick',
  'peace',
  'work',
  'churches',
  'leaders',
  'newcomers',
  'creation',
  'thanksgiving',
] as const;

export type PrayerTheme = (typeof PRAYER_THEMES)[number];

export function getThemeName(theme: PrayerTheme): string {
  return i18n.t(`prayer.themes.${theme}.name`);
}

function listKeywords(theme: PrayerTheme): string[] {
  return i18n.t(`prayer.themes.${theme}.keywords`).split(' ');
}

/**
 * Returns the theme that every significant word of `focus` names: `schools` for
 * "The university", but none for "Mam, who taught at the school".
 */
export function findTheme(focus: string): PrayerTheme | undefined {
  const neutralWords = i18n.t('prayer.neutralWords').split(' ');
  const words = parseSearchTerms(focus).filter(
    word => !neutralWords.includes(word),
  );
  return PRAYER_THEMES.find(theme => {
    const keywords = listKeywords(theme);
    return words.length > 0 && words.every(word => keywords.includes(word));
  });
}
