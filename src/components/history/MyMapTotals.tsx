import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateTotals } from '../../history/totals';
import { usePreferences } from '../../preferences/usePreferences';
import type { SavedWalk } from '../../types/walk';
import { formatDistance, formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Stat, StatGroup } from '../common/Stat';

export const MyMapTotals = memo(
  ({ walks }: { walks: readonly SavedWalk[] }): ReactElement => {
    const { t } = useTranslation();
    const { distanceUnit } = usePreferences();
    const markerCount = walks.reduce(
      (sum, walk) => sum + walk.markers.length,
      0,
    );

    return (
      <Card isFloating>
        <StatGroup>
          <Stat
            label={t('walk.stats.distance')}
            value={formatDistance(
              calculateTotals(walks).distanceM,
              distanceUnit,
              1,
            )}
          />
          <Stat
            label={t('walk.stats.walks', { count: walks.length })}
            value={formatInteger(walks.length)}
          />
          <Stat
            label={t('myMap.markers', { count: markerCount })}
            value={formatInteger(markerCount)}
            color="highlight"
          />
        </StatGroup>
        <AppText variant="caption" color="textMuted">
          {t('myMap.hint')}
        </AppText>
      </Card>
    );
  },
);
