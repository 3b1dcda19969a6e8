import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  calculateHistoryBounds,
  calculateLocalBounds,
} from '../../history/myMapBounds';
import { selectMarkerPins, styleLines } from '../../history/myMapShapes';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMyMapLines } from '../../history/useMyMapLines';
import { useOpenWalk } from '../../history/useOpenWalk';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles/theme';
import type { PrayerMarker, SavedWalk } from '../../types/walk';
import { getRouteId } from '../../utils/lineId';
import { IconButton } from '../common/IconButton';
import { AppMap } from '../map/AppMap';
import { MyMapTotals } from './MyMapTotals';
import { WalkRow } from './WalkRow';

/** Fits the first camera, which is set before the card has been measured. */
const ESTIMATED_CARD_HEIGHT = 128;

/** `walks` must not be empty, and each must have a route or a marker. */
export function MyMap({
  walks,
}: {
  walks: readonly SavedWalk[];
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openWalk = useOpenWalk();
  const isLargeText = useIsLargeText();
  const [camera, setCamera] = useState(() => ({
    type: 'bounds' as const,
    bounds: calculateLocalBounds(walks),
  }));
  const [viewport, setViewport] = useState(camera.bounds);
  const [totalsHeight, setTotalsHeight] = useState(ESTIMATED_CARD_HEIGHT);
  const [showsMarkers, setShowsMarkers] = useState(true);
  // The id of a walk or of a marker.
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const isSelectedMarker = (marker: PrayerMarker): boolean =>
    marker.id === selectedId;
  const selectedWalk = walks.find(
    walk => walk.localId === selectedId || walk.markers.some(isSelectedMarker),
  );
  const selectedMarker = selectedWalk?.markers.find(isSelectedMarker);
  const routeLines = useMyMapLines(walks, viewport);
  const lines = useMemo(
    () => styleLines(routeLines, viewport, selectedWalk?.localId),
    [routeLines, viewport, selectedWalk],
  );
  const pins = useMemo(
    () => selectMarkerPins(walks, viewport),
    [walks, viewport],
  );

  function describeMarker({ text, isAnswered }: PrayerMarker): string {
    const status = t(
      isAnswered ? 'prayer.markers.answered' : 'prayer.markers.add',
    );
    return text === null ? status : `${status}: ${text}`;
  }

  return (
    <View style={styles.container}>
      <AppMap
        accessibilityLabel={t('history.myMap.mapLabel')}
        camera={camera}
        lines={lines}
        pins={showsMarkers ? pins : undefined}
        // Ignores the card of a selected walk, because new padding moves the camera.
        padding={{ top: 0, bottom: isLargeText ? 0 : totalsHeight }}
        onBoundsChange={setViewport}
        onLinePress={lineId => setSelectedId(getRouteId(lineId))}
        onPinPress={setSelectedId}
        onMapPress={() => setSelectedId(null)}
      />
      <View style={styles.buttons}>
        <IconButton
          isFloating
          icon="fit-to-screen-outline"
          accessibilityLabel={t('history.myMap.showAll')}
          onPress={() =>
            setCamera({ type: 'bounds', bounds: calculateHistoryBounds(walks) })
          }
        />
        {pins.length > 0 && (
          <IconButton
            isFloating
            icon={showsMarkers ? 'map-marker' : 'map-marker-off-outline'}
            color={showsMarkers ? 'highlight' : 'text'}
            accessibilityLabel={t(
              showsMarkers
                ? 'history.myMap.hideMarkers'
                : 'history.myMap.showMarkers',
            )}
            onPress={() => setShowsMarkers(!showsMarkers)}
          />
        )}
      </View>
      {selectedWalk && (
        <View style={styles.card}>
          <WalkRow
            isFloating
            walk={selectedWalk}
            today={today}
            excerpt={selectedMarker && describeMarker(selectedMarker)}
            onPress={openWalk}
          />
        </View>
      )}
      {!selectedWalk && !isLargeText && (
        <View
          onLayout={event => setTotalsHeight(event.nativeEvent.layout.height)}
          style={styles.card}
        >
          <MyMapTotals walks={walks} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  buttons: {
    position: 'absolute',
    gap: spacing.sm,
    top: spacing.md,
    right: spacing.md,
  },
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.md,
    paddingTop: 0,
  },
});
