import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { displayNameSchema } from '../../account/fieldSchemas';
import { useRuntime } from '../../context/RuntimeContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { DisplayNameField } from '../account/DisplayNameField';
import { SignedInSheet } from '../account/SignedInSheet';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';

const schema = z.object({ displayName: displayNameSchema });

interface EditNameSheetProps {
  displayName: string;
  onClose(): void;
}

export function EditNameSheet({
  displayName,
  onClose,
}: EditNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { displayName },
  });

  const submitForm = useFormSubmit(
    form,
    async values => {
      await session.changeDisplayName(values.displayName);
      onClose();
    },
    { display_name: 'displayName' },
  );

  return (
    <SignedInSheet title={t('profile.editName')} onClose={onClose}>
      <DisplayNameField
        control={form.control}
        name="displayName"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorText message={form.formState.errors.root?.message} />
      <Button
        label={t('common.save')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </SignedInSheet>
  );
}
