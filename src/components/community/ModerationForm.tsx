import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';

interface ModerationFormProps {
  action: 'report' | 'block' | 'hide';
  /** Undefined disables the submit button. */
  onSubmit: (() => Promise<void>) | undefined;
  onClose(): void;
  children?: ReactNode;
}

export function ModerationForm({
  action,
  onSubmit,
  onClose,
  children,
}: ModerationFormProps): ReactElement {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const submitAction = useAction(async () => {
    setErrorMessage(undefined);
    await onSubmit?.();
    onClose();
  }, setErrorMessage);

  return (
    <>
      <AppText color="textMuted">
        {t(`community.moderation.${action}Message`)}
      </AppText>
      {children}
      <ErrorText message={errorMessage} />
      <Button
        label={t(`community.moderation.${action}Confirm`)}
        variant={action === 'block' ? 'danger' : 'primary'}
        isDisabled={!onSubmit}
        isLoading={submitAction.isPending}
        onPress={submitAction.run}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </>
  );
}
