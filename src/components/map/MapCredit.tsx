import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles/theme';
import { StreetCredit } from './StreetCredit';

/** `StreetCredit`, for use over a map. */
export function MapCredit({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.label, { backgroundColor: colors.mapLand }, style]}>
      <StreetCredit maxFontSizeMultiplier={1} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    pointerEvents: 'none',
  },
  text: { fontSize: 10, lineHeight: 12 },
});
