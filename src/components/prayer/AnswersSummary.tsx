import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useToday } from '../../hooks/useToday';
import {
  countAnswersThisYear,
  type PrayerEntry,
} from '../../prayer/list/prayerEntries';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { BrandPanel } from '../common/BrandPanel';
import { Icon } from '../common/Icon';

/** Leaves room for the first answer on the smallest screen. */
const MAX_FONT_SCALE = 1.3;

export function AnswersSummary({
  answers,
}: {
  answers: readonly PrayerEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const yearCount = countAnswersThisYear(answers, useToday());

  return (
    <BrandPanel accessible hillHeight={28} style={styles.panel}>
      {!isLargeText && (
        <Icon name="check-decagram" color="brandGold" size={36} />
      )}
      <View style={styles.text}>
        <AppText
          variant={isNarrowScreen ? 'subheading' : 'heading'}
          color="onBrandSurface"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {yearCount > 0
            ? t('prayer.list.answeredThisYear', { count: yearCount })
            : t('prayer.list.answeredCount', { count: answers.length })}
        </AppText>
        <AppText
          variant="caption"
          color="onBrandSurfaceMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('prayer.list.privacy')}
        </AppText>
      </View>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.lg,
  },
  text: { flex: 1 },
});
