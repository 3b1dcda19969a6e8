import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWalkTitle } from '../../history/walkTitle';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePreferences } from '../../preferences/usePreferences';
import { spacing } from '../../styles/theme';
import type { SavedWalk } from '../../types/walk';
import {
  formatDistance,
  formatDuration,
  formatWalkStart,
} from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { TrackOutline } from './TrackOutline';
import { SyncStateLabel } from './SyncStateLabel';

interface WalkRowProps {
  walk: SavedWalk;
  today: string;
  /** The text that matches a search. It is shown in place of the note. */
  excerpt?: string | null;
  isFloating?: boolean;
  onPress(localId: string): void;
}

export const WalkRow = memo(
  ({
    walk,
    today,
    excerpt,
    isFloating,
    onPress,
  }: WalkRowProps): ReactElement => {
    const { t } = useTranslation();
    const { distanceUnit } = usePreferences();
    const isLargeText = useIsLargeText();
    // With large text, the figures would make a floating card cover the map.
    const showsFigures = !isFloating || !isLargeText;

    const title = getWalkTitle(walk);
    const startTime = formatWalkStart(walk, parseISO(today).getTime());
    const start =
      walk.source === 'imported'
        ? `${startTime} · ${t('history.source.imported')}`
        : startTime;
    const noRouteLabel = t(
      walk.source === 'manual'
        ? 'history.source.manual'
        : 'walk.route.unavailable',
    );
    const distance =
      walk.outline.length > 0
        ? formatDistance(walk.distanceM, distanceUnit)
        : noRouteLabel;
    const duration = formatDuration(walk.movingSeconds);
    const towns =
      walk.newlyCoveredTowns.length > 0 &&
      t('history.towns.row', { towns: walk.newlyCoveredTowns.join(', ') });
    const note = isFloating ? null : walk.note?.replace(/\s+/g, ' ');
    const markerCount = isFloating ? 0 : walk.markers.length;
    const markers =
      markerCount > 0 && t('history.markerCount', { count: markerCount });
    const labelParts = [
      title,
      start,
      distance,
      duration,
      t('walk.points.total', { count: walk.points }),
      t(`history.syncState.${walk.syncState}`),
      towns,
      markers,
      excerpt || note,
    ];

    return (
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(walk.localId)}
      >
        <Card isFloating={isFloating} style={styles.card}>
          {!isLargeText && (
            <TrackOutline outline={walk.outline} source={walk.source} />
          )}
          <View style={styles.text}>
            <View style={isLargeText ? undefined : styles.titleLine}>
              <AppText
                variant="bodyStrong"
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </AppText>
              {showsFigures && (
                <AppText
                  variant="bodyStrong"
                  color={walk.points > 0 ? 'highlight' : 'textMuted'}
                  style={styles.points}
                >
                  {t('history.points', { count: walk.points })}
                </AppText>
              )}
            </View>
            <AppText variant="caption" color="textMuted">
              {start}
            </AppText>
            {showsFigures && (
              <View style={styles.figuresLine}>
                <AppText variant="caption">{`${distance} · ${duration}`}</AppText>
                <SyncStateLabel syncState={walk.syncState} />
              </View>
            )}
            {towns ? (
              <AppText variant="label" color="highlight">
                {towns}
              </AppText>
            ) : null}
            {excerpt || note ? (
              <AppText
                variant="caption"
                color={excerpt ? 'primary' : 'textMuted'}
                numberOfLines={excerpt ? 2 : 1}
              >
                {excerpt || note}
              </AppText>
            ) : null}
            {markers ? (
              <View style={styles.markersLine}>
                <Icon name="map-marker-outline" color="highlight" size={16} />
                <AppText
                  variant="caption"
                  color="highlight"
                  style={styles.title}
                >
                  {markers}
                </AppText>
              </View>
            ) : null}
          </View>
        </Card>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  points: { flexShrink: 0 },
  markersLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figuresLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
