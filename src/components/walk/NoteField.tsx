import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../common/FormTextField';

export function NoteField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      multiline
      label={t('walk.note.label')}
      placeholder={t('walk.note.placeholder')}
      lengthLimit={MAX_NOTE_LENGTH}
      {...props}
    />
  );
}
