import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';

const HEADER_CLEARANCE = sizes.button + spacing.lg;

/** Appears below the header, clear of Back, the keyboard and the screen's main action. */
export function Toast({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="alert" style={[styles.toast, { top: top + HEADER_CLEARANCE }]}>
      <AppText color="background">{message}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.text,
      pointerEvents: 'none',
    },
  }),
);
