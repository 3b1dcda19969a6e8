import { memo, useEffect, useState } from 'react';
import { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import { MapPinIcon } from '../../components/map/MapPinIcon';
import {
  getAreaStyle,
  getDotStyle,
  getLineStyle,
  LINE_Z_INDEXES,
} from '../../components/map/mapShapeStyles';
import { useTheme } from '../../context/ThemeContext';
import type { MapDot, MapLine, MapPin } from '../../services/map';
import type { Coordinate } from '../../types/geo';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** iOS rasterises a tracked marker on every frame, so tracking ends once the icon is drawn. */
const PIN_TRACKING_MS = 1000;

interface GoogleLineProps {
  line: MapLine;
  onPress?(lineId: string): void;
}

interface GooglePinProps {
  /** The icon is rasterised once, so a new `variant` or `count` needs a new key. */
  pin: MapPin;
  onPress(pinId: string): void;
}

export const GoogleArea = memo(({ corners }: { corners: Coordinate[] }) => (
  <Polygon
    coordinates={corners}
    tappable={false}
    {...getAreaStyle(useTheme().colors)}
  />
));

export const GoogleDot = memo(({ dot }: { dot: MapDot }) => (
  <Circle
    center={dot.center}
    radius={dot.radiusM}
    {...getDotStyle(dot.variant, useTheme().colors)}
  />
));

export const GoogleLine = memo(({ line, onPress }: GoogleLineProps) => {
  const { color, width } = getLineStyle(line.variant, useTheme().colors);
  return (
    <Polyline
      coordinates={line.coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={LINE_Z_INDEXES[line.variant]}
      tappable={onPress !== undefined}
      onPress={event => {
        // On Android this event has no `action`, so the map would take it for its own.
        event.stopPropagation();
        onPress?.(line.id);
      }}
    />
  );
});

export const GooglePin = memo(({ pin, onPress }: GooglePinProps) => {
  const { colors } = useTheme();
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), PIN_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={pin.coordinate}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={() => onPress(pin.id)}
    >
      <MapPinIcon variant={pin.variant} count={pin.count} colors={colors} />
    </Marker>
  );
});
