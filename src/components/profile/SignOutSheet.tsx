import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useStore } from '../../hooks/useStore';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { session, syncQueue } = useRuntime();
  const { pendingCount } = useStore(syncQueue);

  return (
    <ConfirmSheet
      title={t('profile.signOut.title')}
      message={
        pendingCount > 0
          ? t('profile.signOut.unsynced', { count: pendingCount })
          : t('profile.signOut.message')
      }
      confirmLabel={t('profile.signOut.label')}
      onConfirm={session.signOut}
      onClose={onClose}
    />
  );
}
