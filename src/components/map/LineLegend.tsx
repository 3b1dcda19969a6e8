import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { MapLine } from '../../services/map';
import { radii, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { getLineStyle } from './mapShapeStyles';

interface LineLegendProps {
  items: readonly { variant: MapLine['variant']; label: string }[];
}

export function LineLegend({ items }: LineLegendProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {items.map(({ variant, label }) => {
        const { color, width } = getLineStyle(variant, colors);
        return (
          <View key={variant} style={styles.item}>
            <View
              style={[styles.swatch, { height: width, backgroundColor: color }]}
            />
            <AppText variant="caption">{label}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 18, borderRadius: radii.pill },
});
