import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useRuntime } from '../../context/RuntimeContext';
import { createStylesHook } from '../../context/ThemeContext';
import { spacing, typography } from '../../styles/theme';
import type { Prayer } from '../../types/prayer';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const DRAG_DELAY_MS = 300;
const LINE_COUNT = 2;
const MAX_FONT_SCALE = 1.6;

interface ReorderRowProps {
  prayer: Prayer;
  height: number;
  isSelected: boolean;
  onSelect(id: string): void;
}

/** All rows have one height, so that the list can scroll to a row that it has not rendered. */
export function useReorderRowHeight(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const textHeight = LINE_COUNT * typography.body.lineHeight * fontScale;
  return Math.ceil(textHeight) + spacing.xl;
}

export const ReorderRow = memo(
  ({ prayer, height, isSelected, onSelect }: ReorderRowProps): ReactElement => {
    const styles = useStyles();
    const { playHaptic } = useRuntime().services;
    const startDrag = useReorderableDrag();

    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={prayer.text}
        delayLongPress={DRAG_DELAY_MS}
        onPress={() => onSelect(prayer.id)}
        onLongPress={() => {
          playHaptic('marker');
          onSelect(prayer.id);
          startDrag();
        }}
        style={[styles.target, { height }]}
      >
        <Card style={[styles.card, isSelected && styles.selected]}>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'textMuted'}
          />
          <AppText
            numberOfLines={LINE_COUNT}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.text}
          >
            {prayer.text}
          </AppText>
          <Icon name="drag-horizontal-variant" color="textMuted" />
        </Card>
      </Touchable>
    );
  },
);

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    card: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: 0,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    text: { flex: 1 },
  }),
);
