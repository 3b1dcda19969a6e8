import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PRAYER_TEXT_LENGTH } from '../../config/limits';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { useExitGuard } from '../../hooks/useExitGuard';
import { usePrayerForm } from '../../prayer/list/usePrayerForm';
import type { Prayer } from '../../types/prayer';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { FormTextField } from '../common/FormTextField';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { UnsavedChangesSheet } from '../common/UnsavedChangesSheet';
import { AnswerFields } from './AnswerFields';

/** Leaving the screen saves too. */
export function EditPrayerForm({ prayer }: { prayer: Prayer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prayerList } = useRuntime();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, isDirty, saveForm } = usePrayerForm(prayer);
  const { blockedExit, exitScreen } = useExitGuard(isDirty, saveForm);
  const saveAction = useAction(async () => {
    if (await saveForm()) {
      exitScreen();
    }
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('prayer.edit.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button label={t('common.save')} onPress={saveAction.runAction} />
      }
    >
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('prayer.add.label')}
        lengthLimit={MAX_PRAYER_TEXT_LENGTH}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <AnswerFields control={control} name="answer" />
      <Button
        variant="dangerText"
        label={t('prayer.edit.remove')}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={t('prayer.edit.removeTitle')}
          message={t('prayer.edit.removeMessage')}
          confirmLabel={t('prayer.edit.removeConfirm')}
          cancelLabel={t('prayer.edit.keep')}
          onConfirm={() => prayerList.removePrayer(prayer.id)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <UnsavedChangesSheet
        blockedExit={blockedExit}
        message={t('prayer.edit.unsavedMessage')}
      />
    </Screen>
  );
}
