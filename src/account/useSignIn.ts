import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import type { RootScreenProps } from '../navigation/types';
import { getRoutesAfterSignIn, type RootRoute } from './getRoutesAfterSignIn';
import { readGuestData } from './guestData';
import type { Credentials, PasswordReset, Registration } from './types';

interface SignInActions {
  signIn(credentials: Credentials): Promise<void>;
  createAccount(registration: Registration): Promise<void>;
  resetPassword(reset: PasswordReset): Promise<void>;
}

/** Each action starts a session and closes the sign-in screens. Leaving the screen first cancels both. */
export function useSignIn(): SignInActions {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Welcome'>['navigation']>();
  const runtime = useRuntime();
  const showToast = useToast();
  const { session } = runtime;
  const options = { isCancelled: () => !navigation.isFocused() };

  async function enterApp({ isNewAccount = false } = {}): Promise<void> {
    const { totalCount } = await readGuestData(runtime);
    const steps: RootRoute[] = totalCount > 0 ? [{ name: 'GuestData' }] : [];
    if (isNewAccount) {
      steps.unshift({ name: 'VisibilitySetup' });
      // Last, because the system may end the app while the user reads the mail.
      steps.push({ name: 'ConfirmEmail', params: { isCodeSent: true } });
    }
    navigation.reset({
      routes: getRoutesAfterSignIn(navigation.getState().routes, steps),
    });
  }

  return {
    async signIn(credentials) {
      if (await session.signIn(credentials, options)) {
        await enterApp();
      }
    },
    async createAccount(registration) {
      if (await session.createAccount(registration, options)) {
        await enterApp({ isNewAccount: true });
      } else {
        showToast(t('account.createdWithoutSignIn'));
      }
    },
    async resetPassword(reset) {
      if (await session.resetPassword(reset, options)) {
        showToast(t('account.reset.done'));
        await enterApp();
      } else {
        showToast(t('account.reset.doneWithoutSignIn'));
      }
    },
  };
}
