import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../account/useSession';
import { useSessionRecovery } from '../../account/useSessionRecovery';
import { Banner } from '../common/Banner';

export function SessionExpiredBanner(): ReactElement | null {
  const { t } = useTranslation();
  const state = useSession();
  const recovery = useSessionRecovery();

  if (!recovery || !state.profile) {
    return null;
  }
  if (state.isAccountMissing) {
    return <Banner icon="account-alert-outline" {...recovery} />;
  }
  return (
    <Banner
      icon="account-alert-outline"
      message={t('account.sessionExpired')}
      action={recovery.action}
    />
  );
}
