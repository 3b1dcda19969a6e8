import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestEmailCode } from '../../api/generated';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';
import { EmailCard } from './EmailCard';
import { EmailCodeForm } from './EmailCodeForm';
import { ResendCodeButton } from './ResendCodeButton';

interface EmailConfirmationProps {
  email: string;
  /** True when `email` will replace the current address. It already has a code. */
  isPending: boolean;
  isCodeSent: boolean;
}

export function EmailConfirmation({
  email,
  isPending,
  isCodeSent,
}: EmailConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const [hasCode, setHasCode] = useState(isCodeSent);

  async function sendCode(): Promise<void> {
    await requestEmailCode({ client: api });
    setHasCode(true);
  }

  const sendAction = useAction(sendCode);
  const cancelAction = useAction(async () => {
    setHasCode(false);
    await session.cancelEmailChange();
  });

  if (!hasCode && !isPending) {
    return (
      <>
        <EmailCard caption={t('account.confirmEmail.willSend')} email={email} />
        <Button
          label={t('account.code.send')}
          isLoading={sendAction.isPending}
          onPress={sendAction.runAction}
        />
        <Button
          variant="text"
          label={t('account.code.useExisting')}
          onPress={() => setHasCode(true)}
        />
      </>
    );
  }
  return (
    <>
      <EmailCard caption={t('account.confirmEmail.sent')} email={email} />
      <EmailCodeForm key={email} />
      <ResendCodeButton onSendCode={sendCode} />
      {isPending && (
        <Button
          variant="text"
          label={t('account.confirmEmail.cancelChange')}
          isLoading={cancelAction.isPending}
          onPress={cancelAction.runAction}
        />
      )}
    </>
  );
}
