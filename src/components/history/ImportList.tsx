import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeRefusal } from '../../gpx/describeRefusal';
import type { ImportRow } from '../../gpx/importReview';
import { spacing } from '../../styles/theme';
import { AppList } from '../common/AppList';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { DownloadNotice } from './DownloadNotice';
import { ImportWalkRow } from './ImportWalkRow';

interface ImportListProps {
  rows: readonly ImportRow[];
  onSelectWalk(localId: string, isSelected: boolean): void;
}

export function ImportList({
  rows,
  onSelectWalk,
}: ImportListProps): ReactElement {
  const { t } = useTranslation();

  function renderRow(row: ImportRow): ReactElement {
    switch (row.type) {
      case 'file':
        return (
          <AppText
            role="heading"
            variant="label"
            numberOfLines={2}
            style={styles.fileName}
          >
            {row.name}
          </AppText>
        );
      case 'refusal':
        return (
          <Banner icon="file-alert-outline" message={describeRefusal(row)} />
        );
      case 'walk':
        return <ImportWalkRow reviewedWalk={row} onSelect={onSelectWalk} />;
    }
  }

  return (
    <AppList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={DownloadNotice}
      ListFooterComponent={
        rows.some(row => row.type === 'walk') ? (
          <AppText variant="caption" color="textMuted" style={styles.footer}>
            {t('history.import.privateNote')}
          </AppText>
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  row: { paddingBottom: spacing.sm },
  fileName: { paddingTop: spacing.sm },
  footer: { paddingVertical: spacing.sm },
});
