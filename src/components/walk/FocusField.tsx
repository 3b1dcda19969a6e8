import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_FOCUS_LENGTH } from '../../config/limits';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../common/FormTextField';

export function FocusField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('walk.focus.label')}
      placeholder={t('walk.focus.placeholder')}
      icon="hands-pray"
      returnKeyType="done"
      lengthLimit={MAX_FOCUS_LENGTH}
      {...props}
    />
  );
}
