import { type ReactElement, useMemo, useState } from 'react';
import { useTheme } from '../../context/ThemeContext';
import {
  type MapCamera,
  type MapViewProps,
  MAX_MAP_DOTS,
  MAX_MAP_LINES,
  MAX_MAP_PINS,
} from '../../services/map';
import { hasMapsApiKey } from '../config';
import { useStableCallback } from '../useStableCallback';
import { GoogleMap } from './GoogleMap';
import { type CameraPosition, resolveCamera, type Size } from './mapCamera';
import { SvgMap } from './SvgMap';

export interface MapContentProps extends Omit<
  MapViewProps,
  'accessibilityLabel' | 'isInteractive'
> {
  size: Size;
}

interface PanOrigin {
  camera: MapCamera;
  target: CameraPosition;
}

export function MapContent({
  size,
  camera,
  lines = [],
  pins = [],
  dots = [],
  area = [],
  padding = { top: 0, bottom: 0 },
  ...callbacks
}: MapContentProps): ReactElement {
  const { isDark } = useTheme();
  const visibleHeight = Math.max(1, size.height - padding.top - padding.bottom);
  const visibleSize = useMemo(
    () => ({ width: size.width, height: visibleHeight }),
    [size.width, visibleHeight],
  );
  const fittedTarget = useMemo(
    () => resolveCamera(camera, visibleSize),
    [camera, visibleSize],
  );
  // A change of size or padding fits the camera again, unless the user has moved the map since.
  const [panOrigin, setPanOrigin] = useState<PanOrigin | null>(null);
  const target = panOrigin?.camera === camera ? panOrigin.target : fittedTarget;

  const onUserPan = useStableCallback(() => {
    setPanOrigin({ camera, target });
    callbacks.onUserPan?.();
  });
  const onBoundsChange = useStableCallback(callbacks.onBoundsChange);
  const onLinePress = useStableCallback(callbacks.onLinePress);
  const onPinPress = useStableCallback(callbacks.onPinPress);
  const onMapPress = useStableCallback(callbacks.onMapPress);

  // The Google Maps SDK crashes natively without an API key.
  const Renderer = hasMapsApiKey() ? GoogleMap : SvgMap;
  return (
    <Renderer
      // Android reads `userInterfaceStyle` only when the map is created.
      key={isDark ? 'dark' : 'light'}
      target={target}
      visibleSize={visibleSize}
      padding={padding}
      // iOS keeps drawing a polyline whose coordinates became empty.
      lines={lines
        .filter(line => line.coordinates.length > 1)
        .slice(-MAX_MAP_LINES)}
      pins={pins.slice(-MAX_MAP_PINS)}
      dots={dots.slice(-MAX_MAP_DOTS)}
      area={area}
      onUserPan={onUserPan}
      onBoundsChange={onBoundsChange}
      onLinePress={callbacks.onLinePress && onLinePress}
      onPinPress={onPinPress}
      onMapPress={onMapPress}
    />
  );
}
