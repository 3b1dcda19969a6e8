import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../account/useSession';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { Banner } from '../common/Banner';

export function SessionExpiredBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useRuntime();
  const state = useSession();
  const keepWalksAction = useAction(async () => {
    await session.keepDataAsGuest();
    navigation.navigate('Welcome', { mode: 'createAccount' });
  });

  if (state.status !== 'expired') {
    return null;
  }
  if (state.isAccountMissing) {
    return (
      <Banner
        icon="account-alert-outline"
        title={t('account.accountMissing.title')}
        message={t('account.accountMissing.message')}
        action={{
          label: t('account.accountMissing.action'),
          onPress: keepWalksAction.runAction,
        }}
      />
    );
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
