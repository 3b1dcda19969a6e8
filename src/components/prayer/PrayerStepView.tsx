import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { PrayerStep } from '../../prayer/prayerSteps';
import { spacing, typography, type TextVariant } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const MAX_SHORT_TEXT_LENGTH = 70;
/** Keeps a prayer of 200 characters whole on the smallest screen. */
const MAX_FONT_SCALE = 1.5;

function selectTextVariant(text: string, isShortScreen: boolean): TextVariant {
  if (text.length > MAX_SHORT_TEXT_LENGTH) {
    return isShortScreen ? 'bodyStrong' : 'heading';
  }
  return isShortScreen ? 'heading' : 'title';
}

export function PrayerStepView({ step }: { step: PrayerStep }): ReactElement {
  const { t } = useTranslation();
  const { prayerGuide } = useRuntime();
  const isShortScreen = useIsShortScreen();

  function moveStep(offset: 1 | -1): void {
    prayerGuide.moveStep(offset);
    AccessibilityInfo.announceForAccessibility(
      prayerGuide.getState()?.speechText ?? '',
    );
  }

  return (
    <>
      <View
        accessible
        style={[styles.texts, isShortScreen && styles.shortTexts]}
      >
        <AppText
          variant={selectTextVariant(step.text, isShortScreen)}
          color="onBrandSurface"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {step.text}
        </AppText>
        {step.detail !== undefined && (
          <AppText
            color="onBrandSurface"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {step.detail}
          </AppText>
        )}
      </View>
      <View style={styles.row}>
        <IconButton
          isRepeatable
          icon="chevron-left"
          color="onBrandSurface"
          accessibilityLabel={t('prayer.guide.previous')}
          onPress={() => moveStep(-1)}
        />
        <AppText
          variant="caption"
          color="onBrandSurfaceMuted"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.caption}
        >
          {step.caption}
        </AppText>
        <IconButton
          isRepeatable
          icon="chevron-right"
          color="onBrandSurface"
          accessibilityLabel={t('prayer.guide.next')}
          onPress={() => moveStep(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The height of three lines holds the arrows still from one prayer to the next.
  texts: {
    minHeight: 3 * typography.title.lineHeight,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  shortTexts: { minHeight: 3 * typography.heading.lineHeight },
  row: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
});
