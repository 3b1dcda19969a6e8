import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateTotals } from '../../history/totals';
import { usePreferences } from '../../preferences/usePreferences';
import type { SavedWalk } from '../../types/walk';
import {
  formatDistance,
  formatDuration,
  formatInteger,
} from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Stat } from '../common/Stat';
import { StatGrid } from './StatGrid';

interface TotalsCardProps {
  title: string;
  walks: readonly SavedWalk[];
  /** False when `title` gives it. */
  showsWalkCount: boolean;
  children?: ReactNode;
}

export function TotalsCard({
  title,
  walks,
  showsWalkCount,
  children,
}: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const totals = calculateTotals(walks);

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <StatGrid>
        <Stat
          label={t('walk.stats.distance')}
          value={formatDistance(totals.distanceM, distanceUnit, 1)}
        />
        <Stat
          label={t('walk.stats.time')}
          value={formatDuration(totals.movingSeconds)}
        />
        {showsWalkCount && (
          <Stat
            label={t('walk.stats.walks', { count: walks.length })}
            value={formatInteger(walks.length)}
          />
        )}
        <Stat
          label={t('walk.stats.points')}
          value={formatInteger(totals.points)}
        />
      </StatGrid>
      {children}
    </Card>
  );
}
