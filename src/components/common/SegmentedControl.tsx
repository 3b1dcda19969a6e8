import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { radii, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Tab, TabList } from './Tabs';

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
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  // Otherwise each segment is as wide as its label needs, so that no word breaks.
  const hasEqualWidths = !isLargeText && !isNarrowScreen;

  return (
    <TabList style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tab
            key={option.value}
            isSelected={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualWidths && styles.equalSegment]}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </AppText>
            </View>
          </Tab>
        );
      })}
    </TabList>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: sizes.touchTarget,
      padding: spacing.xs,
    },
    equalSegment: { flexBasis: 0 },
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
