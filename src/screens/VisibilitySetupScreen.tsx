import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteVisibility } from '../api/generated';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import {
  ROUTE_VISIBILITIES,
  VisibilityRow,
} from '../components/profile/VisibilityRow';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useIsShortScreen } from '../hooks/useIsShortScreen';

export function VisibilitySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const closeScreen = useCloseScreen();
  const isShortScreen = useIsShortScreen();
  const [selectedVisibility, setSelectedVisibility] =
    useState<RouteVisibility>('private');

  const continueAction = useAction(async () => {
    await session.updateProfile({ route_visibility: selectedVisibility });
    closeScreen();
  });

  return (
    <Screen>
      <StatusMessage
        icon={isShortScreen ? undefined : 'shield-home-outline'}
        title={t('account.visibilitySetup.title')}
        message={t('account.visibilitySetup.intro')}
      />
      <RowGroup>
        {ROUTE_VISIBILITIES.map(visibility => (
          <VisibilityRow
            key={visibility}
            visibility={visibility}
            selectedVisibility={selectedVisibility}
            onSelect={setSelectedVisibility}
          />
        ))}
      </RowGroup>
      <Banner
        tone="primary"
        icon="home-outline"
        message={t('account.visibilitySetup.trimNote')}
      />
      {/* Not in the footer, so that the choices and their warning are seen first. */}
      <Button
        label={t('account.continue')}
        onPress={continueAction.runAction}
      />
    </Screen>
  );
}
