import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateTotals } from '../../history/totals';
import { useIsHistoryLoading } from '../../walks/useIsHistoryLoading';
import { usePreferences } from '../../preferences/usePreferences';
import { useWalkHistory } from '../../walks/useWalkHistory';
import { formatDistance, formatInteger } from '../../utils/format';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { Stat, StatGroup } from '../common/Stat';

export function ProfileTotals(): ReactElement | null {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const { walks, isDownloadPending } = useWalkHistory();
  const isLoading = useIsHistoryLoading();

  if (isLoading) {
    return <Skeleton heights={[82]} />;
  }
  if (isDownloadPending && walks.length === 0) {
    return null;
  }
  const totals = calculateTotals(walks);
  return (
    <Card>
      <StatGroup>
        <Stat
          label={t('walk.stats.distance')}
          value={formatDistance(totals.distanceM, distanceUnit, 1)}
        />
        <Stat
          label={t('walk.stats.walks', { count: walks.length })}
          value={formatInteger(walks.length)}
        />
        <Stat
          label={t('walk.stats.points')}
          value={formatInteger(totals.points)}
          color="highlight"
        />
      </StatGroup>
    </Card>
  );
}
