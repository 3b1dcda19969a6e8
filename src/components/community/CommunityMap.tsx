import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCommunityCamera } from '../../community/useCommunityCamera';
import { useCommunityRoutes } from '../../community/useCommunityRoutes';
import { useCommunityShapes } from '../../community/useCommunityShapes';
import { useSelectedCommunityRoute } from '../../community/useSelectedCommunityRoute';
import { spacing } from '../../styles/theme';
import type { Bounds, Coordinate } from '../../types/geo';
import { getRouteId } from '../../utils/lineId';
import { IconButton } from '../common/IconButton';
import { AppMap } from '../map/AppMap';
import { StatusBarScrim } from '../map/StatusBarScrim';
import { CoverageCard } from './CoverageCard';
import { MapBanner } from './MapBanner';
import { ModerationSheet, type ModerationRequest } from './ModerationSheet';
import { SelectedRouteCard } from './SelectedRouteCard';

interface CommunityMapProps {
  isVisible: boolean;
  mapCenter: Coordinate | undefined;
  /** The height that the status bar and the segmented control cover. */
  topInset: number;
}

export function CommunityMap({
  isVisible,
  mapCenter,
  topInset,
}: CommunityMapProps): ReactElement {
  const { t } = useTranslation();
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const [moderation, setModeration] = useState<ModerationRequest | null>(null);
  const { camera, freezeCamera, resetCamera } = useCommunityCamera(mapCenter);
  const result = useCommunityRoutes(bounds, isVisible);
  const data = result.snapshot?.data;
  const routes = data?.routes ?? [];
  const { selectedRoute, selectRoute, selectNextRoute, clearSelection } =
    useSelectedCommunityRoute(routes);
  const { lines, areas } = useCommunityShapes(data, selectedRoute?.route_id);

  return (
    // View flattening would reparent the map when `aria-hidden` changes, and Android would recreate it.
    <View collapsable={false} aria-hidden={!isVisible} style={styles.container}>
      <AppMap
        accessibilityLabel={t('community.map.label')}
        camera={camera}
        lines={lines}
        areas={areas}
        padding={{ top: topInset, bottom: cardHeight + spacing.md }}
        onBoundsChange={setBounds}
        onUserPan={freezeCamera}
        onLinePress={lineId => selectRoute(getRouteId(lineId))}
        onMapPress={clearSelection}
      />
      <StatusBarScrim />
      {isVisible && (
        <>
          <View style={[styles.banner, { top: topInset }]}>
            <MapBanner result={result} />
          </View>
          <View style={styles.footer}>
            <View style={styles.buttons}>
              {routes.length > 0 && (
                <IconButton
                  isFloating
                  isRepeatable
                  icon="map-marker-path"
                  accessibilityLabel={t('community.map.nextRoute')}
                  onPress={selectNextRoute}
                />
              )}
              <IconButton
                isFloating
                icon="crosshairs-gps"
                accessibilityLabel={t('community.map.recenter')}
                onPress={resetCamera}
              />
            </View>
            {selectedRoute ? (
              <SelectedRouteCard
                route={selectedRoute}
                onModerate={setModeration}
                onClose={clearSelection}
              />
            ) : (
              <CoverageCard
                result={result}
                // Never shrinks: height changes the viewport, whose figures change the height.
                onLayout={({ nativeEvent: { layout } }) =>
                  setCardHeight(Math.max(cardHeight, layout.height))
                }
              />
            )}
          </View>
        </>
      )}
      {moderation && (
        <ModerationSheet request={moderation} onChange={setModeration} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banner: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', alignSelf: 'flex-end', gap: spacing.sm },
});
