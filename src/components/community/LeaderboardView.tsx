import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';
import type { LeaderboardPeriod } from '../../api/generated';
import { createLeaderboardQuery } from '../../community/queries';
import { useRuntime } from '../../context/RuntimeContext';
import { useCommunityQuery } from '../../community/useCommunityQuery';
import { spacing } from '../../styles/theme';
import { StatusMessage } from '../common/StatusMessage';
import { CommunityTotal } from './CommunityTotal';
import { ModerationSheet, type ModerationRequest } from './ModerationSheet';
import { OldCopyBanner } from './OldCopyBanner';
import { PeriodPicker } from './PeriodPicker';
import { PinnedRanking } from './PinnedRanking';
import { QueryPlaceholder } from './QueryPlaceholder';
import { RankingListItem } from './RankingListItem';

const SKELETON_HEIGHTS = [92, 64, 64, 64, 64, 64];
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90 };

export function LeaderboardView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useRuntime().services;
  const [period, setPeriod] = useState<LeaderboardPeriod>('week');
  const [visibleIndices, setVisibleIndices] = useState<(number | null)[]>([]);
  const [moderation, setModeration] = useState<ModerationRequest | null>(null);
  const result = useCommunityQuery(
    createLeaderboardQuery(period, clock.getTimeZone()),
  );
  const leaderboard = result.snapshot?.data;
  const rows = leaderboard?.rows ?? [];
  const isOwnRowVisible = visibleIndices.includes(
    rows.findIndex(row => row.is_current_user),
  );
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleIndices(viewableItems.map(({ index }) => index)),
    [],
  );

  return (
    <View style={styles.container}>
      <FlatList
        data={rows}
        renderItem={({ item: row, index }) => (
          <RankingListItem
            row={row}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onModerate={setModeration}
          />
        )}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <PeriodPicker period={period} onChange={setPeriod} />
            <OldCopyBanner result={result} />
            {leaderboard && rows.length > 0 && (
              <CommunityTotal period={period} leaderboard={leaderboard} />
            )}
          </View>
        }
        ListEmptyComponent={
          leaderboard ? (
            <StatusMessage
              icon="shoe-print"
              title={t(`community.leaderboard.emptyTitle.${period}`)}
              message={t('community.status.emptyMessage')}
              action={{
                label: t('common.goForWalk'),
                onPress: () =>
                  navigation.navigate('Tabs', { screen: 'WalkTab' }),
              }}
            />
          ) : (
            <QueryPlaceholder
              failure={result.failure}
              skeletonHeights={SKELETON_HEIGHTS}
            />
          )
        }
      />
      {leaderboard && rows.length > 0 && !isOwnRowVisible && (
        <PinnedRanking row={leaderboard.current_user_row} />
      )}
      {moderation && (
        <ModerationSheet request={moderation} onChange={setModeration} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: 0 },
  header: { gap: spacing.md, marginBottom: spacing.md },
});
