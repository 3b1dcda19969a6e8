import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LeaderboardRow } from '../../api/generated';
import { isNamedWalker } from '../../community/namedWalker';
import { createStylesHook } from '../../context/ThemeContext';
import { radii, spacing } from '../../styles/theme';
import { Divider } from '../common/Divider';
import type { ModerationRequest } from './ModerationSheet';
import { Ranking } from './Ranking';

interface RankingListItemProps {
  row: LeaderboardRow;
  isFirst: boolean;
  isLast: boolean;
  onModerate(request: ModerationRequest): void;
}

/** Draws its own part of the card, because a virtualised list has no common wrapper. */
export const RankingListItem = memo(
  ({ row, isFirst, isLast, onModerate }: RankingListItemProps) => {
    const styles = useStyles();
    return (
      <View
        style={[
          styles.item,
          isFirst && styles.first,
          isLast && styles.last,
          row.is_current_user && styles.currentUser,
        ]}
      >
        <Ranking
          row={row}
          onPress={
            isNamedWalker(row) && !row.is_current_user
              ? () => onModerate({ kind: 'walkerMenu', walker: row })
              : undefined
          }
        />
        {!isLast && <Divider />}
      </View>
    );
  },
);

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    item: {
      paddingHorizontal: spacing.md,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    currentUser: { backgroundColor: colors.primaryContainer },
  }),
);
