import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../account/useSession';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import type { WalkMonth } from '../../history/months';
import { findExcerpt } from '../../history/search';
import { useOpenWalk } from '../../history/useOpenWalk';
import { useRecorderStatus } from '../../recording/useRecorderStatus';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles/theme';
import type { SavedWalk } from '../../types/walk';
import { AppList } from '../common/AppList';
import { MonthCard } from './MonthCard';
import { WalkRow } from './WalkRow';

type ListItem = WalkMonth | SavedWalk;

interface WalkListProps {
  items: readonly ListItem[];
  header: ReactElement;
  /** Rows quote the text that matches it. */
  query?: string;
}

function isMonth(item: ListItem): item is WalkMonth {
  return 'yearMonth' in item;
}

export function WalkList({
  items,
  header,
  query,
}: WalkListProps): ReactElement {
  const today = useToday();
  const openWalk = useOpenWalk();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const isRecorderIdle = useRecorderStatus() === 'idle';
  const { syncQueue } = useRuntime();
  const isSignedIn = useSession().status === 'signedIn';
  const refreshAction = useAction(syncQueue.flushSyncQueue);

  useScrollToTop(listRef);
  // A walk that was just saved, and the results of a new query, are at the top.
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [isRecorderIdle, query]);

  return (
    <AppList
      listRef={listRef}
      data={items}
      keyExtractor={item => (isMonth(item) ? item.yearMonth : item.localId)}
      getItemType={item => (isMonth(item) ? 'month' : 'walk')}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {isMonth(item) ? (
            <MonthCard month={item} />
          ) : (
            <WalkRow
              walk={item}
              today={today}
              excerpt={query && findExcerpt(item, query)}
              onPress={openWalk}
            />
          )}
        </View>
      )}
      refreshing={refreshAction.isPending}
      onRefresh={isSignedIn ? refreshAction.runAction : undefined}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  item: { paddingBottom: spacing.md },
});
