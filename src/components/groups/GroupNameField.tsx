import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_GROUP_NAME_LENGTH } from '../../groups/fieldSchemas';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../common/FormTextField';

export function GroupNameField(
  fieldProps: Omit<FormTextFieldProps<{ name: string }>, 'label' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      autoFocus
      name="name"
      label={t('groups.name.label')}
      lengthLimit={MAX_GROUP_NAME_LENGTH}
      autoCapitalize="sentences"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
