import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../account/useSession';
import { useRuntime } from '../../context/RuntimeContext';
import { useStore } from '../../hooks/useStore';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { session, unsentChanges } = useRuntime();
  const changes = useStore(unsentChanges);
  const count = changes.count - changes.publicWithdrawalCount;
  const status = useSession().status === 'expired' ? 'expired' : 'signedIn';
  const paragraphs = [
    ...(changes.publicWithdrawalCount > 0
      ? [t(`profile.signOut.stillPublic.${status}`)]
      : []),
    count > 0
      ? t('profile.signOut.unsynced', { count })
      : t('profile.signOut.message'),
  ];

  return (
    <ConfirmSheet
      title={t('profile.signOut.title')}
      message={paragraphs.join('\n\n')}
      confirmLabel={t('profile.signOut.label')}
      onConfirm={session.signOut}
      onClose={onClose}
    />
  );
}
