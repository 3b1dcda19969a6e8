import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface MoveButtonsProps {
  /** -1 while no row is selected. */
  index: number;
  rowCount: number;
  onMove(toIndex: number): void;
}

export function MoveButtons({
  index,
  rowCount,
  onMove,
}: MoveButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastIndex = rowCount - 1;
  const moves = [
    { name: 'top', icon: 'arrow-collapse-up', toIndex: 0 },
    { name: 'up', icon: 'arrow-up', toIndex: Math.max(0, index - 1) },
    {
      name: 'down',
      icon: 'arrow-down',
      toIndex: Math.min(index + 1, lastIndex),
    },
    { name: 'bottom', icon: 'arrow-collapse-down', toIndex: lastIndex },
  ] as const;

  return (
    <View style={styles.row}>
      {moves.map(({ name, icon, toIndex }) => {
        const label = t(`prayer.reorder.${name}`);
        const isDisabled = index < 0 || toIndex === index;
        return (
          <Touchable
            key={name}
            isRepeatable
            accessibilityLabel={label}
            disabled={isDisabled}
            onPress={() => onMove(toIndex)}
            style={[styles.button, isDisabled && styles.disabled]}
          >
            <Icon name={icon} color="primary" />
            <AppText variant="small" maxFontSizeMultiplier={1.4}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    button: {
      flex: 1,
      minHeight: sizes.button,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    disabled: { opacity: 0.45 },
  }),
);
