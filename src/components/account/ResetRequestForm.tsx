import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { emailSchema } from '../../account/fieldSchemas';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { EmailField } from './EmailField';

const schema = z.object({ email: emailSchema });

interface ResetRequestFormProps {
  initialEmail: string;
  onSendCode(email: string): Promise<void>;
  /** The system may end the app while the user reads the mail. */
  onUseExistingCode(email: string): void;
}

export function ResetRequestForm({
  initialEmail,
  onSendCode,
  onUseExistingCode,
}: ResetRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = useFormSubmit(form, ({ email }) => onSendCode(email), {
    email: 'email',
  });
  const skipRequest = form.handleSubmit(({ email }) =>
    onUseExistingCode(email),
  );

  return (
    <>
      <AppText color="textMuted" align="center">
        {t('account.reset.intro')}
      </AppText>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorText message={form.formState.errors.root?.message} />
      <Button
        label={t('account.code.send')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="text"
        label={t('account.code.useExisting')}
        onPress={skipRequest}
      />
    </>
  );
}
