import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/theme';
import { Button } from '../common/Button';

interface WalkControlsProps {
  isPaused: boolean;
  onFinish(): void;
}

export function WalkControls({
  isPaused,
  onFinish,
}: WalkControlsProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const showsIcons = !useIsLargeText();
  const toggleIcon = isPaused ? 'play' : 'pause';

  return (
    <View style={styles.row}>
      <Button
        label={t(isPaused ? 'walk.active.resume' : 'walk.active.pause')}
        icon={showsIcons ? toggleIcon : undefined}
        onPress={isPaused ? recorder.resumeWalk : recorder.pauseWalk}
        style={styles.toggle}
      />
      <Button
        label={t('walk.active.finish')}
        icon={showsIcons ? 'check' : undefined}
        variant="secondary"
        onPress={onFinish}
        style={styles.finish}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  toggle: { flexGrow: 3, paddingHorizontal: spacing.md },
  finish: { flexGrow: 1, paddingHorizontal: spacing.md },
});
