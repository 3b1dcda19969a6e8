import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../preferences/usePreferences';
import type { SavedWalk } from '../../types/walk';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  formatPace,
  formatStopwatch,
} from '../../utils/format';
import { Stat } from '../common/Stat';
import { StatGrid } from './StatGrid';

export function WalkFigures({
  walk,
}: {
  walk: Pick<SavedWalk, 'distanceM' | 'movingSeconds' | 'points' | 'source'>;
}): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const { distanceM, movingSeconds, points, source } = walk;

  if (source === 'manual') {
    return (
      <StatGrid>
        <Stat
          label={t('walk.stats.inPrayer')}
          value={formatDuration(movingSeconds)}
        />
      </StatGrid>
    );
  }
  return (
    <StatGrid>
      <Stat
        label={t('walk.stats.distance')}
        value={formatDistance(distanceM, distanceUnit)}
      />
      <Stat
        label={t('walk.stats.movingTime')}
        value={formatStopwatch(movingSeconds)}
      />
      {distanceM > 0 && (
        <Stat
          label={t('walk.stats.pacePerUnit', {
            unit: t(`common.units.${distanceUnit}`),
          })}
          value={formatPace(distanceM, movingSeconds, distanceUnit)}
        />
      )}
      {source === 'recorded' && (
        <Stat
          label={t('walk.stats.points')}
          value={formatInteger(points)}
          color={points > 0 ? 'highlight' : 'text'}
        />
      )}
    </StatGrid>
  );
}
