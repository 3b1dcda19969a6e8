import { secondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalkTotals } from '../../domain/track';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { usePreferences } from '../../preferences/usePreferences';
import {
  formatDistance,
  formatPace,
  formatStopwatch,
} from '../../utils/format';
import { Stat, StatGroup } from '../common/Stat';

interface WalkStatsProps extends WalkTotals {
  /** Unless it is 0, it replaces the pace. */
  markerCount?: number;
}

export function WalkStats({
  distanceM,
  movingSeconds,
  markerCount = 0,
}: WalkStatsProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  // From one hour, the three values no longer fit on a line in the larger size.
  const isCompact = useIsShortScreen() || movingSeconds >= secondsInHour;
  const variant = isCompact ? 'figureSmall' : 'figure';
  const pace = formatPace(distanceM, movingSeconds, distanceUnit);

  return (
    <StatGroup>
      <Stat
        variant={variant}
        label={t('walk.stats.distance')}
        value={formatDistance(distanceM, distanceUnit)}
      />
      <Stat
        variant={variant}
        label={t('walk.stats.movingTime')}
        value={formatStopwatch(movingSeconds)}
      />
      {markerCount > 0 ? (
        <Stat
          variant={variant}
          label={t('walk.stats.markers', { count: markerCount })}
          value={String(markerCount)}
        />
      ) : (
        <Stat
          variant={variant}
          label={t('walk.stats.pace')}
          value={`${pace} /${t(`common.units.${distanceUnit}`)}`}
        />
      )}
    </StatGroup>
  );
}
