import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { TextField } from '../components/common/TextField';
import { DownloadNotice } from '../components/history/DownloadNotice';
import { TotalsCard } from '../components/history/TotalsCard';
import { WalkList } from '../components/history/WalkList';
import { searchWalks } from '../history/search';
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

  return (
    <Screen
      isScrollable={results.length === 0}
      header={
        <View style={styles.header}>
          <TextField
            autoFocus
            isLabelHidden
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
            icon="magnify"
            label={t('history.search.label')}
            placeholder={t('history.search.placeholder')}
            value={text}
            onChangeText={setText}
            trailing={
              <IconButton
                icon="close"
                accessibilityLabel={t('history.search.close')}
                onPress={navigation.goBack}
              />
            }
          />
        </View>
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
              <View aria-live="polite">
                <TotalsCard
                  showsWalkCount={false}
                  title={t('history.search.resultCount', {
                    count: results.length,
                  })}
                  walks={results}
                />
              </View>
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  resultHeader: { gap: spacing.md, marginBottom: spacing.md },
});
