import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import type { LeaderboardRow } from '../../api/generated';
import { createStylesHook } from '../../context/ThemeContext';
import { spacing } from '../../styles/theme';
import { Card } from '../common/Card';
import { RowContent } from '../common/RowContent';
import { Ranking } from './Ranking';

interface PinnedRankingProps extends Pick<ViewProps, 'onLayout'> {
  /** Null when the user has no walk in the period. */
  row: LeaderboardRow | null;
}

/** The user's own row, over the bottom of the list. */
export function PinnedRanking({
  row,
  onLayout,
}: PinnedRankingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onLayout={onLayout} style={useStyles().card}>
      {row ? (
        <Ranking row={row} />
      ) : (
        <RowContent icon="walk" title={t('community.leaderboard.unranked')} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      bottom: spacing.md,
      paddingVertical: 0,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
