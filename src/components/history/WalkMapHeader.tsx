import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { spacing } from '../../styles/theme';
import type { WalkSource } from '../../types/walk';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { TrackMap, type TrackMapProps } from '../walk/TrackMap';
import { getNoRouteIcon } from './TrackOutline';

const MAP_HEIGHT = 236;
const SHORT_SCREEN_MAP_HEIGHT = 176;
const EXPANDED_MAP_SCREEN_FRACTION = 0.62;

interface WalkMapHeaderProps extends Pick<
  TrackMapProps,
  'paths' | 'publicPaths' | 'markers' | 'onEditMarker'
> {
  source: WalkSource;
  /** The height that buttons cover below the status bar. */
  barHeight?: number;
}

/** Extends under the status bar. The map takes gestures only while enlarged, so that it does not capture scrolling. */
export function WalkMapHeader({
  source,
  barHeight = 0,
  ...mapProps
}: WalkMapHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const [isExpanded, setIsExpanded] = useState(false);
  const expandedHeight =
    useWindowDimensions().height * EXPANDED_MAP_SCREEN_FRACTION;
  const collapsedHeight = isShortScreen ? SHORT_SCREEN_MAP_HEIGHT : MAP_HEIGHT;
  const height = top + (isExpanded ? expandedHeight : collapsedHeight);
  // The map's own margin keeps the route clear of the lowest quarter of the buttons.
  const padding = useMemo(
    () => ({ top: top + 0.75 * barHeight, bottom: 0 }),
    [top, barHeight],
  );

  if (mapProps.paths.length === 0) {
    const isManual = source === 'manual';
    return (
      <View
        accessible
        style={[styles.noRoute, { paddingTop: top + barHeight }]}
      >
        {!isShortScreen && (
          <Icon name={getNoRouteIcon(source)} color="primary" size={40} />
        )}
        <AppText variant="subheading" align="center">
          {t(isManual ? 'history.source.manual' : 'walk.route.unavailable')}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {t(isManual ? 'history.add.saved' : 'walk.route.unavailableMessage')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={{ height }}>
      {/* The key fits the route again at the new size. */}
      <TrackMap
        key={height}
        isInteractive={isExpanded}
        padding={padding}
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
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    expandButton: {
      position: 'absolute',
      bottom: spacing.md,
      right: spacing.md,
    },
    noRoute: {
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.xl,
      backgroundColor: colors.mapLand,
    },
  }),
);
