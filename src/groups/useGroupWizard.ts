import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { ApiError } from '../api/ApiError';
import { getErrorMessage } from '../api/getErrorMessage';
import { encodePolyline } from '../domain/polyline';
import { createBoundary } from './area';
import type { GroupDates } from './dates';
import { groupNameSchema } from './fieldSchemas';
import type { GroupDraftEditor } from './useGroupDraft';
import { useMembership } from './useMembership';
import { useOpenGroup } from './useOpenGroup';

export const WIZARD_STEPS = ['name', 'area', 'dates'] as const;

export type WizardStep = (typeof WIZARD_STEPS)[number];

interface GroupWizard {
  step: WizardStep;
  nameControl: Control<{ name: string }>;
  submitName(): Promise<void>;
  submitArea(): void;
  /** Opens the new group's invitation. A refused name returns to the first step, and other failures reject. */
  submitGroup(dates: GroupDates, includesPastWalks: boolean): Promise<void>;
}

/** The steps of starting a group. Going back returns to the previous one. */
export function useGroupWizard({
  draft,
  updateDraft,
  removeDraft,
}: GroupDraftEditor): GroupWizard {
  const navigation = useNavigation();
  const { createGroup } = useMembership();
  const openGroup = useOpenGroup();
  const [step, setStep] = useState<WizardStep>('name');
  // A repeated request with the same id creates no second group.
  const [id] = useState(() => createUuid());
  const form = useForm({
    resolver: standardSchemaResolver(groupNameSchema),
    defaultValues: { name: draft.name },
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft(values),
      }),
    [subscribe, updateDraft],
  );

  usePreventRemove(step !== 'name', ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      setStep(WIZARD_STEPS[WIZARD_STEPS.indexOf(step) - 1]);
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    step,
    nameControl: form.control,
    submitName: form.handleSubmit(() => {
      Keyboard.dismiss();
      setStep('area');
    }),
    submitArea: () => setStep('dates'),
    async submitGroup(dates, includesPastWalks) {
      try {
        const group = await createGroup({
          ...dates,
          ...groupNameSchema.parse(form.getValues()),
          id,
          boundary_polyline: encodePolyline(createBoundary(draft.area)),
          include_past_walks: includesPastWalks,
        });
        removeDraft();
        if (navigation.isFocused()) {
          openGroup(group.id, 'GroupInvite');
        }
      } catch (error) {
        if (!(error instanceof ApiError && error.field === 'name')) {
          throw error;
        }
        form.setError('name', { message: getErrorMessage(error) });
        setStep('name');
      }
    },
  };
}
