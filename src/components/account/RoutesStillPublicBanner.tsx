import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasDelayedWithdrawal } from '../../account/useHasDelayedWithdrawal';
import { Banner } from '../common/Banner';

export function RoutesStillPublicBanner(): ReactElement | null {
  const { t } = useTranslation();

  if (!useHasDelayedWithdrawal()) {
    return null;
  }
  return (
    <Banner
      icon="eye-outline"
      title={t('account.routesStillPublic.title')}
      message={t('account.routesStillPublic.message')}
    />
  );
}
