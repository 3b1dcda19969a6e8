import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';
import { MAP_PIN_SIZE, MapPinIcon } from '../../components/map/MapPinIcon';
import { useTheme } from '../../context/ThemeContext';
import type { Point } from '../../types/geo';
import { findPressedShapeId } from './hitTest';
import {
  calculateVisibleBounds,
  projectCoordinate,
  scaleCamera,
  unprojectPoint,
} from './mapCamera';
import { SvgMapShapes } from './SvgMapShapes';
import type { MapRendererProps } from './types';

const MemoizedPinIcon = memo(MapPinIcon);

/** The map of a build without a Google Maps key: the same shapes, without streets. */
export function SvgMap({
  target,
  visibleSize,
  padding,
  lines,
  pins,
  dots,
  area,
  onBoundsChange,
  onUserPan,
  onLinePress,
  onPinPress,
  onMapPress,
}: MapRendererProps): ReactElement {
  const { colors } = useTheme();
  const [position, setPosition] = useState(target);
  const [activeGestureCount, setActiveGestureCount] = useState(0);
  const centerX = visibleSize.width / 2;
  const centerY = padding.top + visibleSize.height / 2;

  useEffect(() => setPosition(target), [target]);

  useEffect(() => {
    if (activeGestureCount === 0) {
      onBoundsChange(calculateVisibleBounds(position, visibleSize));
    }
  }, [activeGestureCount, onBoundsChange, position, visibleSize]);

  function handleTap({ x, y }: Point): void {
    const press = {
      center: unprojectPoint({ x: x - centerX, y: y - centerY }, position),
      zoom: position.zoom,
    };
    const pinId = findPressedShapeId(
      pins.map(pin => ({ id: pin.id, coordinates: [pin.coordinate] })),
      press,
    );
    const lineId = onLinePress ? findPressedShapeId(lines, press) : null;
    if (pinId !== null) {
      onPinPress(pinId);
    } else if (lineId !== null) {
      onLinePress?.(lineId);
    } else {
      onMapPress(press.center);
    }
  }

  function handleMoveStart(): void {
    setActiveGestureCount(count => count + 1);
    onUserPan();
  }

  function handleMoveEnd(): void {
    setActiveGestureCount(count => count - 1);
  }

  const panGesture = usePanGesture({
    runOnJS: true,
    testID: 'map-pan',
    averageTouches: true,
    onActivate: handleMoveStart,
    onDeactivate: handleMoveEnd,
    onUpdate: ({ changeX, changeY }) =>
      setPosition(current => ({
        center: unprojectPoint({ x: -changeX, y: -changeY }, current),
        zoom: current.zoom,
      })),
  });
  const pinchGesture = usePinchGesture({
    runOnJS: true,
    testID: 'map-pinch',
    onActivate: handleMoveStart,
    onDeactivate: handleMoveEnd,
    onUpdate: ({ scaleChange }) =>
      setPosition(current => scaleCamera(current, scaleChange)),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    testID: 'map-tap',
    onActivate: handleTap,
  });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(panGesture, pinchGesture),
    tapGesture,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} pointerEvents="box-only" style={styles.map}>
        <Svg width="100%" height="100%">
          <G transform={`translate(${centerX} ${centerY})`}>
            <SvgMapShapes
              lines={lines}
              dots={dots}
              area={area}
              position={position}
            />
          </G>
        </Svg>
        {pins.map(pin => {
          const { x, y } = projectCoordinate(pin.coordinate, position);
          return (
            <View
              key={pin.id}
              style={[styles.pin, { left: centerX + x, top: centerY + y }]}
            >
              <MemoizedPinIcon
                variant={pin.variant}
                count={pin.count}
                colors={colors}
              />
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  pin: { position: 'absolute', margin: -MAP_PIN_SIZE / 2 },
});
