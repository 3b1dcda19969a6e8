import { memo } from 'react';
import {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import type { Town } from '../../api/generated';
import { listCountyPolygons } from '../../community/countyShape';
import {
  buildPolygonsPath,
  buildTownsPath,
  getCoastlinePath,
  type IslandFrame,
} from '../../community/islandPaths';
import { filterByCounty } from '../../community/townProgress';
import { useTheme } from '../../context/ThemeContext';

/** Rounds the county's corners. */
const EDGE_WIDTH_KM = 1.5;
/** The coastline omits small islands, so each town has at least this much land. */
const MIN_LAND_DIAMETER_KM = 3;
const FADE_STOPS = [
  { offset: 0, stopOpacity: 1 },
  { offset: 0.2, stopOpacity: 0.6 },
  { offset: 0.8, stopOpacity: 0.6 },
  { offset: 1, stopOpacity: 1 },
];

interface CountyLandProps {
  allTowns: readonly Town[];
  county: string;
  frame: IslandFrame;
}

/** The SVG elements of a bright county on a dim island, without a border line. */
export const CountyLand = memo(
  ({ allTowns, county, frame }: CountyLandProps) => {
    const { colors } = useTheme();
    const landColor = colors.illustrationFront;

    return (
      <>
        <Defs>
          <ClipPath id="land">
            <Path d={getCoastlinePath()} />
          </ClipPath>
          <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
            {FADE_STOPS.map(stop => (
              <Stop
                key={stop.offset}
                stopColor={colors.brandSurface}
                {...stop}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Path d={getCoastlinePath()} fill={landColor} />
        <Rect
          {...frame.origin}
          width={frame.width / frame.pointsPerKm}
          height={frame.height / frame.pointsPerKm}
          fill="url(#fade)"
        />
        <G
          fill={landColor}
          stroke={landColor}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d={buildPolygonsPath(listCountyPolygons(allTowns, county))}
            strokeWidth={EDGE_WIDTH_KM}
            clipPath="url(#land)"
          />
          <Path
            d={buildTownsPath(filterByCounty(allTowns, county))}
            strokeWidth={MIN_LAND_DIAMETER_KM}
          />
        </G>
      </>
    );
  },
);
