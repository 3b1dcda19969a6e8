import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_MARKER_TEXT_LENGTH } from '../config/limits';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';
import { useErrorToast } from '../hooks/useErrorToast';
import type { MarkerChanges } from '../recording/types';
import type { PrayerMarker } from '../types/walk';
import { isJsonEqual } from '../utils/isJsonEqual';
import { sanitizeText } from '../utils/sanitizeText';
import { createAnswerFieldValue, parseAnswerField } from './answerForm';
import { cleanPrayerText } from './list/prayerText';
import { useAddPrayers } from './list/useAddPrayers';
import { markerFormSchema, type MarkerFormValues } from './walkTextSchemas';

interface MarkerFormOptions {
  marker: PrayerMarker;
  /** Without it, changes are stored on submission and when the app leaves the foreground. */
  savesEachChange: boolean;
  onSave(changes: MarkerChanges): Promise<void>;
  onClose(): void;
}

interface MarkerForm {
  control: Control<MarkerFormValues>;
  errorMessage: string | undefined;
  submitForm(): Promise<void>;
  /** As `submitForm`, and copies the text to My prayers. */
  addToList(): Promise<void>;
  /** Restores the values that the marker had when the form opened. */
  cancelForm(): void;
}

export function useMarkerForm({
  marker,
  savesEachChange,
  onSave,
  onClose,
}: MarkerFormOptions): MarkerForm {
  const { t } = useTranslation();
  const addPrayers = useAddPrayers();
  const { isForeground } = useRuntime().services;
  const showError = useErrorToast();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [defaultValues] = useState({
    text: marker.text ?? '',
    answer: createAnswerFieldValue(marker.answer, marker.isAnswered),
  });
  const hasSavedRef = useRef(false);
  const { control, getValues, handleSubmit, subscribe } = useForm({
    resolver: standardSchemaResolver(markerFormSchema),
    mode: 'onChange',
    defaultValues,
  });

  async function saveValues(values: MarkerFormValues): Promise<void> {
    if (hasSavedRef.current || !isJsonEqual(values, defaultValues)) {
      hasSavedRef.current = true;
      await onSave({
        text: sanitizeText(values.text, MAX_MARKER_TEXT_LENGTH),
        isAnswered: values.answer.isAnswered,
        answer: parseAnswerField(values.answer) ?? undefined,
      });
    }
  }

  const autosaveValues = useEffectEvent(() => {
    saveValues(getValues()).catch(showError);
  });
  useEffect(
    () =>
      savesEachChange
        ? subscribe({
            formState: { values: true },
            callback: () => autosaveValues(),
          })
        : isForeground.subscribe(() => autosaveValues()),
    [savesEachChange, subscribe, isForeground],
  );

  const submitAction = useAction(
    handleSubmit(async values => {
      await saveValues(values);
      onClose();
    }),
    setErrorMessage,
  );

  const addAction = useAction(
    handleSubmit(async values => {
      const text = cleanPrayerText(values.text);
      if (text === '') {
        setErrorMessage(t('prayer.markers.needsText'));
        return;
      }
      await saveValues(values);
      await addPrayers([text]);
      onClose();
    }),
    setErrorMessage,
  );

  return {
    control,
    errorMessage,
    submitForm: () => submitAction.runAction(),
    addToList: () => addAction.runAction(),
    cancelForm() {
      saveValues(defaultValues).catch(showError);
      onClose();
    },
  };
}
