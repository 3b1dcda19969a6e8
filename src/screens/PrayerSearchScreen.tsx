import type { FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { SearchHeader } from '../components/common/SearchHeader';
import { StatusMessage } from '../components/common/StatusMessage';
import { PrayerEntryList } from '../components/prayer/PrayerEntryList';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { TabStackScreenProps } from '../navigation/types';
import { searchPrayers, type PrayerEntry } from '../prayer/list/prayerEntries';
import { usePrayerEntries } from '../prayer/list/usePrayerEntries';

export function PrayerSearchScreen({
  navigation,
}: TabStackScreenProps<'PrayerSearch'>): ReactElement {
  const { t } = useTranslation();
  const { prayers, answers } = usePrayerEntries();
  const listRef = useRef<FlashListRef<PrayerEntry>>(null);
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  const results = useMemo(
    () => searchPrayers([...prayers, ...answers], query),
    [prayers, answers, query],
  );
  useAnnouncement(
    query && t('prayer.search.resultCount', { count: results.length }),
  );
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <Screen
      isScrollable={results.length === 0}
      header={
        <SearchHeader
          label={t('prayer.search.label')}
          placeholder={t('prayer.search.placeholder')}
          value={text}
          onChangeText={setText}
          onClose={navigation.goBack}
        />
      }
    >
      {results.length === 0 ? (
        <StatusMessage
          icon="magnify"
          title={t('prayer.search.emptyTitle')}
          message={t('prayer.search.emptyMessage')}
        />
      ) : (
        <PrayerEntryList ref={listRef} entries={results} />
      )}
    </Screen>
  );
}
