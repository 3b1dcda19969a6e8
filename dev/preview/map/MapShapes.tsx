import L from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import {
  MAP_PIN_SIZE,
  MapPinIcon,
} from '../../../src/components/map/MapPinIcon';
import {
  getAreaStyle,
  getDotStyle,
  getLineStyle,
  LINE_Z_INDEXES,
} from '../../../src/components/map/mapShapeStyles';
import { useTheme } from '../../../src/context/ThemeContext';
import type { MapDot, MapLine, MapPin } from '../../../src/services/map';
import type { Coordinate } from '../../../src/types/geo';
import { convertToLatLng } from './leafletGeometry';

// The Playwright fixtures locate shapes by the class names that are set here.

const OVERLAY_PANE_Z_INDEX = 400;

/** Returns the name of the pane that stacks `variant` as the phone's maps do. */
function getLinePane(map: L.Map, variant: MapLine['variant']): string {
  if (!map.getPane(variant)) {
    const zIndex = OVERLAY_PANE_Z_INDEX + LINE_Z_INDEXES[variant];
    map.createPane(variant).style.zIndex = String(zIndex);
  }
  return variant;
}

export function AreaShape({
  map,
  corners,
}: {
  map: L.Map;
  corners: Coordinate[];
}): null {
  const { colors } = useTheme();
  useEffect(() => {
    const { fillColor, strokeColor, strokeWidth } = getAreaStyle(colors);
    const layer = L.polygon(corners.map(convertToLatLng), {
      className: 'map-area',
      smoothFactor: 0,
      fillColor,
      fillOpacity: 1,
      color: strokeColor,
      weight: strokeWidth,
      interactive: false,
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, corners, colors]);
  return null;
}

export function LineShape({ map, line }: { map: L.Map; line: MapLine }): null {
  const { colors } = useTheme();
  useEffect(() => {
    const { color, width } = getLineStyle(line.variant, colors);
    const layer = L.polyline(line.coordinates.map(convertToLatLng), {
      className: `map-line ${line.variant}`,
      pane: getLinePane(map, line.variant),
      color,
      weight: width,
      interactive: false,
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, line, colors]);
  return null;
}

export function DotShape({ map, dot }: { map: L.Map; dot: MapDot }): null {
  const { colors } = useTheme();
  useEffect(() => {
    const { fillColor, strokeColor } = getDotStyle(dot.variant, colors);
    const layer = L.circle(convertToLatLng(dot.center), {
      className: `map-dot ${dot.variant}`,
      radius: dot.radiusM,
      fillColor,
      fillOpacity: 1,
      color: strokeColor,
      weight: 1,
      interactive: false,
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, dot, colors]);
  return null;
}

interface PinShapeProps {
  map: L.Map;
  pin: MapPin;
  onPress?(pinId: string): void;
}

export function PinShape({ map, pin, onPress }: PinShapeProps): ReactElement {
  const { colors } = useTheme();
  const [element] = useState(() => document.createElement('div'));
  const handleClick = useEffectEvent(() => onPress?.(pin.id));
  const isPressable =
    pin.variant === 'prayer' || pin.variant === 'answeredPrayer';

  useEffect(() => {
    const marker = L.marker(convertToLatLng(pin.coordinate), {
      icon: L.divIcon({
        className: `map-pin ${pin.variant}`,
        html: element,
        iconSize: [MAP_PIN_SIZE, MAP_PIN_SIZE],
      }),
      interactive: isPressable,
      keyboard: false,
    });
    marker.on('click', () => handleClick()).addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, pin, element, isPressable]);

  return createPortal(
    <MapPinIcon variant={pin.variant} count={pin.count} colors={colors} />,
    element,
  );
}
