import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockedExit } from '../../hooks/useExitGuard';
import { ConfirmSheet } from './ConfirmSheet';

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
        title={t('common.unsavedChanges.title')}
        message={message}
        confirmLabel={t('common.unsavedChanges.confirm')}
        cancelLabel={t('common.unsavedChanges.cancel')}
        onConfirm={blockedExit.confirmExit}
        onClose={blockedExit.cancelExit}
      />
    )
  );
}
