import { memo } from 'react';
import type { LeaderboardRow } from '../../api/generated';
import { isNamedWalker } from '../../community/namedWalker';
import { useTheme } from '../../context/ThemeContext';
import { CardListItem } from '../common/CardListItem';
import type { ModerationRequest } from './ModerationSheet';
import { Ranking } from './Ranking';

interface RankingListItemProps {
  row: LeaderboardRow;
  isFirst: boolean;
  isLast: boolean;
  onModerate(request: ModerationRequest): void;
}

export const RankingListItem = memo(
  ({ row, onModerate, ...itemProps }: RankingListItemProps) => {
    const { colors } = useTheme();
    return (
      <CardListItem
        {...itemProps}
        style={
          row.is_current_user && { backgroundColor: colors.primaryContainer }
        }
      >
        <Ranking
          row={row}
          onPress={
            isNamedWalker(row) && !row.is_current_user
              ? () => onModerate({ kind: 'walkerMenu', walker: row })
              : undefined
          }
        />
      </CardListItem>
    );
  },
);
