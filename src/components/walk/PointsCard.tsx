import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WalkTotals } from '../../domain/track';
import { listBreakdownRows } from '../../history/pointsBreakdown';
import { useCountUp } from '../../hooks/useCountUp';
import { spacing } from '../../styles/theme';
import type { SyncState, WalkScore } from '../../types/walk';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';

interface PointsCardProps {
  walk: WalkTotals;
  score: WalkScore;
  syncState: SyncState;
  isAnimated?: boolean;
}

function formatPointsChange(points: number): string {
  return points < 0 ? `−${-points}` : `+${points}`;
}

export function PointsCard({
  walk,
  score,
  syncState,
  isAnimated = false,
}: PointsCardProps): ReactElement {
  const { t } = useTranslation();
  const displayedPoints = useCountUp(
    isAnimated ? 0 : score.points,
    score.points,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="figure"
          color={score.points > 0 ? 'highlight' : 'textMuted'}
        >
          {t('walk.points.total', { count: displayedPoints })}
        </AppText>
        {score.isQualifying ? (
          <Badge icon="check-circle" label={t('walk.points.qualifying')} />
        ) : (
          <Badge tone="neutral" label={t('walk.points.notQualifying')} />
        )}
      </View>
      {listBreakdownRows(walk, score).map(({ label, points }) => (
        <View key={label} accessible style={styles.row}>
          <AppText
            color={points === null ? 'text' : 'textMuted'}
            style={styles.label}
          >
            {label}
          </AppText>
          {points !== null && (
            <AppText variant="bodyStrong">{formatPointsChange(points)}</AppText>
          )}
        </View>
      ))}
      <AppText variant="caption" color="textMuted">
        {score.isQualifying
          ? t(`walk.points.status.${syncState}`)
          : t('walk.points.encouragement')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
