import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStylesHook } from '../../context/ThemeContext';
import { usePulse } from '../../hooks/usePulse';
import type { MapPadding } from '../../services/map';
import { radii } from '../../styles/theme';
import { MAP_PIN_SIZE } from '../map/MapPinIcon';

const PULSE_DURATION_MS = 1400;

/**
 * A ring at the centre of the map inside `padding`, where the camera holds the
 * position. Animating the pin would redraw a native marker's bitmap on each frame.
 */
export function PositionPulse({
  padding,
}: {
  padding: MapPadding;
}): ReactElement {
  const styles = useStyles();
  const progress = usePulse(PULSE_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.5 - 0.4 * progress.get(),
    transform: [{ scale: 0.7 + 0.6 * progress.get() }],
  }));

  return (
    <View testID="position-pulse" style={[styles.viewport, padding]}>
      <Animated.View style={[styles.ring, animatedStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    viewport: {
      position: 'absolute',
      left: 0,
      right: 0,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    ring: {
      width: MAP_PIN_SIZE,
      height: MAP_PIN_SIZE,
      borderWidth: 2,
      borderColor: colors.primary,
      borderRadius: radii.pill,
    },
  }),
);
