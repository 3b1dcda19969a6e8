import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CommunityRoute } from '../../api/generated';
import {
  useCommunityRoutes,
  type CommunityRoutesResult,
} from '../../community/useCommunityRoutes';
import { useCommunityShapes } from '../../community/useCommunityShapes';
import { useSelectedCommunityRoute } from '../../community/useSelectedCommunityRoute';
import type { MapViewProps } from '../../services/map';
import { spacing } from '../../styles/theme';
import type { Bounds } from '../../types/geo';
import { getRouteId } from '../../utils/lineId';
import { IconButton } from '../common/IconButton';
import { AppMap } from '../map/AppMap';
import { StatusBarScrim } from '../map/StatusBarScrim';
import { MapBanner } from './MapBanner';
import { ModerationSheet, type ModerationRequest } from './ModerationSheet';
import { SelectedRouteCard } from './SelectedRouteCard';

const NO_ROUTES: CommunityRoute[] = [];

interface CommunityMapProps extends Pick<
  MapViewProps,
  'camera' | 'pins' | 'onUserPan'
> {
  isVisible?: boolean;
  showsEmptyState?: boolean;
  /** The height that the status bar and the controls below it cover. */
  topInset: number;
  onRecenter(): void;
  /** Draws the card that is shown while no route is selected. */
  renderCard(result: CommunityRoutesResult): ReactNode;
}

export function CommunityMap({
  isVisible = true,
  showsEmptyState = true,
  topInset,
  onRecenter,
  renderCard,
  ...mapProps
}: CommunityMapProps): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Bounds | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const [moderation, setModeration] = useState<ModerationRequest | null>(null);
  const result = useCommunityRoutes(viewport, isVisible);
  const routes = result.snapshot?.data.routes ?? NO_ROUTES;
  const { selectedRoute, selectRoute, selectNextRoute, clearSelection } =
    useSelectedCommunityRoute(routes);
  const { lines, dots } = useCommunityShapes({
    routes,
    selectedRouteId: selectedRoute?.route_id,
    viewport,
    isVisible,
  });

  return (
    // View flattening would reparent the map when `aria-hidden` changes, and Android would recreate it.
    <View collapsable={false} aria-hidden={!isVisible} style={styles.container}>
      <AppMap
        {...mapProps}
        accessibilityLabel={t('community.map.label')}
        lines={lines}
        dots={dots}
        padding={{ top: topInset, bottom: cardHeight + spacing.md }}
        onBoundsChange={setViewport}
        onLinePress={lineId => selectRoute(getRouteId(lineId))}
        onMapPress={clearSelection}
      />
      <StatusBarScrim />
      {isVisible && (
        <>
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
                onPress={onRecenter}
              />
            </View>
            {/* The minimum height keeps the buttons under the finger when a route is selected. */}
            <View
              style={[
                styles.cardSlot,
                selectedRoute && { minHeight: cardHeight },
              ]}
            >
              {selectedRoute ? (
                <SelectedRouteCard
                  route={selectedRoute}
                  onModerate={setModeration}
                  onClose={clearSelection}
                />
              ) : (
                <View
                  // Never shrinks: height changes the viewport, whose figures change the height.
                  onLayout={({ nativeEvent: { layout } }) =>
                    setCardHeight(Math.max(cardHeight, layout.height))
                  }
                >
                  {renderCard(result)}
                </View>
              )}
            </View>
          </View>
          <View style={[styles.banner, { top: topInset }]}>
            <MapBanner result={result} showsEmptyState={showsEmptyState} />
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
  cardSlot: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
