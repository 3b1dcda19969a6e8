import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_MARKER_TEXT_LENGTH } from '../../config/limits';
import type { MarkerEditor } from '../../history/createMarkerEditor';
import { useAction } from '../../hooks/useAction';
import { markerFormSchema } from '../../prayer/walkTextSchemas';
import type { PrayerMarker } from '../../types/walk';
import { trimToNull } from '../../utils/text';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ConfirmForm } from '../common/ConfirmForm';
import { ErrorText } from '../common/ErrorText';
import { FormTextField } from '../common/FormTextField';
import { SwitchRow } from '../common/SwitchRow';

interface MarkerSheetProps {
  marker: PrayerMarker;
  editor: MarkerEditor;
  onClose(): void;
}

/** Dismissing the sheet saves its changes, so that an accidental tap loses no text. */
export function MarkerSheet({
  marker,
  editor,
  onClose,
}: MarkerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: standardSchemaResolver(markerFormSchema),
    mode: 'onChange',
    defaultValues: { text: marker.text ?? '', isAnswered: marker.isAnswered },
  });
  const { field: answeredField } = useController({
    control,
    name: 'isAnswered',
  });

  const saveAction = useAction(
    handleSubmit(async ({ text, isAnswered }) => {
      if (isDirty) {
        await editor.updateMarker(marker.id, {
          text: trimToNull(text),
          isAnswered,
        });
      }
      onClose();
    }),
    setErrorMessage,
  );

  async function removeMarker(): Promise<void> {
    await editor.removeMarker(marker.id);
    onClose();
  }

  // Both steps share one BottomSheet, because iOS cannot swap modals in one render.
  if (isConfirmingRemoval) {
    return (
      <BottomSheet
        title={t('prayer.markers.removeTitle')}
        onClose={() => setIsConfirmingRemoval(false)}
      >
        <ConfirmForm
          isDestructive
          message={t('prayer.markers.removeMessage')}
          confirmLabel={t('prayer.markers.remove')}
          cancelLabel={t('prayer.markers.keep')}
          onConfirm={removeMarker}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={t('prayer.markers.sheetTitle')}
      onClose={() => saveAction.runAction()}
    >
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('prayer.markers.label')}
        placeholder={t('prayer.markers.placeholder')}
        lengthLimit={MAX_MARKER_TEXT_LENGTH}
      />
      <SwitchRow
        icon="check-decagram-outline"
        title={t('prayer.markers.markAnswered')}
        value={answeredField.value}
        onChange={answeredField.onChange}
      />
      <ErrorText message={errorMessage} />
      <Button label={t('common.done')} onPress={saveAction.runAction} />
      {errorMessage ? (
        <Button
          variant="dangerText"
          label={t('history.detail.unsavedConfirm')}
          onPress={onClose}
        />
      ) : (
        <Button
          variant="dangerText"
          label={t('prayer.markers.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </BottomSheet>
  );
}
