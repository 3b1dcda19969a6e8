import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  createStreetDrawing,
  type StreetDrawing,
} from '../../groups/streetDrawing';
import type { StreetList } from '../../groups/streets';
import { useSlicedQuery } from '../../groups/useSlicedQuery';
import { StreetCredit } from '../map/StreetCredit';

/** In drawing units, as are the stroke widths. */
const MARGIN = 16;
const MIN_STROKE_WIDTH = 3.5;
const MAX_STROKE_WIDTH = 7;
const STREET_WIDTH_M = 14;
const NETWORK_STROKE_SCALE = 0.5;
/** Two translucent strokes under the completed streets form their glow. */
const COMPLETED_LAYERS = [
  { scale: 4, opacity: 0.07 },
  { scale: 2.3, opacity: 0.13 },
  { scale: 1, opacity: 1 },
];

function DrawingSvg({ drawing }: { drawing: StreetDrawing }): ReactElement {
  const { colors } = useTheme();
  const { width, height, metersPerUnit, networkPath, completedPath } = drawing;
  const strokeWidth = Math.min(
    MAX_STROKE_WIDTH,
    Math.max(MIN_STROKE_WIDTH, STREET_WIDTH_M / metersPerUnit),
  );

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-MARGIN} ${-MARGIN} ${width + 2 * MARGIN} ${height + 2 * MARGIN}`}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={networkPath}
          stroke={colors.brandTeal}
          strokeOpacity={0.5}
          strokeWidth={strokeWidth * NETWORK_STROKE_SCALE}
        />
        {COMPLETED_LAYERS.map(({ scale, opacity }) => (
          <Path
            key={scale}
            d={completedPath}
            stroke={colors.brandGold}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth * scale}
          />
        ))}
      </G>
    </Svg>
  );
}

interface StreetPictureProps {
  streetList: StreetList | undefined;
  height: number;
}

/** Decorative, for the brand surface. Its view count does not depend on the streets. */
export const StreetPicture = memo(
  ({ streetList, height }: StreetPictureProps) => {
    const { data: drawing } = useSlicedQuery(
      ['streetDrawing', streetList?.completedKey],
      streetList && (slicer => createStreetDrawing(streetList.streets, slicer)),
    );
    return (
      <View aria-hidden>
        <View style={{ height }}>
          {drawing && <DrawingSvg drawing={drawing} />}
        </View>
        <StreetCredit color="onBrandSurfaceMuted" style={styles.credit} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  credit: { fontSize: 10, opacity: 0.75 },
});
