import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing, type ColorName } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  isDestructive?: boolean;
}

interface RowContentProps extends Omit<RowProps, 'title'> {
  title: ReactNode;
  trailing?: ReactNode;
}

export function getRowLabel({ title, subtitle }: RowProps): string {
  return subtitle === undefined ? title : `${title}, ${subtitle}`;
}

/** The layout that `LinkRow`, `SwitchRow` and `RadioRow` share. */
export function RowContent({
  title,
  subtitle,
  icon,
  iconColor = 'primary',
  isDestructive = false,
  trailing,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && !isLargeText && (
        <Icon name={icon} color={isDestructive ? 'error' : iconColor} />
      )}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'error' : 'text'}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
