import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWalkTextForm } from '../../history/useWalkTextForm';
import { useAction } from '../../hooks/useAction';
import type { SavedWalk } from '../../types/walk';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { UnsavedChangesSheet } from '../common/UnsavedChangesSheet';
import { FocusField } from '../walk/FocusField';
import { NoteField } from '../walk/NoteField';

export function EditWalkForm({ walk }: { walk: SavedWalk }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, submitForm, blockedExit } = useWalkTextForm(walk);
  const submitAction = useAction(submitForm);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('history.detail.edit')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t('history.detail.save')}
          isLoading={submitAction.isPending}
          onPress={submitAction.runAction}
        />
      }
    >
      <FocusField control={control} name="focus" />
      <NoteField control={control} name="note" />
      <UnsavedChangesSheet
        blockedExit={blockedExit}
        message={t('history.detail.unsavedMessage')}
      />
    </Screen>
  );
}
