import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTheme } from '../../../src/context/ThemeContext';
import {
  MAX_MAP_DOTS,
  MAX_MAP_LINES,
  MAX_MAP_PINS,
  type MapLine,
  type MapViewProps,
} from '../../../src/services/map';
import { addBaseMap } from './baseMap';
import {
  clampPadding,
  convertToLatLng,
  getVisibleBounds,
  moveCamera,
} from './leafletGeometry';
import { AreaShape, DotShape, LineShape, PinShape } from './MapShapes';

const LINE_PRESS_TOLERANCE_PX = 16;

function findPressedLine(
  map: L.Map,
  lines: readonly MapLine[],
  pressPoint: L.Point,
): MapLine | undefined {
  let pressedLine: MapLine | undefined;
  let minDistancePx = LINE_PRESS_TOLERANCE_PX;
  for (const line of lines) {
    const points = line.coordinates.map(coordinate =>
      map.latLngToLayerPoint(convertToLatLng(coordinate)),
    );
    for (let index = 1; index < points.length; index++) {
      const distancePx = L.LineUtil.pointToSegmentDistance(
        pressPoint,
        points[index - 1],
        points[index],
      );
      if (distancePx < minDistancePx) {
        minDistancePx = distancePx;
        pressedLine = line;
      }
    }
  }
  return pressedLine;
}

export function MapContent({
  map,
  camera,
  lines = [],
  pins = [],
  dots = [],
  area = [],
  padding = { top: 0, bottom: 0 },
  ...handlers
}: MapViewProps & { map: L.Map }): ReactElement {
  const { colors } = useTheme();
  const hasUserMovedRef = useRef(false);

  const reportBounds = useEffectEvent(() =>
    handlers.onBoundsChange?.(
      getVisibleBounds(map, clampPadding(map, padding)),
    ),
  );
  const applyLayout = useEffectEvent(() => {
    if (hasUserMovedRef.current) {
      reportBounds();
    } else {
      moveCamera(map, camera, clampPadding(map, padding));
    }
  });
  const handleUserMove = useEffectEvent(() => {
    hasUserMovedRef.current = true;
    handlers.onUserPan?.();
  });
  const handleClick = useEffectEvent((event: L.LeafletMouseEvent) => {
    const line =
      handlers.onLinePress && findPressedLine(map, lines, event.layerPoint);
    if (line) {
      handlers.onLinePress?.(line.id);
    } else {
      const { lat, lng } = event.latlng.wrap();
      handlers.onMapPress?.({ latitude: lat, longitude: lng });
    }
  });

  useEffect(() => {
    const onUserMove = (): void => handleUserMove();
    const listeners: L.LeafletEventHandlerFnMap = {
      moveend: () => reportBounds(),
      resize: () => applyLayout(),
      click: event => handleClick(event),
      dragstart: onUserMove,
      dblclick: onUserMove,
    };
    map.on(listeners).getContainer().addEventListener('wheel', onUserMove);
    return () => {
      map
        .off(listeners)
        .getContainer()
        .removeEventListener('wheel', onUserMove);
    };
  }, [map]);
  useEffect(() => {
    hasUserMovedRef.current = false;
  }, [camera]);
  useEffect(() => applyLayout(), [camera, padding.top, padding.bottom]);
  useEffect(() => addBaseMap(map, colors), [map, colors]);

  return (
    <>
      {area.length > 2 && <AreaShape map={map} corners={area} />}
      {dots.slice(0, MAX_MAP_DOTS).map(dot => (
        <DotShape key={dot.id} map={map} dot={dot} />
      ))}
      {lines.slice(0, MAX_MAP_LINES).map(line => (
        <LineShape key={line.id} map={map} line={line} />
      ))}
      {pins.slice(0, MAX_MAP_PINS).map(pin => (
        <PinShape
          key={pin.id}
          map={map}
          pin={pin}
          onPress={handlers.onPinPress}
        />
      ))}
    </>
  );
}
