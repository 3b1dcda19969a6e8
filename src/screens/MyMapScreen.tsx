import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { HistoryPlaceholder } from '../components/history/HistoryPlaceholder';
import { MyMap } from '../components/history/MyMap';
import { hasMapShapes } from '../history/myMapBounds';
import { useWalkHistory } from '../walks/useWalkHistory';
import type { TabStackScreenProps } from '../navigation/types';

const SKELETON_HEIGHTS = [360, 112];

export function MyMapScreen({
  navigation,
}: TabStackScreenProps<'MyMap'>): ReactElement {
  const { t } = useTranslation();
  const { walks } = useWalkHistory();
  const mappedWalks = useMemo(() => walks.filter(hasMapShapes), [walks]);
  const header = (
    <ScreenHeader title={t('myMap.title')} onBack={navigation.goBack} />
  );

  if (mappedWalks.length > 0) {
    return (
      <Screen header={header} isScrollable={false}>
        <MyMap walks={mappedWalks} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <HistoryPlaceholder
        skeletonHeights={SKELETON_HEIGHTS}
        emptyState={{
          icon: 'map-outline',
          title: t('myMap.emptyTitle'),
          message: t('myMap.emptyMessage'),
        }}
      />
    </Screen>
  );
}
