import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { LocationPrimer } from '../../recording/useLocationPrimer';
import { Button } from '../common/Button';

interface PrimerAction {
  label: string;
  runAction(): Promise<void>;
}

export function PrimerActions({
  primer,
}: {
  primer: LocationPrimer;
}): ReactElement[] {
  const { t } = useTranslation();
  const { runAction } = useAction((action: PrimerAction) => action.runAction());

  function listActions(): PrimerAction[] {
    const openSettings = {
      label: t('common.openSettings'),
      runAction: primer.openSettings,
    };
    switch (primer.step) {
      case null:
        return [];
      case 'intro':
        return [
          {
            label: t('walk.primer.continue'),
            runAction: primer.requestLocation,
          },
        ];
      case 'background':
        return [
          {
            label: t('walk.primer.continue'),
            runAction: primer.requestBackgroundLocation,
          },
          {
            label: t('walk.primer.skipBackground'),
            runAction: primer.startWalk,
          },
        ];
      case 'ready':
        return [{ label: t('walk.start'), runAction: primer.startWalk }];
      case 'denied':
      case 'approximate':
        return [
          openSettings,
          {
            label: t('walk.primer.askAgain'),
            runAction: primer.requestLocation,
          },
        ];
      case 'blocked':
      case 'servicesOff':
        return [openSettings];
    }
  }

  return listActions().map((action, index) => (
    <Button
      key={action.label}
      label={action.label}
      variant={index === 0 ? 'primary' : 'text'}
      onPress={() => runAction(action)}
    />
  ));
}
