import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_MARKER_TEXT_LENGTH } from '../../config/limits';
import type { MarkerEditor } from '../../history/createMarkerEditor';
import { useMarkerForm } from '../../prayer/useMarkerForm';
import { spacing } from '../../styles/theme';
import type { PrayerMarker } from '../../types/walk';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ConfirmForm } from '../common/ConfirmForm';
import { ErrorText } from '../common/ErrorText';
import { FormTextField } from '../common/FormTextField';
import { AnswerFields } from '../prayer/AnswerFields';

interface MarkerSheetProps {
  marker: PrayerMarker;
  editor: MarkerEditor;
  /** Set it unless each edit causes an upload. */
  savesEachChange?: boolean;
  /** Another sheet to show for now. The form keeps its state. */
  replacement?: ComponentProps<typeof BottomSheet>;
  onClose(): void;
}

/** Dismissing the sheet saves its changes, so that an accidental tap loses no text. */
export function MarkerSheet({
  marker,
  editor,
  savesEachChange = false,
  replacement,
  onClose,
}: MarkerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, errorMessage, submitForm, addToList, cancelForm } =
    useMarkerForm({
      marker,
      savesEachChange,
      onSave: changes => editor.updateMarker(marker.id, changes),
      onClose,
    });

  async function removeMarker(): Promise<void> {
    await editor.removeMarker(marker.id);
    onClose();
  }

  // Each branch returns the same BottomSheet, because iOS cannot swap modals in one render.
  if (replacement) {
    return <BottomSheet {...replacement} />;
  }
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
    <BottomSheet title={t('prayer.markers.sheetTitle')} onClose={submitForm}>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('prayer.markers.label')}
        placeholder={t('prayer.markers.placeholder')}
        lengthLimit={MAX_MARKER_TEXT_LENGTH}
      />
      <AnswerFields control={control} name="answer" />
      <Button
        variant="text"
        icon="playlist-plus"
        label={t('prayer.markers.addToList')}
        onPress={addToList}
      />
      <ErrorText message={errorMessage} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={cancelForm}
          style={styles.cancel}
        />
        <Button
          label={t('common.done')}
          onPress={submitForm}
          style={styles.done}
        />
      </View>
      <Button
        variant="dangerText"
        label={t('prayer.markers.remove')}
        onPress={() => setIsConfirmingRemoval(true)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  cancel: { flexGrow: 1 },
  done: { flexGrow: 3 },
});
