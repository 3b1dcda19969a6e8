import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing, type ColorName } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  iconColor?: ColorName;
  onPress(): void;
}

export function FloatingButton({
  label,
  icon,
  iconColor = 'highlight',
  onPress,
}: FloatingButtonProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.target}
    >
      <Card
        isFloating
        style={[styles.pill, isDark && { borderColor: colors.controlBorder }]}
      >
        <Icon name={icon} color={iconColor} />
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
