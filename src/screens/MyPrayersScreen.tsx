import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { Skeleton } from '../components/common/Skeleton';
import { StatusMessage } from '../components/common/StatusMessage';
import { AnswersSummary } from '../components/prayer/AnswersSummary';
import { PrayerEntryList } from '../components/prayer/PrayerEntryList';
import { PrayerSyncNotice } from '../components/prayer/PrayerSyncNotice';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import type { TabStackScreenProps } from '../navigation/types';
import type { PrayerEntry } from '../prayer/list/prayerEntries';
import { usePrayerEntries } from '../prayer/list/usePrayerEntries';
import { spacing } from '../styles/theme';

const VIEWS = ['praying', 'answered'] as const;
const EMPTY_ICONS = {
  praying: 'hands-pray',
  answered: 'check-decagram',
} as const;
const SKELETON_HEIGHTS = [72, 72, 72];
/** Lets the form's closing transition end, and the list measure its new rows. */
const SCROLL_DELAY_MS = 400;

export function MyPrayersScreen({
  navigation,
}: TabStackScreenProps<'MyPrayers'>): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { prayers, answers, isLoading } = usePrayerEntries();
  const [view, setView] = useState<(typeof VIEWS)[number]>('praying');
  const entriesByView = { praying: prayers, answered: answers };
  const entries = entriesByView[view];
  const listRef = useRef<FlashListRef<PrayerEntry>>(null);
  const countBeforeAddingRef = useRef(Infinity);

  function openAddPrayers(): void {
    countBeforeAddingRef.current = prayers.length;
    setView('praying');
    navigation.navigate('AddPrayers');
  }

  // Prayers that were just added are at the end.
  useFocusEffect(
    useCallback(() => {
      const hasAddedPrayers = prayers.length > countBeforeAddingRef.current;
      countBeforeAddingRef.current = Infinity;
      if (hasAddedPrayers) {
        const timer = setTimeout(
          () => listRef.current?.scrollToEnd(),
          SCROLL_DELAY_MS,
        );
        return () => clearTimeout(timer);
      }
    }, [prayers.length]),
  );

  const header = (
    <>
      <ScreenHeader
        title={t('prayer.list.title')}
        onBack={navigation.goBack}
        trailing={
          <>
            {view === 'praying' && prayers.length > 1 && (
              <IconButton
                icon="swap-vertical"
                accessibilityLabel={t('prayer.reorder.title')}
                onPress={() => navigation.navigate('ReorderPrayers')}
              />
            )}
            {prayers.length + answers.length > 0 && (
              <IconButton
                icon="magnify"
                accessibilityLabel={t('prayer.search.open')}
                onPress={() => navigation.navigate('PrayerSearch')}
              />
            )}
          </>
        }
      />
      <SegmentedControl
        options={VIEWS.map(value => ({
          value,
          label: t(`prayer.list.${value}.tab`, {
            count: entriesByView[value].length,
          }),
        }))}
        value={view}
        onChange={value => setView(value)}
        style={styles.views}
      />
    </>
  );

  const placeholder = isLoading ? (
    <Skeleton heights={SKELETON_HEIGHTS} />
  ) : (
    <StatusMessage
      icon={isShortScreen ? undefined : EMPTY_ICONS[view]}
      title={t(`prayer.list.${view}.emptyTitle`)}
      message={t(`prayer.list.${view}.emptyMessage`)}
    />
  );

  return (
    <Screen
      header={header}
      isScrollable={entries.length === 0}
      footer={
        <Button
          icon="plus"
          label={t('prayer.add.title')}
          onPress={openAddPrayers}
        />
      }
    >
      {entries.length === 0 && <PrayerSyncNotice />}
      {entries.length === 0 ? (
        placeholder
      ) : (
        <PrayerEntryList
          key={view}
          ref={listRef}
          entries={entries}
          header={
            <>
              <PrayerSyncNotice />
              {view === 'answered' && <AnswersSummary answers={answers} />}
            </>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
});
