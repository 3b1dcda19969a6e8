import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  listBreakdownRows,
  type ScoredWalk,
} from '../../history/pointsBreakdown';
import { spacing } from '../../styles/theme';
import type { SyncState, WalkScore } from '../../types/walk';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { getRowLabel, RowContent } from '../common/RowContent';
import { Touchable } from '../common/Touchable';

interface PointsRowProps {
  walk: ScoredWalk;
  score: WalkScore;
  syncState: SyncState;
}

function formatPointsChange(points: number): string {
  return points < 0 ? `−${-points}` : `+${points}`;
}

/** States the points and the reasons. Where points were earned, it unfolds to show how they add up. */
export function PointsRow({
  walk,
  score,
  syncState,
}: PointsRowProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const breakdownRows = listBreakdownRows(walk, score);
  const pointsColor = score.points > 0 ? 'highlight' : 'textMuted';
  const total = t('walk.points.total', { count: score.points });
  const verdict =
    walk.source === 'recorded' &&
    t(`walk.points.${score.isQualifying ? 'qualifying' : 'notQualifying'}`);
  const subtitle = isExpanded
    ? t(`walk.points.status.${syncState}`)
    : breakdownRows.map(row => row.label).join(' · ');
  const rowProps = {
    icon: 'star-four-points-outline',
    iconColor: pointsColor,
    title: (
      <>
        <AppText variant="bodyStrong" color={pointsColor}>
          {total}
        </AppText>
        {verdict && ' · '}
        <AppText>{verdict}</AppText>
      </>
    ),
    subtitle,
  } as const;

  if (score.points === 0 && !isExpanded) {
    return (
      <View accessible>
        <RowContent {...rowProps} />
      </View>
    );
  }
  return (
    <View>
      <Touchable
        accessibilityLabel={getRowLabel({
          title: verdict ? `${total} · ${verdict}` : total,
          subtitle,
        })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent
          {...rowProps}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="textMuted"
            />
          }
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.breakdown}>
          {breakdownRows.map(({ label, points }) => (
            <View key={label} accessible style={styles.breakdownRow}>
              <AppText color="textMuted" style={styles.label}>
                {label}
              </AppText>
              {points !== null && (
                <AppText variant="bodyStrong">
                  {formatPointsChange(points)}
                </AppText>
              )}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: spacing.xs, paddingBottom: spacing.md },
  breakdownRow: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
