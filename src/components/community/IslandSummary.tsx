import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Town } from '../../api/generated';
import { ROUTE_WINDOW_DAYS } from '../../community/queries';
import type { CountyProgress } from '../../community/townProgress';
import { spacing } from '../../styles/theme';
import { IslandMap } from './IslandMap';
import { TownTotal } from './TownTotal';

const ISLAND_HEIGHT_FRACTION = 0.42;
const DOT_SIZE_FRACTION = 0.012;

interface IslandSummaryProps {
  towns: readonly Town[] | undefined;
  counties: readonly CountyProgress[];
}

export function IslandSummary({
  towns,
  counties,
}: IslandSummaryProps): ReactElement {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * ISLAND_HEIGHT_FRACTION;
  const reachedCount = counties.filter(
    county => county.coveredCount > 0,
  ).length;
  const reachText = t(
    reachedCount === counties.length
      ? 'community.ireland.fullReach'
      : 'community.ireland.reach',
    { reachedCount, countyCount: counties.length, days: ROUTE_WINDOW_DAYS },
  );

  return (
    <View style={styles.summary}>
      <View style={styles.island}>
        <IslandMap
          towns={towns}
          height={height}
          dotSize={height * DOT_SIZE_FRACTION}
        />
      </View>
      {towns && (
        <TownTotal
          towns={towns}
          caption={
            reachedCount === 0 ? t('community.ireland.empty') : reachText
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingBottom: spacing.lg },
  island: { alignItems: 'center' },
});
