import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { newPasswordSchema, resetCodeSchema } from '../../account/fieldSchemas';
import { useSignIn } from '../../account/useSignIn';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { FormTextField } from '../common/FormTextField';
import { PasswordField } from './PasswordField';

const schema = z.object({ code: resetCodeSchema, password: newPasswordSchema });

interface ResetConfirmFormProps {
  email: string;
  onSendCode(email: string): Promise<void>;
}

export function ResetConfirmForm({
  email,
  onSendCode,
}: ResetConfirmFormProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { resetPassword } = useSignIn();
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { code: '', password: '' },
  });

  const submitForm = useFormSubmit(
    form,
    values => resetPassword({ email, ...values }),
    { invalid_reset_code: 'code' },
  );

  const resendAction = useAction(async () => {
    await onSendCode(email);
    showToast(t('account.reset.sentAgain'));
  });

  return (
    <>
      <AppText color="textMuted" align="center">
        {t('account.reset.codeSent', { email })}
      </AppText>
      <FormTextField
        control={form.control}
        name="code"
        label={t('account.fields.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.newPassword')}
        isNew
        onSubmitEditing={submitForm}
      />
      <ErrorText message={form.formState.errors.root?.message} />
      <Button
        label={t('account.reset.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="text"
        label={t('account.reset.sendAgain')}
        isLoading={resendAction.isPending}
        onPress={resendAction.runAction}
      />
    </>
  );
}
