import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import type { PrayerEntry } from '../../prayer/list/prayerEntries';
import { spacing } from '../../styles/theme';
import { SEARCHABLE_LIST_PROPS } from '../common/searchableListProps';
import { PrayerCard } from './PrayerCard';

interface PrayerEntryListProps {
  entries: readonly PrayerEntry[];
  header?: ReactElement;
  ref?: Ref<FlashListRef<PrayerEntry>>;
}

export function PrayerEntryList({
  entries,
  header,
  ref,
}: PrayerEntryListProps): ReactElement {
  const today = useToday();
  return (
    <FlashList
      ref={ref}
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <PrayerCard entry={item} today={today} />}
      ListHeaderComponent={header}
      {...SEARCHABLE_LIST_PROPS}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
