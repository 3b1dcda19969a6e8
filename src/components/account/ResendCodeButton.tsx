import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';

export function ResendCodeButton({
  onSendCode,
}: {
  onSendCode(): Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const resendAction = useAction(async () => {
    await onSendCode();
    showToast(t('account.code.sentAgain'));
  });

  return (
    <Button
      variant="text"
      label={t('account.code.sendAgain')}
      isLoading={resendAction.isPending}
      onPress={resendAction.runAction}
    />
  );
}
