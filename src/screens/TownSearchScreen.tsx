import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOWNS_QUERY } from '../community/queries';
import { searchTowns } from '../community/searchTowns';
import { useCommunityQuery } from '../community/useCommunityQuery';
import { Divider } from '../components/common/Divider';
import { Screen } from '../components/common/Screen';
import { SearchHeader } from '../components/common/SearchHeader';
import { StatusMessage } from '../components/common/StatusMessage';
import { QueryContent } from '../components/community/QueryContent';
import { TownRow } from '../components/community/TownRow';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { TabStackScreenProps } from '../navigation/types';
import { spacing } from '../styles/theme';

export function TownSearchScreen({
  navigation,
}: TabStackScreenProps<'TownSearch'>): ReactElement {
  const { t } = useTranslation();
  const result = useCommunityQuery(TOWNS_QUERY);
  const towns = result.snapshot?.data.towns;
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const matches = useMemo(
    () => searchTowns(towns ?? [], query),
    [towns, query],
  );
  const status = query === '' ? 'blank' : 'empty';
  useAnnouncement(
    query && t('community.search.resultCount', { count: matches.length }),
  );

  return (
    <Screen
      isScrollable={matches.length === 0}
      header={
        <SearchHeader
          label={t('community.search.label')}
          placeholder={t('community.search.placeholder')}
          value={text}
          onChangeText={setText}
          onClose={navigation.goBack}
        />
      }
    >
      {matches.length === 0 ? (
        <QueryContent result={result}>
          <StatusMessage
            icon="map-search-outline"
            title={t(`community.search.${status}Title`)}
            message={t(`community.search.${status}Message`)}
          />
        </QueryContent>
      ) : (
        <FlashList
          // The results of a new query start at the top.
          key={query}
          data={matches}
          renderItem={({ item }) => (
            <TownRow
              town={item}
              subtitle={t('community.town.county', { county: item.county })}
              onPress={town => navigation.navigate('Town', { town })}
            />
          )}
          ItemSeparatorComponent={Divider}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
});
