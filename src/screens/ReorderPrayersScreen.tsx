import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { MoveButtons } from '../components/prayer/MoveButtons';
import {
  ReorderRow,
  useReorderRowHeight,
} from '../components/prayer/ReorderRow';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { RootScreenProps } from '../navigation/types';
import { usePrayerOrder } from '../prayer/list/usePrayerOrder';
import { spacing } from '../styles/theme';

/** In screen heights. Each rendered row runs animations, so the default of 21 is slow. */
const WINDOW_SIZE = 5;

export function ReorderPrayersScreen({
  navigation,
}: RootScreenProps<'ReorderPrayers'>): ReactElement {
  const { t } = useTranslation();
  const { prayers, movePrayer } = usePrayerOrder();
  const rowHeight = useReorderRowHeight();
  const listRef = useRef<FlatList>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIndex = prayers.findIndex(({ id }) => id === selectedId);
  useAnnouncement(
    selectedIndex < 0
      ? undefined
      : t('prayer.guide.listPosition', {
          position: selectedIndex + 1,
          total: prayers.length,
        }),
  );

  function moveSelectedPrayer(index: number): void {
    movePrayer(prayers[selectedIndex].id, index);
    listRef.current?.scrollToIndex({
      index,
      viewPosition: 0.5,
      animated: false,
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('prayer.reorder.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          <MoveButtons
            index={selectedIndex}
            rowCount={prayers.length}
            onMove={moveSelectedPrayer}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.3}
        style={styles.hint}
      >
        {t('prayer.reorder.hint')}
      </AppText>
      <ReorderableList
        ref={listRef}
        data={[...prayers]}
        keyExtractor={prayer => prayer.id}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        windowSize={WINDOW_SIZE}
        renderItem={({ item }) => (
          <ReorderRow
            prayer={item}
            height={rowHeight}
            isSelected={item.id === selectedId}
            onSelect={setSelectedId}
          />
        )}
        onReorder={({ from, to }) => movePrayer(prayers[from].id, to)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
