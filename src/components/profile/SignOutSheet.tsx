import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../account/useSession';
import { useRuntime } from '../../context/RuntimeContext';
import { useStore } from '../../hooks/useStore';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { session, unsentChanges } = useRuntime();
  const changes = useStore(unsentChanges);
  const count = changes.count - changes.publicWithdrawalCount;
  const { status, profile } = useSession();

  return (
    <ConfirmSheet
      title={t('profile.signOut.title')}
      message={
        count > 0
          ? t('profile.signOut.unsynced', { count })
          : t('profile.signOut.message')
      }
      confirmLabel={t('profile.signOut.label')}
      onConfirm={session.signOut}
      onClose={onClose}
    >
      {changes.publicWithdrawalCount > 0 && (
        <Banner
          icon="eye-outline"
          message={t(
            status === 'expired'
              ? 'profile.signOut.stillPublic.expired'
              : 'profile.signOut.stillPublic.signedIn',
          )}
        />
      )}
      {status === 'signedIn' && !profile.email_confirmed && (
        <Banner
          icon="email-outline"
          tone="primary"
          message={t('profile.signOut.unconfirmedEmail')}
        />
      )}
    </ConfirmSheet>
  );
}
