import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestPasswordReset } from '../api/generated';
import { ResetConfirmForm } from '../components/account/ResetConfirmForm';
import { ResetRequestForm } from '../components/account/ResetRequestForm';
import { Illustration } from '../components/common/Illustration';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useRuntime } from '../context/RuntimeContext';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import type { RootScreenProps } from '../navigation/types';

export function PasswordResetScreen({
  navigation,
  route,
}: RootScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const isShortScreen = useIsShortScreen();
  const [recipient, setRecipient] = useState<string | null>(null);

  async function sendCode(email: string): Promise<void> {
    await requestPasswordReset({ client: api, body: { email } });
    setRecipient(email);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('account.reset.title')}
          onBack={navigation.goBack}
        />
      }
    >
      {!isShortScreen && (
        <Illustration
          icon={recipient === null ? 'key-outline' : 'email-outline'}
        />
      )}
      {recipient === null ? (
        <ResetRequestForm
          initialEmail={route.params.email}
          onSendCode={sendCode}
          onUseExistingCode={setRecipient}
        />
      ) : (
        <ResetConfirmForm email={recipient} onSendCode={sendCode} />
      )}
    </Screen>
  );
}
