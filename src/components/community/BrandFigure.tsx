import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';

interface BrandFigureProps {
  value: string;
  /** Continues the sentence that `value` starts. */
  suffix: string;
  color: 'brandGold' | 'onBrandSurface';
}

export function BrandFigure({
  value,
  suffix,
  color,
}: BrandFigureProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="figure" color={color}>
        {value}
      </AppText>
      <AppText color="onBrandSurface" style={styles.suffix}>
        {suffix}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  suffix: { flexShrink: 1 },
});
