import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  newPasswordSchema,
  mailedCodeSchema,
} from '../../account/fieldSchemas';
import { useSignIn } from '../../account/useSignIn';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { CodeField } from './CodeField';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';

const schema = z.object({
  code: mailedCodeSchema,
  password: newPasswordSchema,
});

interface ResetConfirmFormProps {
  email: string;
  onSendCode(email: string): Promise<void>;
}

export function ResetConfirmForm({
  email,
  onSendCode,
}: ResetConfirmFormProps): ReactElement {
  const { t } = useTranslation();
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

  return (
    <>
      <AppText color="textMuted" align="center">
        {t('account.reset.codeSent', { email })}
      </AppText>
      <CodeField control={form.control} name="code" />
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
      <ResendCodeButton onSendCode={() => onSendCode(email)} />
    </>
  );
}
