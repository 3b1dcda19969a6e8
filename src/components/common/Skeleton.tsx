import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStylesHook } from '../../context/ThemeContext';
import { usePulse } from '../../hooks/usePulse';
import { radii, spacing } from '../../styles/theme';

/** A loading placeholder with one block for each of `heights`. */
export function Skeleton({
  heights,
}: {
  heights: readonly number[];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pulse = usePulse(800);
  const opacity = useAnimatedStyle(() => ({
    opacity: 0.9 - 0.4 * pulse.get(),
  }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, opacity]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    container: { gap: spacing.md },
    block: { borderRadius: radii.card, backgroundColor: colors.border },
  }),
);
