import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Town } from '../../api/generated';
import {
  buildTownsPath,
  getCoastlinePath,
  type IslandFrame,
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
  frame: IslandFrame;
  /** The diameter of a covered town, in points. */
  dotSize: number;
  /** Replaces the plain island under the towns. */
  land?: ReactNode;
}

/** Decorative, for the brand surface. Its view count does not depend on `towns`. */
export const IslandMap = memo(
  ({ towns = [], frame, dotSize, land }: IslandMapProps) => {
    const { colors } = useTheme();
    const { width, height, origin, pointsPerKm } = frame;
    const coveredPath = buildTownsPath(towns.filter(town => town.covered));
    const uncoveredPath = buildTownsPath(towns.filter(town => !town.covered));
    const dotSizeKm = dotSize / pointsPerKm;

    return (
      <View aria-hidden>
        <Svg
          width={width}
          height={height}
          viewBox={`${origin.x} ${origin.y} ${width / pointsPerKm} ${height / pointsPerKm}`}
        >
          {land ?? (
            <Path d={getCoastlinePath()} fill={colors.illustrationFront} />
          )}
          <G fill="none" strokeLinecap="round">
            <Path
              d={uncoveredPath}
              stroke={colors.brandTeal}
              strokeOpacity={land ? 0.7 : 0.3}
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
