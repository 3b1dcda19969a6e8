import { memo, type ReactElement, useMemo } from 'react';
import { Circle, G, Polyline } from 'react-native-svg';
import irelandOutline from '../../assets/ireland-outline.json';
import {
  getAreaStyle,
  getDotStyle,
  getLineStyle,
  LINE_ORDER,
} from '../../components/map/mapShapeStyles';
import { useTheme } from '../../context/ThemeContext';
import { applyOffset } from '../../domain/geometry';
import type { MapDot } from '../../services/map';
import type { Coordinate } from '../../types/geo';
import { type CameraPosition, projectCoordinate } from './mapCamera';
import type { MapRendererProps } from './types';

const PROJECTION_ZOOM = 14;

/** Native paths hold 32-bit floats, so the projection's centre follows the camera in steps. */
const PROJECTION_STEP_DEGREES = 5;

/** The outline is too coarse for a closer view. */
const MAX_COASTLINE_ZOOM = 11;
const COASTLINE_WIDTH = 1;

const COASTLINE = irelandOutline[0].map(([longitude, latitude]) => ({
  latitude,
  longitude,
}));

interface SvgShapeProps {
  coordinates: readonly Coordinate[];
  projection: CameraPosition;
  fill?: string;
}

/** Inherits its stroke, so that a camera move updates only the groups around it. */
const SvgShape = memo(
  ({ coordinates, projection, fill = 'none' }: SvgShapeProps) => {
    const points = coordinates.map(coordinate => {
      const { x, y } = projectCoordinate(coordinate, projection);
      return `${x.toFixed(2)},${y.toFixed(2)}`;
    });
    return <Polyline points={points.join(' ')} fill={fill} />;
  },
);

const SvgDot = memo(
  ({ dot, projection }: { dot: MapDot; projection: CameraPosition }) => {
    const { fillColor, strokeColor } = getDotStyle(
      dot.variant,
      useTheme().colors,
    );
    const center = projectCoordinate(dot.center, projection);
    const edge = projectCoordinate(
      applyOffset(dot.center, { x: 0, y: dot.radiusM }),
      projection,
    );
    return (
      <Circle
        cx={center.x}
        cy={center.y}
        r={center.y - edge.y}
        fill={fillColor}
        stroke={strokeColor}
      />
    );
  },
);

function roundToStep(degrees: number): number {
  return (
    Math.round(degrees / PROJECTION_STEP_DEGREES) * PROJECTION_STEP_DEGREES
  );
}

interface SvgMapShapesProps extends Pick<
  MapRendererProps,
  'lines' | 'dots' | 'area'
> {
  position: CameraPosition;
}

/** Draws `position.center` at (0, 0). */
export function SvgMapShapes({
  lines,
  dots,
  area,
  position,
}: SvgMapShapesProps): ReactElement {
  const { colors } = useTheme();
  const latitude = roundToStep(position.center.latitude);
  const longitude = roundToStep(position.center.longitude);
  const projection = useMemo(
    () => ({ center: { latitude, longitude }, zoom: PROJECTION_ZOOM }),
    [latitude, longitude],
  );
  const offset = projectCoordinate(projection.center, position);
  const scale = 2 ** (position.zoom - PROJECTION_ZOOM);
  const areaStyle = getAreaStyle(colors);
  const areaRing = useMemo(() => [...area, ...area.slice(0, 1)], [area]);

  return (
    <G
      transform={[scale, 0, 0, scale, offset.x, offset.y]}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {position.zoom <= MAX_COASTLINE_ZOOM && (
        <G stroke={colors.controlBorder} strokeWidth={COASTLINE_WIDTH / scale}>
          <SvgShape
            coordinates={COASTLINE}
            projection={projection}
            fill={colors.mapRoad}
          />
        </G>
      )}
      {area.length > 2 && (
        <G
          stroke={areaStyle.strokeColor}
          strokeWidth={areaStyle.strokeWidth / scale}
        >
          <SvgShape
            coordinates={areaRing}
            projection={projection}
            fill={areaStyle.fillColor}
          />
        </G>
      )}
      <G strokeWidth={1 / scale}>
        {dots.map(dot => (
          <SvgDot key={dot.id} dot={dot} projection={projection} />
        ))}
      </G>
      {LINE_ORDER.map(variant => {
        const { color, width } = getLineStyle(variant, colors);
        return (
          <G key={variant} stroke={color} strokeWidth={width / scale}>
            {lines
              .filter(line => line.variant === variant)
              .map(line => (
                <SvgShape
                  key={line.id}
                  coordinates={line.coordinates}
                  projection={projection}
                />
              ))}
          </G>
        );
      })}
    </G>
  );
}
