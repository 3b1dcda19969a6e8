import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { LeaderboardPeriod } from '../../api/generated';
import { spacing } from '../../styles/theme';
import { Chip } from '../common/Chip';

const PERIODS: LeaderboardPeriod[] = ['week', 'month', 'all'];

interface PeriodPickerProps {
  period: LeaderboardPeriod;
  onChange(period: LeaderboardPeriod): void;
}

export function PeriodPicker({
  period,
  onChange,
}: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('community.leaderboard.period')}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {PERIODS.map(option => (
        <Chip
          key={option}
          label={t(`community.leaderboard.periods.${option}`)}
          isSelected={option === period}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
