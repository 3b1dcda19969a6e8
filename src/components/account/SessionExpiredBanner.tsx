import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../account/useSession';
import { Banner } from '../common/Banner';

export function SessionExpiredBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useSession().status !== 'expired') {
    return null;
  }
  return (
    <Banner
      icon="account-alert-outline"
      message={t('account.sessionExpired')}
      action={{
        label: t('common.signIn'),
        onPress: () => navigation.navigate('Welcome'),
      }}
    />
  );
}
