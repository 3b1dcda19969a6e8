import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { createOutlinePath } from '../../history/outlinePath';
import { radii } from '../../styles/theme';
import type { WalkSource } from '../../types/walk';
import { Icon, type IconName } from '../common/Icon';

const TILE_SIZE = 60;
const DRAWING_SIZE = 42;
const VIEW_BOX = `${-TILE_SIZE / 2} ${-TILE_SIZE / 2} ${TILE_SIZE} ${TILE_SIZE}`;

interface TrackOutlineProps {
  outline: readonly string[];
  source: WalkSource;
}

export function getNoRouteIcon(source: WalkSource): IconName {
  return source === 'manual' ? 'hands-pray' : 'map-marker-off-outline';
}

export const TrackOutline = memo(
  ({ outline, source }: TrackOutlineProps): ReactElement => {
    const { colors } = useTheme();
    return (
      <View
        aria-hidden
        style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
      >
        {outline.length === 0 ? (
          <Icon name={getNoRouteIcon(source)} color="primary" />
        ) : (
          <Svg width={TILE_SIZE} height={TILE_SIZE} viewBox={VIEW_BOX}>
            <Path
              d={createOutlinePath(outline, DRAWING_SIZE)}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.25}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
