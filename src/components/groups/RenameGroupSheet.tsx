import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../api/generated';
import { groupNameSchema } from '../../groups/fieldSchemas';
import { useGroupCommands } from '../../groups/useGroupCommands';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { GroupNameField } from './GroupNameField';

interface RenameGroupSheetProps {
  group: Group;
  onClose(): void;
}

export function RenameGroupSheet({
  group,
  onClose,
}: RenameGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const { updateGroup } = useGroupCommands(group.id);
  const form = useForm({
    resolver: standardSchemaResolver(groupNameSchema),
    defaultValues: { name: group.name },
  });
  const submitForm = useFormSubmit(
    form,
    async values => {
      await updateGroup(values);
      onClose();
    },
    { name: 'name' },
  );

  return (
    <BottomSheet title={t('groups.name.editTitle')} onClose={onClose}>
      <GroupNameField control={form.control} onSubmitEditing={submitForm} />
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
    </BottomSheet>
  );
}
