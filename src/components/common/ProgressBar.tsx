import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, type ColorName } from '../../styles/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: the text beside it must state the value. */
export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'border',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${fraction * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
