import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.35}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    segment: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
    pill: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    selected: { backgroundColor: colors.surface },
  }),
);
