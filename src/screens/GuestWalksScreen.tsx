import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { useAction } from '../hooks/useAction';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import type { RootScreenProps } from '../navigation/types';

export function GuestWalksScreen({
  navigation,
  route,
}: RootScreenProps<'GuestWalks'>): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const showToast = useToast();
  const isShortScreen = useIsShortScreen();
  const { walkCount } = route.params;

  const importAction = useAction(async () => {
    await session.importGuestData();
    showToast(t('account.guestWalks.added', { count: walkCount }));
    navigation.goBack();
  });

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('account.guestWalks.add')}
            isLoading={importAction.isPending}
            onPress={importAction.runAction}
          />
          <Button
            variant="text"
            label={t('account.guestWalks.skip')}
            isDisabled={importAction.isPending}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <StatusMessage
        icon={isShortScreen ? undefined : 'cloud-upload-outline'}
        title={t('account.guestWalks.title', { count: walkCount })}
        message={t('account.guestWalks.message')}
      />
    </Screen>
  );
}
