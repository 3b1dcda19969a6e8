import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { wrapLongitude } from '../../domain/geometry';
import type { Bounds } from '../../types/geo';
import {
  GoogleArea,
  GoogleDot,
  GoogleLine,
  GooglePin,
} from './GoogleMapShapes';
import { buildGoogleMapStyle } from './googleMapStyle';
import { calculateVisibleBounds, type CameraPosition } from './mapCamera';
import type { MapRendererProps } from './types';

function convertRegion(region: Region): Bounds {
  // Android reports a negative delta across the antimeridian.
  const longitudeSpan =
    region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return {
    west: wrapLongitude(region.longitude - longitudeSpan / 2),
    east: wrapLongitude(region.longitude + longitudeSpan / 2),
    south: Math.max(-90, region.latitude - region.latitudeDelta / 2),
    north: Math.min(90, region.latitude + region.latitudeDelta / 2),
  };
}

export function GoogleMap({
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
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  // Android creates the map again, with its previous camera, each time its screen returns.
  const [readyEventCount, setReadyEventCount] = useState(0);
  const pannedTargetRef = useRef<CameraPosition>(null);
  const [initialCamera] = useState({ ...target, heading: 0, pitch: 0 });
  const [initialBounds] = useState(() =>
    calculateVisibleBounds(target, visibleSize),
  );

  useEffect(() => {
    onBoundsChange(initialBounds);
  }, [initialBounds, onBoundsChange]);

  useEffect(() => {
    if (readyEventCount === 0 || target === pannedTargetRef.current) {
      return;
    }
    if (isMotionReduced) {
      mapRef.current?.setCamera(target);
    } else {
      mapRef.current?.animateCamera(target);
    }
  }, [readyEventCount, isMotionReduced, target]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      // iOS fills missing tiles with the style's colour, provided that `loadingBackgroundColor` is set.
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand }]}
      loadingBackgroundColor={colors.mapLand}
      initialCamera={initialCamera}
      // Also keeps Google's logo clear of the floating cards.
      mapPadding={{ ...padding, left: 0, right: 0 }}
      customMapStyle={buildGoogleMapStyle(colors)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setReadyEventCount(count => count + 1)}
      onRegionChangeStart={(_, { isGesture }) => {
        if (isGesture) {
          pannedTargetRef.current = target;
          onUserPan();
        }
      }}
      onRegionChangeComplete={region => onBoundsChange(convertRegion(region))}
      onPress={({ nativeEvent }) => {
        // A press on a shape arrives here too, as `polyline-press` or `marker-press`.
        if (!nativeEvent.action?.endsWith('-press')) {
          onMapPress(nativeEvent.coordinate);
        }
      }}
    >
      {area.length > 2 && <GoogleArea corners={area} />}
      {dots.map(dot => (
        <GoogleDot key={dot.id} dot={dot} />
      ))}
      {lines.map(line => (
        <GoogleLine key={line.id} line={line} onPress={onLinePress} />
      ))}
      {pins.map(pin => (
        <GooglePin
          key={`${pin.id}-${pin.variant}-${pin.count}`}
          pin={pin}
          onPress={onPinPress}
        />
      ))}
    </MapView>
  );
}
