import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function DeleteAccountSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const showToast = useToast();

  async function deleteAccount(): Promise<void> {
    await session.deleteAccount();
    showToast(t('profile.deleteAccount.done'));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('profile.deleteAccount.title')}
      message={t('profile.deleteAccount.message')}
      confirmLabel={t('profile.deleteAccount.confirm')}
      onConfirm={deleteAccount}
      onClose={onClose}
    />
  );
}
