import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  calculateHistoryBounds,
  calculateLocalBounds,
} from '../../history/myMapBounds';
import { createClusterPin } from '../../history/myMapClusters';
import { styleLines } from '../../history/myMapShapes';
import { useMyMapShapes } from '../../history/useMyMapShapes';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/theme';
import type { PrayerMarker, SavedWalk } from '../../types/walk';
import { getRouteId } from '../../utils/lineId';
import { useWalkHistory } from '../../walks/useWalkHistory';
import { IconButton } from '../common/IconButton';
import { AppMap } from '../map/AppMap';
import { DownloadNotice } from './DownloadNotice';
import { MyMapCard } from './MyMapCard';
import { MyMapTotals } from './MyMapTotals';

/** Fits the first camera, which is set before the card has been measured. */
const ESTIMATED_CARD_HEIGHT = 128;

/** `ids` holds the id of a walk, or those of a pin's markers. */
const NO_SELECTION: { ids: string[]; index: number } = { ids: [], index: 0 };

/** `walks` must not be empty, and each must have a route or a marker. */
export function MyMap({
  walks,
}: {
  walks: readonly SavedWalk[];
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { isDownloadPending } = useWalkHistory();
  // With large text, the totals would cover the map.
  const showsSummary = isDownloadPending || !isLargeText;
  const [camera, setCamera] = useState(() => ({
    type: 'bounds' as const,
    bounds: calculateLocalBounds(walks),
  }));
  const [viewport, setViewport] = useState(camera.bounds);
  const [summaryHeight, setSummaryHeight] = useState(ESTIMATED_CARD_HEIGHT);
  const [showsMarkers, setShowsMarkers] = useState(true);
  const [selection, setSelection] = useState(NO_SELECTION);

  const selectedId = selection.ids.at(selection.index);
  const isSelectedMarker = (marker: PrayerMarker): boolean =>
    marker.id === selectedId;
  const selectedWalk = selectedId
    ? walks.find(
        walk =>
          walk.localId === selectedId || walk.markers.some(isSelectedMarker),
      )
    : undefined;
  const { lines: routeLines, clusters } = useMyMapShapes(walks, viewport);
  const lines = useMemo(
    () => styleLines(routeLines, viewport, selectedWalk?.localId),
    [routeLines, viewport, selectedWalk],
  );
  const pins = useMemo(() => clusters.map(createClusterPin), [clusters]);

  function selectPin(pinId: string): void {
    const cluster = clusters.find(([{ marker }]) => marker.id === pinId) ?? [];
    setSelection({ ids: cluster.map(({ marker }) => marker.id), index: 0 });
  }

  return (
    <View style={styles.container}>
      <AppMap
        accessibilityLabel={t('myMap.mapLabel')}
        camera={camera}
        lines={lines}
        pins={showsMarkers ? pins : undefined}
        // Ignores the card of a selected walk, because new padding moves the camera.
        padding={{ top: 0, bottom: showsSummary ? summaryHeight : 0 }}
        onBoundsChange={setViewport}
        onLinePress={lineId =>
          setSelection({ ids: [getRouteId(lineId)], index: 0 })
        }
        onPinPress={selectPin}
        onMapPress={() => setSelection(NO_SELECTION)}
      />
      <View style={styles.buttons}>
        <IconButton
          isFloating
          icon="fit-to-screen-outline"
          accessibilityLabel={t('myMap.showAll')}
          onPress={async () =>
            setCamera({
              type: 'bounds',
              bounds: await calculateHistoryBounds(walks),
            })
          }
        />
        {pins.length > 0 && (
          <IconButton
            isFloating
            icon={showsMarkers ? 'map-marker' : 'map-marker-off-outline'}
            color={showsMarkers ? 'highlight' : 'text'}
            accessibilityLabel={t(
              showsMarkers ? 'myMap.hideMarkers' : 'myMap.showMarkers',
            )}
            onPress={() => setShowsMarkers(!showsMarkers)}
          />
        )}
      </View>
      {selectedWalk && (
        <View style={styles.card}>
          <MyMapCard
            walk={selectedWalk}
            marker={selectedWalk.markers.find(isSelectedMarker)}
            markerIndex={selection.index}
            markerCount={selection.ids.length}
            onMarkerIndexChange={index => setSelection({ ...selection, index })}
          />
        </View>
      )}
      {!selectedWalk && showsSummary && (
        <View
          onLayout={event => setSummaryHeight(event.nativeEvent.layout.height)}
          style={styles.card}
        >
          {isDownloadPending ? (
            <DownloadNotice />
          ) : (
            <MyMapTotals walks={walks} />
          )}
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
