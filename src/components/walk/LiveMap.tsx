import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IRELAND_BOUNDS } from '../../config/irelandBounds';
import { useRuntime } from '../../context/RuntimeContext';
import { useWalkStreetLines } from '../../groups/useWalkStreetLines';
import { createMarkerPin } from '../../history/walkShapes';
import { useStore } from '../../hooks/useStore';
import type { RecordingState } from '../../recording/types';
import type { WalkNotice } from '../../recording/useWalkNotice';
import type { MapCamera, MapPin } from '../../services/map';
import { radii, sizes, spacing } from '../../styles/theme';
import type { Coordinate } from '../../types/geo';
import { IconButton } from '../common/IconButton';
import { AppMap } from '../map/AppMap';
import { MapCredit } from '../map/MapCredit';
import { AddMarkerButton } from './AddMarkerButton';
import { PositionPulse } from './PositionPulse';
import { WalkNoticeBanner } from './WalkNoticeBanner';

const FOLLOW_ZOOM = 15;
/** The map extends under its neighbours' rounded corners. Its buttons would cover the provider's logo. */
const MAP_PADDING = {
  top: radii.sheet,
  bottom: radii.sheet + spacing.md + sizes.touchTarget,
};

interface LiveMapProps extends Pick<
  RecordingState,
  'status' | 'locationError' | 'position' | 'trackLines' | 'markers'
> {
  notice: WalkNotice | null;
  hasMarkerButton: boolean;
  onEditMarker(markerId: string): void;
}

function usePin(variant: MapPin['variant'], coordinate?: Coordinate): MapPin[] {
  return useMemo(
    () => (coordinate ? [{ id: variant, variant, coordinate }] : []),
    [variant, coordinate],
  );
}

/** The camera follows the position until the user pans. */
export const LiveMap = memo(
  ({
    status,
    locationError,
    position,
    trackLines,
    markers,
    notice,
    hasMarkerButton,
    onEditMarker,
  }: LiveMapProps): ReactElement => {
    const { t } = useTranslation();
    const { services } = useRuntime();
    const isForeground = useStore(services.isForeground);
    const isMotionReduced = useReducedMotion();
    const lastPosition = position ?? trackLines.at(-1)?.coordinates.at(-1);
    // The map moves only when the camera's identity changes.
    const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);
    const camera = useMemo(
      (): MapCamera =>
        frozenCamera ??
        (lastPosition
          ? { type: 'center', center: lastPosition, zoom: FOLLOW_ZOOM }
          : { type: 'bounds', bounds: IRELAND_BOUNDS }),
      [frozenCamera, lastPosition],
    );
    const isFollowing = position !== null && frozenCamera === null;
    const isTracking = status === 'active' && locationError === null;
    const showsPulse =
      isFollowing && isTracking && isForeground && !isMotionReduced;

    const { streetLines, setViewport } = useWalkStreetLines(trackLines.length);
    const startPin = usePin('start', trackLines.at(0)?.coordinates[0]);
    const positionPin = usePin('position', lastPosition);
    const markerPins = useMemo(() => markers.map(createMarkerPin), [markers]);

    return (
      <View style={styles.container}>
        <View style={StyleSheet.absoluteFill}>
          <AppMap
            accessibilityLabel={t('walk.active.mapLabel')}
            camera={camera}
            lines={[...streetLines, ...trackLines]}
            pins={[...startPin, ...positionPin, ...markerPins]}
            padding={MAP_PADDING}
            onBoundsChange={setViewport}
            onUserPan={() => setFrozenCamera(camera)}
            onPinPress={onEditMarker}
          />
          {showsPulse && <PositionPulse padding={MAP_PADDING} />}
        </View>
        {streetLines.length > 0 && <MapCredit style={styles.credit} />}
        {notice && <WalkNoticeBanner notice={notice} />}
        <View style={styles.buttons}>
          {hasMarkerButton && (
            <AddMarkerButton markers={markers} onEditMarker={onEditMarker} />
          )}
          <IconButton
            isFloating
            icon={frozenCamera ? 'crosshairs' : 'crosshairs-gps'}
            color={frozenCamera ? 'text' : 'primary'}
            accessibilityLabel={t('walk.active.recenter')}
            onPress={() => setFrozenCamera(null)}
          />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 240,
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingVertical: radii.sheet + spacing.md,
  },
  credit: { position: 'absolute', right: spacing.lg, bottom: radii.sheet },
  buttons: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: 'auto',
    pointerEvents: 'box-none',
  },
});
