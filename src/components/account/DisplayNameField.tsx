import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_DISPLAY_NAME_LENGTH } from '../../config/limits';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../common/FormTextField';

export function DisplayNameField<Values extends FieldValues>(
  fieldProps: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.displayName')}
      placeholder={t('account.fields.displayNameHint')}
      autoCapitalize="words"
      autoCorrect={false}
      textContentType="nickname"
      lengthLimit={MAX_DISPLAY_NAME_LENGTH}
      {...fieldProps}
    />
  );
}
