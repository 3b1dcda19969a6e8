import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Town } from '../../api/generated';
import { fitIslandFrame, locateTown } from '../../community/islandPaths';
import { ROUTE_WINDOW_DAYS } from '../../community/queries';
import { findLabelledTown, placeTownLabels } from '../../community/townLabels';
import { getTownCenter } from '../../community/townProgress';
import { calculateBounds } from '../../domain/geometry';
import { AppText } from '../common/AppText';
import { CountyLand } from './CountyLand';
import { IslandMap } from './IslandMap';
import { TownPicker } from './TownPicker';
import { TownTotal } from './TownTotal';

const MAP_HEIGHT_FRACTION = 0.38;
const MAP_MARGIN_KM = 9;
const DOT_SIZE = 7;

interface CountySummaryProps {
  allTowns: readonly Town[];
  /** The county's towns. Must not be empty. */
  towns: readonly Town[];
  onTownPress(town: Town): void;
}

export function CountySummary({
  allTowns,
  towns,
  onTownPress,
}: CountySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const frame = useMemo(
    () =>
      fitIslandFrame(
        { width, height: Math.round(height * MAP_HEIGHT_FRACTION) },
        calculateBounds(towns.map(getTownCenter)),
        MAP_MARGIN_KM,
      ),
    [towns, width, height],
  );
  const labels = placeTownLabels(towns, frame);
  const unobscuredTowns = towns.filter(
    town => !findLabelledTown(labels, locateTown(town, frame)),
  );

  return (
    <>
      <TownPicker
        accessibilityLabel={t('community.ireland.countyLabel')}
        towns={towns}
        frame={frame}
        labels={labels}
        onTownPress={onTownPress}
      >
        <IslandMap
          land={
            <CountyLand
              allTowns={allTowns}
              county={towns[0].county}
              frame={frame}
            />
          }
          towns={unobscuredTowns}
          frame={frame}
          dotSize={DOT_SIZE}
        />
        {labels.map(({ town, ...position }) => (
          <AppText
            key={town.id}
            variant="small"
            color={town.covered ? 'onBrandSurface' : 'onBrandSurfaceMuted'}
            align="center"
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.label, position]}
          >
            {town.name}
          </AppText>
        ))}
      </TownPicker>
      <TownTotal
        towns={towns}
        caption={
          towns.every(town => town.covered)
            ? t('community.ireland.countyComplete')
            : t('community.ireland.countyPeriod', { days: ROUTE_WINDOW_DAYS })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
