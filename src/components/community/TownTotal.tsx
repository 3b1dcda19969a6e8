import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Town } from '../../api/generated';
import { calculateTownProgress } from '../../community/townProgress';
import { spacing } from '../../styles/theme';
import { formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';
import { BrandFigure } from './BrandFigure';

interface TownTotalProps {
  towns: readonly Town[];
  caption: string;
}

export function TownTotal({ towns, caption }: TownTotalProps): ReactElement {
  const { t } = useTranslation();
  const { coveredCount, townCount } = calculateTownProgress(towns);

  return (
    <View accessible style={styles.total}>
      <BrandFigure
        value={formatInteger(coveredCount)}
        color="brandGold"
        suffix={t('community.ireland.progressSuffix', {
          townCount: formatInteger(townCount),
        })}
      />
      <AppText variant="caption" color="onBrandSurfaceMuted">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.sm },
});
