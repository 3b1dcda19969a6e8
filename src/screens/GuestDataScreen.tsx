import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGuestItems } from '../account/guestData';
import { useGuestData } from '../account/useGuestData';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { Skeleton } from '../components/common/Skeleton';
import { StatusMessage } from '../components/common/StatusMessage';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { useAction } from '../hooks/useAction';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useIsShortScreen } from '../hooks/useIsShortScreen';

export function GuestDataScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const isShortScreen = useIsShortScreen();
  const guestData = useGuestData();

  const importAction = useAction(async () => {
    await session.importGuestData();
    showToast(t('account.guestData.added'));
    closeScreen();
  });

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('account.guestData.add')}
            isDisabled={!guestData}
            isLoading={importAction.isPending}
            onPress={importAction.runAction}
          />
          <Button
            variant="text"
            label={t('account.guestData.skip')}
            isDisabled={importAction.isPending}
            onPress={closeScreen}
          />
        </>
      }
    >
      {guestData ? (
        <StatusMessage
          icon={isShortScreen ? undefined : 'cloud-upload-outline'}
          title={t('account.guestData.title', {
            items: formatGuestItems(guestData),
          })}
          message={t(
            guestData.hasUnsavedWalk
              ? 'account.guestData.messageWithUnsavedWalk'
              : 'account.guestData.message',
            { count: guestData.totalCount },
          )}
        />
      ) : (
        <Skeleton heights={[220]} />
      )}
    </Screen>
  );
}
