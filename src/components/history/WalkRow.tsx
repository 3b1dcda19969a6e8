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
import { Touchable } from '../common/Touchable';
import { TrackOutline } from './TrackOutline';
import { SyncStateLabel } from './SyncStateLabel';

interface WalkRowProps {
  walk: SavedWalk;
  today: string;
  /** A note or marker text to quote below the figures. */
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
    const start = formatWalkStart(walk, parseISO(today).getTime());
    const distance =
      walk.outline.length > 0
        ? formatDistance(walk.distanceM, distanceUnit)
        : t('walk.route.unavailable');
    const duration = formatDuration(walk.movingSeconds);
    const towns =
      walk.newlyCoveredTowns.length > 0 &&
      t('history.towns.row', { towns: walk.newlyCoveredTowns.join(', ') });
    const labelParts = [
      title,
      start,
      distance,
      duration,
      t('walk.points.total', { count: walk.points }),
      t(`history.syncState.${walk.syncState}`),
      towns,
      excerpt,
    ];

    return (
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(walk.localId)}
      >
        <Card isFloating={isFloating} style={styles.card}>
          {!isLargeText && <TrackOutline outline={walk.outline} />}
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
            {excerpt ? (
              <AppText variant="caption" color="primary" numberOfLines={2}>
                {excerpt}
              </AppText>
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
  figuresLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
