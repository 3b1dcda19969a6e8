import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Town } from '../api/generated';
import { TOWNS_QUERY } from '../community/queries';
import { filterByCounty, sortByName } from '../community/townProgress';
import { CountySummary } from '../components/community/CountySummary';
import { TownGroup } from '../components/community/TownGroup';
import { TownsLayout } from '../components/community/TownsLayout';
import { useCommunityQuery } from '../community/useCommunityQuery';
import type { TabStackScreenProps } from '../navigation/types';

export function CountyScreen({
  navigation,
  route,
}: TabStackScreenProps<'County'>): ReactElement {
  const { t } = useTranslation();
  const { county } = route.params;
  const result = useCommunityQuery(TOWNS_QUERY);
  const allTowns = result.snapshot?.data.towns;
  const towns = useMemo(
    () => sortByName(filterByCounty(allTowns ?? [], county)),
    [allTowns, county],
  );

  function showTownOnMap({ lat, lng }: Town): void {
    navigation.popTo('Community', {
      mapCenter: { latitude: lat, longitude: lng },
    });
  }

  return (
    <TownsLayout
      // A zero-width space lets "Derry/Londonderry" wrap at its slash.
      title={county.replace('/', '/\u200b')}
      hero={<CountySummary towns={towns} />}
      result={result}
    >
      <TownGroup
        title={t('community.ireland.uncovered')}
        towns={towns.filter(town => !town.covered)}
        onTownPress={showTownOnMap}
      />
      <TownGroup
        title={t('community.ireland.covered')}
        towns={towns.filter(town => town.covered)}
        onTownPress={showTownOnMap}
      />
    </TownsLayout>
  );
}
