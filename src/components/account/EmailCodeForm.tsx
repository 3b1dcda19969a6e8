import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { mailedCodeSchema } from '../../account/fieldSchemas';
import { useRuntime } from '../../context/RuntimeContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { CodeField } from './CodeField';

const schema = z.object({ code: mailedCodeSchema });

export function EmailCodeForm(): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { code: '' },
  });
  const submitForm = useFormSubmit(
    form,
    ({ code }) => session.confirmEmail(code),
    { code: 'code' },
  );

  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        placeholder={t('account.confirmEmail.codeHint')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorText message={form.formState.errors.root?.message} />
      <Button
        label={t('account.confirmEmail.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
