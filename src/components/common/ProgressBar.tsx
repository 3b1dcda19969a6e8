import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import { radii } from '../../styles/theme';

/** Decorative: the text beside it must state the value. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: radii.pill,
      overflow: 'hidden',
      backgroundColor: colors.border,
    },
    fill: {
      height: '100%',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  }),
);
