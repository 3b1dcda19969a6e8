import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeekDayStatus } from '../../history/streak';
import type { HistoryTotals } from '../../history/totals';
import { usePreferences } from '../../preferences/usePreferences';
import {
  formatDistance,
  formatDuration,
  formatInteger,
} from '../../utils/format';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Stat, StatGroup } from '../common/Stat';
import { WeekRow } from './WeekRow';

interface TodayCardProps {
  totals: HistoryTotals;
  weekDays: readonly WeekDayStatus[];
}

export function TodayCard({ totals, weekDays }: TodayCardProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();

  return (
    <Card>
      <StatGroup>
        <Stat
          label={t('walk.stats.today')}
          value={formatDistance(totals.distanceM, distanceUnit, 1)}
          variant="figure"
        />
        <Stat
          label={t('walk.stats.inPrayer')}
          value={formatDuration(totals.movingSeconds)}
          variant="figure"
        />
        <Stat
          label={t('walk.stats.points')}
          value={formatInteger(totals.points)}
          variant="figure"
        />
      </StatGroup>
      <Divider />
      <WeekRow days={weekDays} />
    </Card>
  );
}
