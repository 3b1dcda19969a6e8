import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import { floatingShadow, radii, spacing } from '../../styles/theme';

interface CardProps extends ViewProps {
  /** For use over a map. */
  isFloating?: boolean;
}

export function Card({
  isFloating = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isFloating && floatingShadow, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
  }),
);
