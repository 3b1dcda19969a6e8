import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalkTotals } from '../../domain/track';
import { usePreferences } from '../../preferences/usePreferences';
import {
  formatDistance,
  formatPace,
  formatStopwatch,
} from '../../utils/format';
import { Stat, StatGroup } from '../common/Stat';

export function WalkStats({
  distanceM,
  movingSeconds,
}: WalkTotals): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();

  return (
    <StatGroup>
      <Stat
        label={t('walk.stats.distance')}
        value={formatDistance(distanceM, distanceUnit)}
      />
      <Stat
        label={t('walk.stats.movingTime')}
        value={formatStopwatch(movingSeconds)}
      />
      <Stat
        label={t('walk.stats.pacePerUnit', {
          unit: t(`common.units.${distanceUnit}`),
        })}
        value={formatPace(distanceM, movingSeconds, distanceUnit)}
      />
    </StatGroup>
  );
}
