import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import { spacing } from '../../styles/theme';
import type { WalkDetails } from '../../types/walk';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { TrackMap, type TrackMapProps } from './TrackMap';
import { WalkStats } from './WalkStats';

const COLLAPSED_MAP_HEIGHT = 184;
const EXPANDED_MAP_SCREEN_FRACTION = 0.55;

interface WalkMapCardProps extends Pick<
  TrackMapProps,
  'paths' | 'publicPaths' | 'onEditMarker'
> {
  walk: WalkDetails;
}

/** The map takes gestures only while enlarged, so that it does not capture scrolling. */
export function WalkMapCard({
  walk,
  ...mapProps
}: WalkMapCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const expandedHeight =
    useWindowDimensions().height * EXPANDED_MAP_SCREEN_FRACTION;
  const height = isExpanded ? expandedHeight : COLLAPSED_MAP_HEIGHT;

  return (
    <Card style={styles.card}>
      {mapProps.paths.length > 0 ? (
        <View style={{ height }}>
          {/* The key fits the route again at the new size. */}
          <TrackMap
            key={height}
            markers={walk.markers}
            isInteractive={isExpanded}
            {...mapProps}
          />
          <IconButton
            isFloating
            icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
            accessibilityLabel={t(
              isExpanded ? 'walk.route.collapse' : 'walk.route.expand',
            )}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expandButton}
          />
        </View>
      ) : (
        <View accessible style={styles.unavailable}>
          <Icon name="map-marker-off-outline" color="textMuted" size={32} />
          <AppText variant="subheading" align="center">
            {t('walk.route.unavailable')}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {t('walk.route.unavailableMessage')}
          </AppText>
        </View>
      )}
      <View style={styles.stats}>
        <WalkStats
          distanceM={walk.distanceM}
          movingSeconds={walk.movingSeconds}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { gap: 0, padding: 0, overflow: 'hidden' },
    expandButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
    unavailable: {
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.xl,
      backgroundColor: colors.mapLand,
    },
    stats: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  }),
);
