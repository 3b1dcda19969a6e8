import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/common/Screen';
import { SearchHeader } from '../components/common/SearchHeader';
import { StatusMessage } from '../components/common/StatusMessage';
import { DownloadNotice } from '../components/history/DownloadNotice';
import { TotalsCard } from '../components/history/TotalsCard';
import { WalkList } from '../components/history/WalkList';
import { searchWalks } from '../history/search';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useWalkHistory } from '../walks/useWalkHistory';
import { spacing } from '../styles/theme';

export function HistorySearchScreen(): ReactElement {
  const navigation = useNavigation();
  const { walks } = useWalkHistory();
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // The field renders first, so that typing stays responsive in a long history.
  const query = useDeferredValue(text);
  const results = useMemo(() => searchWalks(walks, query), [walks, query]);
  const resultCountText = t('history.search.resultCount', {
    count: results.length,
  });
  useAnnouncement(query && resultCountText);

  return (
    <Screen
      isScrollable={results.length === 0}
      header={
        <SearchHeader
          label={t('history.search.label')}
          placeholder={t('history.search.placeholder')}
          value={text}
          onChangeText={setText}
          onClose={navigation.goBack}
        />
      }
    >
      {results.length === 0 && <DownloadNotice />}
      {results.length === 0 ? (
        <StatusMessage
          icon="magnify"
          title={t('history.search.emptyTitle')}
          message={t('history.search.emptyMessage')}
        />
      ) : (
        <WalkList
          items={results}
          query={query}
          header={
            <View style={styles.resultHeader}>
              <DownloadNotice />
              <TotalsCard
                showsWalkCount={false}
                title={resultCountText}
                walks={results}
              />
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  resultHeader: { gap: spacing.md, marginBottom: spacing.md },
});
