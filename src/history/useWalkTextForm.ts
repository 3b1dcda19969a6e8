import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { useExitGuard, type BlockedExit } from '../hooks/useExitGuard';
import { walkTextSchema, type WalkTextValues } from '../prayer/walkTextSchemas';
import type { SavedWalk } from '../types/walk';
import { getErrorMessage } from '../api/getErrorMessage';
import { trimToNull } from '../utils/text';

interface WalkTextForm {
  control: Control<WalkTextValues>;
  /** Closes the screen once the text is stored. */
  submitForm(): Promise<void>;
  /** Non-null after an attempt to leave with text that could not be saved. */
  blockedExit: BlockedExit | null;
}

/** Edits the focus and note of `walk`. Leaving the screen or the app saves them too. */
export function useWalkTextForm(walk: SavedWalk): WalkTextForm {
  const { t } = useTranslation();
  const { walkHistory, services } = useRuntime();
  const showToast = useToast();
  const { control, formState, trigger, getValues, reset } = useForm({
    resolver: standardSchemaResolver(walkTextSchema),
    mode: 'onChange',
    values: { focus: walk.focus ?? '', note: walk.note ?? '' },
    // An edit from another phone must not replace text that is being typed.
    resetOptions: { keepDirtyValues: true },
  });
  const isDirty = Object.keys(formState.dirtyFields).length > 0;

  /** Returns whether the text was valid and is stored. */
  async function saveText(): Promise<boolean> {
    if (!(await trigger())) {
      return false;
    }
    const { focus, note } = getValues();
    try {
      await walkHistory.editWalk(walk.localId, {
        focus: trimToNull(focus),
        note: trimToNull(note),
      });
    } catch (error) {
      showToast(getErrorMessage(error));
      return false;
    }
    // A write can wait behind a download, and text typed meanwhile must be saved too.
    if (getValues('focus') !== focus || getValues('note') !== note) {
      return saveText();
    }
    reset({ focus, note }, { keepDirtyValues: false });
    showToast(t('history.detail.saved'));
    return true;
  }

  const saveDirtyText = useEffectEvent(() => {
    if (isDirty) {
      void saveText();
    }
  });
  useEffect(
    () => services.isForeground.subscribe(() => saveDirtyText()),
    [services],
  );

  const { blockedExit, exitScreen } = useExitGuard(isDirty, saveText);

  return {
    control,
    blockedExit,
    async submitForm() {
      if (!isDirty || (await saveText())) {
        exitScreen();
      }
    },
  };
}
