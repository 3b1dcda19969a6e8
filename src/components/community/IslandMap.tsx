import { memo, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Town } from '../../api/generated';
import {
  buildCoastlinePath,
  buildTownsPath,
  ISLAND_HEIGHT_KM,
  ISLAND_VIEW_BOX,
  ISLAND_WIDTH_KM,
} from '../../community/islandPaths';
import { useTheme } from '../../context/ThemeContext';

/** Two translucent circles under each covered town form its halo. */
const COVERED_TOWN_LAYERS = [
  { scale: 3.6, opacity: 0.1 },
  { scale: 2.1, opacity: 0.2 },
  { scale: 1, opacity: 1 },
];
const UNCOVERED_TOWN_SCALE = 0.6;

interface IslandMapProps {
  towns: readonly Town[] | undefined;
  height: number;
  /** The diameter of a covered town, in points. */
  dotSize: number;
}

/** Decorative, for the brand surface. Its view count does not depend on `towns`. */
export const IslandMap = memo(
  ({ towns = [], height, dotSize }: IslandMapProps) => {
    const { colors } = useTheme();
    const [coastlinePath] = useState(buildCoastlinePath);
    const coveredPath = buildTownsPath(towns.filter(town => town.covered));
    const pointsPerKm = height / ISLAND_HEIGHT_KM;
    const dotSizeKm = dotSize / pointsPerKm;

    return (
      <View aria-hidden>
        <Svg
          width={ISLAND_WIDTH_KM * pointsPerKm}
          height={height}
          viewBox={ISLAND_VIEW_BOX}
        >
          <Path d={coastlinePath} fill={colors.illustrationFront} />
          <G fill="none" strokeLinecap="round">
            <Path
              d={buildTownsPath(towns.filter(town => !town.covered))}
              stroke={colors.brandTeal}
              strokeOpacity={0.55}
              strokeWidth={dotSizeKm * UNCOVERED_TOWN_SCALE}
            />
            {COVERED_TOWN_LAYERS.map(({ scale, opacity }) => (
              <Path
                key={scale}
                d={coveredPath}
                stroke={colors.brandGold}
                strokeOpacity={opacity}
                strokeWidth={dotSizeKm * scale}
              />
            ))}
          </G>
        </Svg>
      </View>
    );
  },
);
