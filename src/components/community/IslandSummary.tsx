import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Town } from '../../api/generated';
import { fitIslandFrame } from '../../community/islandPaths';
import { ROUTE_WINDOW_DAYS } from '../../community/queries';
import type { CountyProgress } from '../../community/townProgress';
import { IslandMap } from './IslandMap';
import { TownPicker } from './TownPicker';
import { TownTotal } from './TownTotal';

const ISLAND_HEIGHT_FRACTION = 0.42;
const DOT_SIZE_FRACTION = 0.012;

interface IslandSummaryProps {
  towns: readonly Town[] | undefined;
  counties: readonly CountyProgress[];
  onCountyPress(county: string): void;
}

export function IslandSummary({
  towns,
  counties,
  onCountyPress,
}: IslandSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const frame = useMemo(
    () => fitIslandFrame({ width, height: height * ISLAND_HEIGHT_FRACTION }),
    [width, height],
  );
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
    <>
      <TownPicker
        accessibilityLabel={t('community.ireland.islandLabel')}
        towns={towns ?? []}
        frame={frame}
        onTownPress={town => onCountyPress(town.county)}
      >
        <IslandMap
          towns={towns}
          frame={frame}
          dotSize={frame.height * DOT_SIZE_FRACTION}
        />
      </TownPicker>
      {towns && (
        <TownTotal
          towns={towns}
          caption={
            reachedCount === 0 ? t('community.ireland.empty') : reachText
          }
        />
      )}
    </>
  );
}
