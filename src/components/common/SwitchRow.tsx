import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook } from '../../context/ThemeContext';
import { radii } from '../../styles/theme';
import { getRowLabel, RowContent, type RowProps } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives one large target and one label. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={getRowLabel(rowProps)}
      onPress={() => onChange(!value)}
    >
      <RowContent
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <Animated.View
              style={[styles.thumb, value && styles.thumbOn, thumbPosition]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: radii.pill,
      backgroundColor: colors.controlBorder,
    },
    thumbOn: { backgroundColor: colors.onPrimary },
  }),
);
