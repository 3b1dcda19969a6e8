import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateTotals } from '../../history/totals';
import { usePreferences } from '../../preferences/usePreferences';
import { useWalkHistory } from '../../walks/useWalkHistory';
import { formatDistance, formatInteger } from '../../utils/format';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { Stat, StatGroup } from '../common/Stat';
import { DownloadNotice } from '../history/DownloadNotice';

export function ProfileTotals(): ReactElement | null {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const { walks, isLoading, isDownloadPending } = useWalkHistory();

  if (isLoading) {
    return <Skeleton heights={[82]} />;
  }
  if (isDownloadPending) {
    return <DownloadNotice />;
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
