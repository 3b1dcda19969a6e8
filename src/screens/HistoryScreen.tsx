import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../components/common/Chip';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { AddWalkButton } from '../components/history/AddWalkButton';
import { HistoryNotices } from '../components/history/HistoryNotices';
import { HistoryPlaceholder } from '../components/history/HistoryPlaceholder';
import { WalkList } from '../components/history/WalkList';
import { groupByMonth } from '../history/months';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { useWalkHistory } from '../walks/useWalkHistory';
import type { TabStackScreenProps } from '../navigation/types';
import { spacing } from '../styles/theme';

const SKELETON_HEIGHTS = [200, 88, 88, 88];

export function HistoryScreen({
  navigation,
}: TabStackScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const { walks } = useWalkHistory();
  const items = useMemo(
    () => groupByMonth(walks).flatMap(month => [month, ...month.walks]),
    [walks],
  );
  const hasWalks = walks.length > 0;

  function openMyMap(): void {
    navigation.navigate('MyMap');
  }

  const header = (
    <View style={styles.header}>
      <ScreenTitle
        title={t('history.title')}
        trailing={
          <View style={styles.actions}>
            <AddWalkButton />
            {hasWalks && (
              <IconButton
                icon="magnify"
                accessibilityLabel={t('history.search.open')}
                onPress={() => navigation.navigate('HistorySearch')}
              />
            )}
            {isLargeText || isNarrowScreen ? (
              <IconButton
                icon="map-outline"
                accessibilityLabel={t('myMap.title')}
                onPress={openMyMap}
              />
            ) : (
              <Chip
                icon="map-outline"
                label={t('myMap.title')}
                onPress={openMyMap}
              />
            )}
          </View>
        }
      />
    </View>
  );

  if (hasWalks) {
    return (
      <Screen header={header} isScrollable={false}>
        <WalkList items={items} header={<HistoryNotices />} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <HistoryNotices />
      <HistoryPlaceholder
        skeletonHeights={SKELETON_HEIGHTS}
        emptyState={{ icon: 'walk', title: t('history.empty') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
