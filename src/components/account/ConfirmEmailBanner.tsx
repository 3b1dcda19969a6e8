import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEmailToConfirm } from '../../account/getEmailToConfirm';
import { useSession } from '../../account/useSession';
import { Banner } from '../common/Banner';

export function ConfirmEmailBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, profile } = useSession();
  const email = profile && getEmailToConfirm(profile);

  if (status !== 'signedIn' || !email) {
    return null;
  }
  return (
    <Banner
      icon="email-outline"
      tone="primary"
      message={t(
        profile.pending_email
          ? 'account.confirmEmail.pendingReminder'
          : 'account.confirmEmail.reminder',
        { email },
      )}
      action={{
        label: t('account.confirmEmail.title'),
        onPress: () => navigation.navigate('ConfirmEmail'),
      }}
    />
  );
}
