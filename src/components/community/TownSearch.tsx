import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Town } from '../../api/generated';
import { TOWNS_QUERY } from '../../community/queries';
import { searchTowns } from '../../community/searchTowns';
import { useCommunityQuery } from '../../community/useCommunityQuery';
import { AppList } from '../common/AppList';
import { Divider } from '../common/Divider';
import { Screen } from '../common/Screen';
import { SearchHeader } from '../common/SearchHeader';
import { StatusMessage } from '../common/StatusMessage';
import { QueryContent } from './QueryContent';
import { TownRow } from './TownRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/theme';

interface TownSearchProps {
  onTownPress(town: Town): void;
  onClose(): void;
}

/** Fills the screen. */
export function TownSearch({
  onTownPress,
  onClose,
}: TownSearchProps): ReactElement {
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
          onClose={onClose}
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
        <AppList
          // The results of a new query start at the top.
          key={query}
          data={matches}
          renderItem={({ item }) => (
            <TownRow
              town={item}
              subtitle={t('community.town.county', { county: item.county })}
              onPress={onTownPress}
            />
          )}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
});
