import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
    <View
      role="radiogroup"
      aria-label={t('community.leaderboard.period')}
      style={styles.row}
    >
      {PERIODS.map(option => (
        <Chip
          key={option}
          label={t(`community.leaderboard.periods.${option}`)}
          isSelected={option === period}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
