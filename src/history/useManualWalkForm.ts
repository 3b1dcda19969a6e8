import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { useExitGuard, type BlockedExit } from '../hooks/useExitGuard';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { createPersistedStore } from '../offline/persistedStore';
import { logError } from '../utils/logError';
import {
  createDefaultValues,
  createManualWalk,
  createManualWalkSchema,
  manualWalkValuesSchema,
  type ManualWalkValues,
} from './manualWalk';

const draftSchema = z.object({
  formatVersion: z.literal(1),
  values: manualWalkValuesSchema.nullable(),
});

interface ManualWalkForm {
  control: Control<ManualWalkValues>;
  errorMessage: string | undefined;
  blockedExit: BlockedExit | null;
  /** Closes the screen once the walk is stored. */
  submitForm(): Promise<void>;
}

/** Stores each change, so that a kill loses nothing. Leaving the screen clears the draft. */
function useStoredDraft({
  subscribe,
  reset,
}: UseFormReturn<ManualWalkValues>): void {
  const { activeOwner, services } = useRuntime();

  useEffect(() => {
    const draft = createPersistedStore({
      storage: services.storage,
      key: `${activeOwner.getState().keyPrefix}manualWalkDraft`,
      schema: draftSchema,
      initialState: { formatVersion: 1, values: null },
    });
    function storeValues(values: ManualWalkValues | null): void {
      draft
        .updateState({ values })
        .catch(error => logError('Failed to store a draft', error));
    }
    async function restoreValues(): Promise<void> {
      await draft.loadState();
      const { values } = draft.getState();
      if (values) {
        reset(values, { keepDefaultValues: true });
      }
    }

    restoreValues().catch(error => logError('Failed to read a draft', error));
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => storeValues(values),
    });
    return () => {
      unsubscribe();
      storeValues(null);
    };
  }, [activeOwner, services, subscribe, reset]);
}

export function useManualWalkForm(): ManualWalkForm {
  const { t } = useTranslation();
  const { services, walkHistory } = useRuntime();
  const { clock } = services;
  const showToast = useToast();
  const [schema] = useState(() => createManualWalkSchema(clock));
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: createDefaultValues(clock.getTimeMs()),
  });
  const { errors, isDirty } = form.formState;
  const { blockedExit, exitScreen } = useExitGuard(isDirty);
  useStoredDraft(form);

  const submitForm = useFormSubmit(form, async values => {
    const walk = createManualWalk(values, clock.getTimeZone());
    await walkHistory.addWalk(walk, { isShared: false });
    showToast(t('history.add.added'));
    exitScreen();
  });

  return {
    control: form.control,
    errorMessage: errors.root?.message,
    blockedExit,
    submitForm,
  };
}
