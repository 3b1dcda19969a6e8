import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { PrimerActions } from '../components/walk/PrimerActions';
import { PrimerContent } from '../components/walk/PrimerContent';
import { useRuntime } from '../context/RuntimeContext';
import { useLocationPrimer } from '../recording/useLocationPrimer';
import type { RootScreenProps } from '../navigation/types';

export function LocationPrimerScreen({
  navigation,
  route,
}: RootScreenProps<'LocationPrimer'>): ReactElement {
  const { platform } = useRuntime().services;
  const primer = useLocationPrimer(route.params.focus, () =>
    navigation.replace('CurrentWalk'),
  );
  // App Review rejects an explanation that can be left without seeing the system prompt.
  const isDismissible =
    platform === 'android' || (primer.step !== null && primer.step !== 'intro');

  return (
    <Screen
      header={isDismissible && <ScreenHeader onBack={navigation.goBack} />}
      footer={<PrimerActions primer={primer} />}
    >
      {primer.step && <PrimerContent step={primer.step} />}
    </Screen>
  );
}
