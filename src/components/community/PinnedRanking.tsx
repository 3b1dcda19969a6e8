import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeaderboardRow } from '../../api/generated';
import { createStylesHook } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/theme';
import { Card } from '../common/Card';
import { RowContent } from '../common/RowContent';
import { Ranking } from './Ranking';

interface PinnedRankingProps {
  /** Null when the user has no walk in the period. */
  row: LeaderboardRow | null;
}

/** The user's own row, fixed below the list. */
export function PinnedRanking({
  row,
}: PinnedRankingProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  // With large text, the invitation would cover a third of the list.
  if (row === null && isLargeText) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {row ? (
        <Ranking row={row} isCompact={isLargeText} />
      ) : (
        <RowContent icon="walk" title={t('community.leaderboard.unranked')} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      marginHorizontal: spacing.lg,
      marginVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: 0,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
