import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdjustmentForm } from '../../history/useAdjustmentForm';
import { sizes } from '../../styles/theme';
import type { Adjustment, FinishedWalk } from '../../types/walk';
import { useProvisionalScore } from '../../walks/useProvisionalScore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { TextLink } from '../common/TextLink';
import { UnsavedChangesSheet } from '../common/UnsavedChangesSheet';
import { AdjustmentMap } from './AdjustmentMap';
import { AdjustmentStepper } from './AdjustmentStepper';
import { WalkFigures } from './WalkFigures';

interface AdjustWalkFormProps {
  header: ReactNode;
  /** Its track must have point times. */
  walk: FinishedWalk;
  onSave(adjustment: Adjustment | null): Promise<void>;
}

export function AdjustWalkForm({
  header,
  walk,
  onSave,
}: AdjustWalkFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useAdjustmentForm(walk, onSave);
  const { arrival, cuts, recordedPaths } = form;
  const { paths, ...range } = form.preview;
  const { points } = useProvisionalScore({ ...walk, ...range });
  const hasCuts = cuts.start > 0 || cuts.end > 0;

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('history.detail.save')}
          isDisabled={!form.isDirty}
          isLoading={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      {recordedPaths.length > 0 && (
        <AdjustmentMap recordedPaths={recordedPaths} selectedPaths={paths} />
      )}
      <AdjustmentStepper form={form} />
      <WalkFigures walk={{ ...walk, ...range, points }} />
      {/* One item at a time, at one height, so that the buttons above stay under the thumb. */}
      <View style={styles.shortcut}>
        {hasCuts && (
          <TextLink label={t('history.adjust.undo')} onPress={form.clearCuts} />
        )}
        {!hasCuts && arrival && (
          <TextLink
            label={t('history.adjust.endAtArrival', { time: arrival.time })}
            onPress={arrival.moveEnd}
          />
        )}
        {!hasCuts && !arrival && (
          <AppText variant="caption" color="textMuted">
            {t('history.adjust.reassurance')}
          </AppText>
        )}
      </View>
      <UnsavedChangesSheet
        blockedExit={form.blockedExit}
        message={t('history.adjust.unsavedMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcut: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
