import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';
import { useSession } from './useSession';

interface SessionRecovery {
  title: string;
  message: string;
  action: { label: string; onPress(): void };
}

/** Returns why the server cannot be used and the way forward, or null while signed in. */
export function useSessionRecovery(): SessionRecovery | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useRuntime();
  const state = useSession();
  const keepWalksAction = useAction(async () => {
    await session.keepDataAsGuest();
    navigation.navigate('Welcome', { mode: 'createAccount' });
  });

  if (state.status === 'signedIn') {
    return null;
  }
  if (state.profile && state.isAccountMissing) {
    return {
      title: t('account.accountMissing.title'),
      message: t('account.accountMissing.message'),
      action: {
        label: t('account.accountMissing.action'),
        onPress: keepWalksAction.runAction,
      },
    };
  }
  return {
    title: t('account.signInRequired.title'),
    message: t('account.signInRequired.message'),
    action: {
      label: t('common.signIn'),
      onPress: () => navigation.navigate('Welcome'),
    },
  };
}
