import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import { radii, spacing } from '../../styles/theme';
import { Hills } from './Hills';

interface BrandPanelProps extends ViewProps {
  hillHeight?: number;
}

/** A dark teal card with hills. Its text uses the `onBrandSurface` colours. */
export function BrandPanel({
  hillHeight = 56,
  style,
  children,
  ...viewProps
}: BrandPanelProps): ReactElement {
  return (
    <View style={[useStyles().panel, style]} {...viewProps}>
      <Hills height={hillHeight} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    panel: {
      gap: spacing.sm,
      padding: spacing.lg + spacing.xs,
      borderRadius: radii.card,
      overflow: 'hidden',
      backgroundColor: colors.brandSurface,
    },
  }),
);
