import { millisecondsInDay } from 'date-fns/constants';
import { i18n } from '../locales/i18n';
import { getCyclicItem } from './getCyclicItem';
import { findTheme, PRAYER_THEMES, type PrayerTheme } from './themes';

export interface PrayerPrompt {
  text: string;
  /** A Scripture reference, such as `Luke 10:5`. */
  reference: string;
}

export function listThemePrompts(theme: PrayerTheme): PrayerPrompt[] {
  return i18n.t(`prayer.themes.${theme}.prompts`, { returnObjects: true });
}

export function listGeneralPrompts(): PrayerPrompt[] {
  return i18n.t('prayer.generalPrompts', { returnObjects: true });
}

/**
 * Returns the prompt at `index` of an endless sequence. Without `focus`, the themes
 * alternate. A `focus` without a theme gets prompts that suit any intention.
 */
export function getPrompt(focus: string | null, index: number): PrayerPrompt {
  if (focus === null) {
    return getCyclicItem(
      listThemePrompts(getCyclicItem(PRAYER_THEMES, index)),
      Math.floor(index / PRAYER_THEMES.length),
    );
  }
  const theme = findTheme(focus);
  return getCyclicItem(
    theme ? listThemePrompts(theme) : listGeneralPrompts(),
    index,
  );
}

/** Every phone shows the same prompt on `localDate` (`yyyy-MM-dd`). */
export function getDailyPrompt(localDate: string): PrayerPrompt {
  // A date without a time is parsed as midnight UTC, so the quotient is whole.
  return getPrompt(null, Date.parse(localDate) / millisecondsInDay);
}
