import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WeekDayStatus } from '../../history/streak';
import type { HistoryTotals } from '../../history/totals';
import { usePreferences } from '../../preferences/usePreferences';
import { spacing } from '../../styles/theme';
import { formatDistance, formatDuration } from '../../utils/format';
import { Card } from '../common/Card';
import { Stat } from '../common/Stat';
import { WeekRow } from './WeekRow';

interface TodayCardProps {
  totals: HistoryTotals;
  weekDays: readonly WeekDayStatus[];
}

export function TodayCard({ totals, weekDays }: TodayCardProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const duration = formatDuration(totals.movingSeconds);

  return (
    <Card style={styles.card}>
      <Stat
        label={
          totals.movingSeconds > 0
            ? t('walk.stats.todayWithTime', { duration })
            : t('walk.stats.today')
        }
        value={formatDistance(totals.distanceM, distanceUnit, 1)}
      />
      <WeekRow days={weekDays} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
