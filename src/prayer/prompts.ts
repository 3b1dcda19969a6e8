import { millisecondsInDay } from 'date-fns/constants';
import { i18n } from '../locales/i18n';
import { findTheme, PRAYER_THEMES, type PrayerTheme } from './themes';

export interface PrayerPrompt {
  text: string;
  /** A Scripture reference, such as `Luke 10:5`. */
  reference: string;
}

export function listThemePrompts(theme: PrayerTheme): PrayerPrompt[] {
  return i18n.t(`prayer.themes.${theme}.prompts`, { returnObjects: true });
}

function getThemePrompt(theme: PrayerTheme, index: number): PrayerPrompt {
  const prompts = listThemePrompts(theme);
  return prompts[index % prompts.length];
}

/**
 * Returns the prompt at `index` of an endless sequence. The sequence stays in
 * the theme of `focus`, and alternates between all themes when there is none.
 */
export function getPrompt(focus: string | null, index: number): PrayerPrompt {
  const theme = findTheme(focus);
  if (theme) {
    return getThemePrompt(theme, index);
  }
  return getThemePrompt(
    PRAYER_THEMES[index % PRAYER_THEMES.length],
    Math.floor(index / PRAYER_THEMES.length),
  );
}

/** Every phone shows the same prompt on `localDate` (`yyyy-MM-dd`). */
export function getDailyPrompt(localDate: string): PrayerPrompt {
  // A date without a time is parsed as midnight UTC, so the quotient is whole.
  return getPrompt(null, Date.parse(localDate) / millisecondsInDay);
}
