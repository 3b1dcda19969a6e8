import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDelayedWithdrawal } from '../../account/useDelayedWithdrawal';
import { Banner } from '../common/Banner';

export function UnsentWithdrawalBanner(): ReactElement | null {
  const { t } = useTranslation();
  const audience = useDelayedWithdrawal();
  if (audience === null) {
    return null;
  }
  return (
    <Banner
      icon="eye-outline"
      title={t('account.unsentWithdrawal.title')}
      message={t(`account.unsentWithdrawal.${audience}`)}
    />
  );
}
