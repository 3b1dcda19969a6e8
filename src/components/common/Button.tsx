import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing, type ColorName } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  text: 'primary',
  danger: 'onError',
  dangerText: 'error',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLarge?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** See `Touchable`. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge = false,
  isLoading = false,
  isDisabled = false,
  isRepeatable,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isLarge && styles.large,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={isLarge ? 'heading' : 'subheading'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
    },
    primary: { backgroundColor: colors.primary },
    secondary: { borderWidth: 1, borderColor: colors.controlBorder },
    text: { minHeight: sizes.touchTarget },
    danger: { backgroundColor: colors.error },
    dangerText: { minHeight: sizes.touchTarget },
    large: { minHeight: sizes.largeButton },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1 },
  }),
);
