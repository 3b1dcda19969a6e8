import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import type { PrayerEntry } from '../../prayer/list/prayerEntries';
import { spacing } from '../../styles/theme';
import { AppList } from '../common/AppList';
import { PrayerCard } from './PrayerCard';

interface PrayerEntryListProps {
  entries: readonly PrayerEntry[];
  header?: ReactElement;
  ref?: RefObject<FlashListRef<PrayerEntry> | null>;
}

export function PrayerEntryList({
  entries,
  header,
  ref,
}: PrayerEntryListProps): ReactElement {
  const today = useToday();
  return (
    <AppList
      listRef={ref}
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <PrayerCard entry={item} today={today} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
