import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ErrorText } from '../components/common/ErrorText';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { TextField } from '../components/common/TextField';
import { UnsavedChangesSheet } from '../components/common/UnsavedChangesSheet';
import { useExitGuard } from '../hooks/useExitGuard';
import { useFormSubmit } from '../hooks/useFormSubmit';
import type { RootScreenProps } from '../navigation/types';
import {
  addPrayersSchema,
  countPrayerLines,
} from '../prayer/list/prayerFormSchemas';
import { splitPrayerLines } from '../prayer/list/prayerText';
import { useAddPrayers } from '../prayer/list/useAddPrayers';

export function AddPrayersScreen({
  navigation,
}: RootScreenProps<'AddPrayers'>): ReactElement {
  const { t } = useTranslation();
  const addPrayers = useAddPrayers();
  const form = useForm({
    resolver: standardSchemaResolver(addPrayersSchema),
    reValidateMode: 'onSubmit',
    defaultValues: { text: '' },
  });
  const { field } = useController({ control: form.control, name: 'text' });
  const { errors, isSubmitting } = form.formState;
  const deferredText = useDeferredValue(field.value);
  const count = useMemo(() => countPrayerLines(deferredText), [deferredText]);
  const { blockedExit, exitScreen } = useExitGuard(field.value.trim() !== '');
  const submitForm = useFormSubmit(form, async ({ text }) => {
    await addPrayers(splitPrayerLines(text));
    exitScreen();
  });

  function changeText(text: string): void {
    form.clearErrors();
    field.onChange(text);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('prayer.add.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {/* Under a long pasted list, the field's own error would be out of view. */}
          <ErrorText message={(errors.text ?? errors.root)?.message} />
          <Button
            label={
              count > 1
                ? t('prayer.add.confirmMany', { count })
                : t('prayer.add.confirm')
            }
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <TextField
        autoFocus
        multiline
        label={t('prayer.add.label')}
        placeholder={t('prayer.add.placeholder')}
        value={field.value}
        onChangeText={changeText}
      />
      <AppText variant="caption" color="textMuted">
        {t('prayer.add.hint')}
      </AppText>
      <UnsavedChangesSheet
        blockedExit={blockedExit}
        message={t('prayer.add.unsavedMessage')}
      />
    </Screen>
  );
}
