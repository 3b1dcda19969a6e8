import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ErrorText } from '../components/common/ErrorText';
import { FormTextField } from '../components/common/FormTextField';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { UnsavedChangesSheet } from '../components/common/UnsavedChangesSheet';
import { WalkStartFields } from '../components/history/WalkStartFields';
import { FocusField } from '../components/walk/FocusField';
import { NoteField } from '../components/walk/NoteField';
import { useManualWalkForm } from '../history/useManualWalkForm';
import type { RootScreenProps } from '../navigation/types';

export function AddWalkScreen({
  navigation,
}: RootScreenProps<'AddWalk'>): ReactElement {
  const { t } = useTranslation();
  const { control, errorMessage, blockedExit, submitForm } =
    useManualWalkForm();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('history.add.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button label={t('history.add.confirm')} onPress={submitForm} />
        </>
      }
    >
      <AppText color="textMuted">{t('history.add.explanation')}</AppText>
      <WalkStartFields control={control} />
      <FormTextField
        selectTextOnFocus
        control={control}
        name="minutes"
        label={t('history.add.minutes')}
        icon="timer-outline"
        inputMode="numeric"
        returnKeyType="done"
      />
      <FocusField isOptional control={control} name="focus" />
      <NoteField isOptional control={control} name="note" />
      <UnsavedChangesSheet
        blockedExit={blockedExit}
        message={t('history.add.unsavedMessage')}
      />
    </Screen>
  );
}
