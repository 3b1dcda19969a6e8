import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../common/FormTextField';

export function EmailField<Values extends FieldValues>(
  fieldProps: Omit<FormTextFieldProps<Values>, 'label'> & { label?: string },
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.email')}
      placeholder={t('account.fields.emailHint')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...fieldProps}
    />
  );
}
