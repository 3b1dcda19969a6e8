import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Town } from '../../api/generated';
import { ROUTE_WINDOW_DAYS } from '../../community/queries';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/theme';
import { IslandMap } from './IslandMap';
import { TownTotal } from './TownTotal';

export function CountySummary({
  towns,
}: {
  towns: readonly Town[];
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.summary}>
      {!isLargeText && <IslandMap towns={towns} height={140} dotSize={3} />}
      {towns.length > 0 && (
        <TownTotal
          towns={towns}
          caption={
            towns.every(town => town.covered)
              ? t('community.ireland.countyComplete')
              : t('community.ireland.countyPeriod', { days: ROUTE_WINDOW_DAYS })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
