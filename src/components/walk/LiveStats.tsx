import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useMovingSeconds } from '../../recording/useMovingSeconds';
import { usePreferences } from '../../preferences/usePreferences';
import {
  formatDistanceValue,
  formatPace,
  formatStopwatch,
} from '../../utils/format';
import { AppText } from '../common/AppText';
import { Stat, StatGroup } from '../common/Stat';
import { WalkStats } from './WalkStats';

/** Polls the moving time here, so that its updates render no other component. */
export function LiveStats({ distanceM }: { distanceM: number }): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const movingSeconds = useMovingSeconds();
  const isShortScreen = useIsShortScreen();
  const unit = t(`common.units.${distanceUnit}`);

  if (isShortScreen) {
    return <WalkStats distanceM={distanceM} movingSeconds={movingSeconds} />;
  }
  return (
    <>
      <AppText variant="figureLarge" align="center">
        {formatDistanceValue(distanceM, distanceUnit)}
        <AppText
          variant="figureLarge"
          color="textMuted"
          style={styles.unit}
        >{` ${unit}`}</AppText>
      </AppText>
      <StatGroup>
        <Stat
          variant="figure"
          align="center"
          label={t('walk.stats.movingTime')}
          value={formatStopwatch(movingSeconds)}
        />
        <Stat
          variant="figure"
          align="center"
          label={t('walk.stats.pace')}
          value={`${formatPace(distanceM, movingSeconds, distanceUnit)} /${unit}`}
        />
      </StatGroup>
    </>
  );
}

const styles = StyleSheet.create({
  unit: { fontSize: 20, fontWeight: '500' },
});
