import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDailyPrompt } from '../../prayer/prompts';
import { AppText } from '../common/AppText';
import { BrandPanel } from '../common/BrandPanel';

export function DailyPrayerCard({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const { text, reference } = getDailyPrompt(today);

  return (
    <BrandPanel accessible style={styles.panel}>
      <AppText variant="label" color="brandGold">
        {t('prayer.today')}
      </AppText>
      <AppText variant="heading" color="onBrandSurface">
        {text}
      </AppText>
      <AppText variant="caption" color="onBrandSurfaceMuted">
        {t('prayer.read', { reference })}
      </AppText>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'space-between' },
});
