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
    <View style={[styles.container, { top: top + HEADER_CLEARANCE }]}>
      <View role="alert" style={styles.toast}>
        <AppText color="background">{message}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      maxWidth: '100%',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      // Separates it from the brand surface, which is as dark.
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.sheet,
      backgroundColor: colors.text,
    },
  }),
);
