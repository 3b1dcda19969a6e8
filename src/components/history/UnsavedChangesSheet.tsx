import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockedExit } from '../../history/useExitGuard';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface UnsavedChangesSheetProps {
  blockedExit: BlockedExit | null;
  message: string;
}

export function UnsavedChangesSheet({
  blockedExit,
  message,
}: UnsavedChangesSheetProps): ReactElement | null {
  const { t } = useTranslation();
  return (
    blockedExit && (
      <ConfirmSheet
        isDestructive
        title={t('history.detail.unsavedTitle')}
        message={message}
        confirmLabel={t('history.detail.unsavedConfirm')}
        cancelLabel={t('history.detail.unsavedCancel')}
        onConfirm={blockedExit.confirmExit}
        onClose={blockedExit.cancelExit}
      />
    )
  );
}
