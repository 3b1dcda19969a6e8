import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import type { WalkEnd } from '../../history/TrackTimeline';
import type { AdjustmentForm } from '../../history/useAdjustmentForm';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { Touchable } from '../common/Touchable';

const WALK_ENDS = ['start', 'end'] as const;
const STEPS_MINUTES = [-10, -1, 1, 10];

/** Chooses the start or the end, and moves it. */
export function AdjustmentStepper({
  form,
}: {
  form: AdjustmentForm;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // A forgotten Finish is the usual reason to adjust a walk.
  const [selectedEnd, setSelectedEnd] = useState<WalkEnd>('end');
  const formatLabel = (end: WalkEnd): string =>
    t(`history.adjust.${end}`, { time: form.getTime(end) });
  useAnnouncement(formatLabel(selectedEnd));

  return (
    <View style={styles.stepper}>
      <SegmentedControl<WalkEnd>
        options={WALK_ENDS.map(end => ({
          value: end,
          label: formatLabel(end),
        }))}
        value={selectedEnd}
        onChange={setSelectedEnd}
      />
      <View style={styles.steps}>
        {STEPS_MINUTES.map(stepMinutes => {
          const count = Math.abs(stepMinutes);
          const isEarlier = stepMinutes < 0;
          const isDisabled = !form.canMoveEnd(selectedEnd, stepMinutes);
          return (
            <Touchable
              key={stepMinutes}
              isRepeatable
              disabled={isDisabled}
              accessibilityLabel={t(
                `history.adjust.${isEarlier ? 'earlier' : 'later'}`,
                { count },
              )}
              onPress={() => form.moveEnd(selectedEnd, stepMinutes)}
              style={[styles.step, isDisabled && styles.disabled]}
            >
              <AppText
                variant="figureSmall"
                color="primary"
                maxFontSizeMultiplier={1.3}
              >
                {`${isEarlier ? '−' : '+'}${count}`}
              </AppText>
              <AppText
                variant="caption"
                color="primary"
                maxFontSizeMultiplier={1.3}
              >
                {t('history.adjust.minutesUnit')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    stepper: { gap: spacing.sm },
    steps: { flexDirection: 'row', gap: spacing.sm },
    step: {
      flex: 1,
      minHeight: sizes.largeButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.primaryContainer,
    },
    disabled: { opacity: 0.45 },
  }),
);
