import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';

/** For an unsaved walk that stays the guest's while an account is signed in. */
export function SeparateWalkBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Banner
      icon="cellphone"
      tone="primary"
      title={t('account.guestData.separateTitle')}
      message={t('account.guestData.separateMessage')}
      action={{
        label: t('account.guestData.add'),
        onPress: () => navigation.navigate('GuestData'),
      }}
    />
  );
}
