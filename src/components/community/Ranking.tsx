import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../account/useSession';
import type { LeaderboardRow } from '../../api/generated';
import { formatRoundedDistance } from '../../community/formatRoundedDistance';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePreferences } from '../../preferences/usePreferences';
import { spacing } from '../../styles/theme';
import { formatDistance, formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Touchable } from '../common/Touchable';

const MAX_HIGHLIGHTED_RANK = 3;

interface RankingProps {
  row: LeaderboardRow;
  /** Omits the distance and the walk count, to fit on one line. */
  isCompact?: boolean;
  onPress?(): void;
}

/** The content of a leaderboard row, which a screen reader announces as one element. */
export function Ranking({
  row,
  isCompact = false,
  onPress,
}: RankingProps): ReactElement {
  const { t } = useTranslation();
  const { profile } = useSession();
  const { distanceUnit } = usePreferences();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const isInline = isCompact || !isLargeText;
  const isTopRank = row.rank <= MAX_HIGHLIGHTED_RANK && row.points > 0;
  const rank = formatInteger(row.rank);
  const points = formatInteger(row.points);
  const name = row.is_current_user
    ? (profile?.display_name ?? null)
    : row.display_name;
  const title = row.is_current_user
    ? t('community.leaderboard.you')
    : (name ?? t('common.anonymousWalker'));
  const totals = t('community.leaderboard.totals', {
    distance: row.is_current_user
      ? formatDistance(row.distance_m, distanceUnit)
      : formatRoundedDistance(row.distance_m, distanceUnit),
    count: row.walks,
    formattedCount: formatInteger(row.walks),
  });
  const label = t('community.leaderboard.rowLabel', {
    rank,
    name: title,
    points,
    totals,
  });

  const content = (
    <>
      <AppText
        variant="bodyStrong"
        color={isTopRank ? 'highlight' : 'textMuted'}
        align="center"
        style={styles.rank}
      >
        {rank}
      </AppText>
      {!isLargeText && !isNarrowScreen && (
        <Avatar
          name={name}
          tone={isTopRank || row.is_current_user ? 'highlight' : 'primary'}
        />
      )}
      <View style={[styles.details, isInline && styles.inlineDetails]}>
        <View style={isInline && styles.details}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.8}>
            {title}
          </AppText>
          {!isCompact && (
            <AppText variant="caption" color="textMuted">
              {totals}
            </AppText>
          )}
        </View>
        <AppText variant="figureSmall" style={styles.points}>
          {points}{' '}
          <AppText variant="small" color="textMuted">
            {t('community.leaderboard.pointsUnit')}
          </AppText>
        </AppText>
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={t('community.leaderboard.rowHint')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  rank: { minWidth: 24, flexShrink: 0, fontVariant: ['tabular-nums'] },
  details: { flex: 1 },
  inlineDetails: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  points: { fontSize: 18 },
});
