import { i18n } from '../locales/i18n';
import { normalizeForSearch } from '../utils/text';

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

/** Returns the theme of the first keyword in `focus`: `schools` for "The university". */
export function findTheme(focus: string | null): PrayerTheme | undefined {
  return normalizeForSearch(focus ?? '')
    .split(/\W+/)
    .map(word =>
      PRAYER_THEMES.find(theme => listKeywords(theme).includes(word)),
    )
    .find(theme => theme !== undefined);
}
