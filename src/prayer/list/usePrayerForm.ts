import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';
import { getErrorMessage } from '../../api/getErrorMessage';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import type { Prayer } from '../../types/prayer';
import { isJsonEqual } from '../../utils/isJsonEqual';
import { createAnswerFieldValue, parseAnswerField } from '../answerForm';
import { editPrayerSchema } from './prayerFormSchemas';
import { cleanPrayerText } from './prayerText';

interface PrayerForm {
  control: Control<z.infer<typeof editPrayerSchema>>;
  isDirty: boolean;
  /** Resolves with whether the values were valid and are stored. */
  saveForm(): Promise<boolean>;
}

/** Saves only the fields that were changed, so that another phone's edit of the others survives. */
export function usePrayerForm(currentPrayer: Prayer): PrayerForm {
  const { t } = useTranslation();
  const { prayerList } = useRuntime();
  const showToast = useToast();
  const [prayer] = useState(currentPrayer);
  const { control, formState, trigger, getValues } = useForm({
    resolver: standardSchemaResolver(editPrayerSchema),
    mode: 'onChange',
    defaultValues: {
      text: prayer.text,
      answer: createAnswerFieldValue(prayer.answer),
    },
  });

  async function saveForm(): Promise<boolean> {
    if (!(await trigger(undefined, { shouldFocus: true }))) {
      return false;
    }
    const text = cleanPrayerText(getValues('text'));
    const answer = parseAnswerField(getValues('answer'));
    try {
      await prayerList.editPrayer(prayer.id, {
        ...(text !== prayer.text && { text }),
        ...(!isJsonEqual(answer, prayer.answer) && { answer }),
      });
    } catch (error) {
      showToast(getErrorMessage(error));
      return false;
    }
    if (Boolean(answer) !== Boolean(prayer.answer)) {
      showToast(t(answer ? 'prayer.edit.answered' : 'prayer.edit.reopened'));
    }
    return true;
  }

  return { control, isDirty: formState.isDirty, saveForm };
}
