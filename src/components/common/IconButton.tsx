import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import {
  floatingShadow,
  radii,
  sizes,
  type ColorName,
} from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  /** For use over a map. */
  isFloating?: boolean;
  /** See `Touchable`. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isFloating = false,
  isRepeatable,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        isFloating && styles.floating,
        isFloating && isDark && styles.outlined,
        style,
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    floating: {
      ...floatingShadow,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    // A shadow is not visible on the dark map.
    outlined: { borderColor: colors.controlBorder },
  }),
);
