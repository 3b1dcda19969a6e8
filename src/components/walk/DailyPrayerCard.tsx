import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { getDailyPrompt } from '../../prayer/prompts';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { BrandPanel } from '../common/BrandPanel';

/** Keeps the longest prompt whole above Start on the smallest screen. */
const MAX_FONT_SCALE = 1.4;

export function DailyPrayerCard({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { text, reference } = getDailyPrompt(today);

  return (
    <BrandPanel accessible style={styles.panel}>
      <AppText
        variant="label"
        color="brandGold"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('prayer.today')}
      </AppText>
      <AppText
        variant="heading"
        color="onBrandSurface"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={!isShortScreen && styles.largeText}
      >
        {text}
      </AppText>
      <AppText
        variant="caption"
        color="onBrandSurfaceMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {reference}
      </AppText>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  largeText: { fontSize: 22 },
});
