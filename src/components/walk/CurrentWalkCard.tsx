import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useForegroundStore } from '../../hooks/useForegroundStore';
import { useMovingSeconds } from '../../recording/useMovingSeconds';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { WalkStats } from './WalkStats';

export function CurrentWalkCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useForegroundStore(useRuntime().recorder);
  const movingSeconds = useMovingSeconds();

  if (state.status === 'idle') {
    return null;
  }
  const totals =
    state.status === 'finished'
      ? state.walk
      : { distanceM: state.distanceM, movingSeconds };
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t(`walk.inProgress.${state.status}`)}
      </AppText>
      <WalkStats
        distanceM={totals.distanceM}
        movingSeconds={totals.movingSeconds}
      />
      <Button
        variant="secondary"
        label={t('walk.inProgress.return')}
        onPress={() => navigation.navigate('CurrentWalk')}
      />
    </Card>
  );
}
