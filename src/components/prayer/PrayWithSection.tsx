import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { PrayerModePicker } from './PrayerModePicker';

export function PrayWithSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <AppText variant="label">{t('prayer.modes.title')}</AppText>
      <PrayerModePicker />
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: -spacing.md } });
