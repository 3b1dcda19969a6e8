import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateDailyDistancesM, type WalkMonth } from '../../history/months';
import { calculateTotals } from '../../history/totals';
import { usePreferences } from '../../preferences/usePreferences';
import {
  formatDistance,
  formatDuration,
  formatInteger,
} from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Stat, StatGroup } from '../common/Stat';
import { MonthChart } from './MonthChart';

export const MonthCard = memo(
  ({ month }: { month: WalkMonth }): ReactElement => {
    const { t } = useTranslation();
    const { distanceUnit } = usePreferences();
    const totals = calculateTotals(month.walks);

    return (
      <Card>
        <AppText role="heading" variant="subheading">
          {format(parseISO(month.yearMonth), 'MMMM yyyy')}
        </AppText>
        <StatGroup>
          <Stat
            label={t('walk.stats.distance')}
            value={formatDistance(totals.distanceM, distanceUnit, 1)}
          />
          <Stat
            label={t('walk.stats.time')}
            value={formatDuration(totals.movingSeconds)}
          />
          <Stat
            label={t('walk.stats.walks', { count: month.walks.length })}
            value={formatInteger(month.walks.length)}
          />
          <Stat
            label={t('walk.stats.points')}
            value={formatInteger(totals.points)}
          />
        </StatGroup>
        <MonthChart dailyDistancesM={calculateDailyDistancesM(month)} />
      </Card>
    );
  },
);
