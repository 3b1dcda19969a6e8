import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { MAX_MARKER_TEXT_LENGTH } from '../config/limits';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';
import { useErrorToast } from '../hooks/useErrorToast';
import type { MarkerChanges } from '../recording/types';
import type { PrayerMarker } from '../types/walk';
import { isJsonEqual } from '../utils/isJsonEqual';
import { sanitizeText } from '../utils/sanitizeText';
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
  /** Restores the values that the marker had when the form opened. */
  cancelForm(): void;
}

export function useMarkerForm({
  marker,
  savesEachChange,
  onSave,
  onClose,
}: MarkerFormOptions): MarkerForm {
  const { isForeground } = useRuntime().services;
  const showError = useErrorToast();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [defaultValues] = useState({
    text: marker.text ?? '',
    isAnswered: marker.isAnswered,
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
        isAnswered: values.isAnswered,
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

  return {
    control,
    errorMessage,
    submitForm: () => submitAction.runAction(),
    cancelForm() {
      saveValues(defaultValues).catch(showError);
      onClose();
    },
  };
}
