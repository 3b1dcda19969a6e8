import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Town } from '../api/generated';
import { TOWNS_QUERY } from '../community/queries';
import { filterByCounty, sortByName } from '../community/townProgress';
import { CountySummary } from '../components/community/CountySummary';
import { TownGroup } from '../components/community/TownGroup';
import { TownsLayout } from '../components/community/TownsLayout';
import { useCommunityQuery } from '../community/useCommunityQuery';
import { useUncountedWalks } from '../community/useUncountedWalks';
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
  const uncountedWalks = useUncountedWalks(towns);

  function openTown(town: Town): void {
    navigation.navigate('Town', { town });
  }

  return (
    <TownsLayout
      // A zero-width space lets "Derry/Londonderry" wrap at its slash.
      title={county.replace('/', '/\u200b')}
      hero={
        allTowns &&
        towns.length > 0 && (
          <CountySummary
            allTowns={allTowns}
            towns={towns}
            onTownPress={openTown}
          />
        )
      }
      result={result}
    >
      <TownGroup
        title={t('community.ireland.uncounted')}
        towns={towns.filter(town => uncountedWalks.has(town.id))}
        getSubtitle={town =>
          t(`community.town.uncounted.${uncountedWalks.get(town.id)!.reason}`)
        }
        onTownPress={openTown}
      />
      <TownGroup
        title={t('community.ireland.uncovered')}
        towns={towns.filter(
          town => !town.covered && !uncountedWalks.has(town.id),
        )}
        onTownPress={openTown}
      />
      <TownGroup
        title={t('community.ireland.covered')}
        towns={towns.filter(town => town.covered)}
        onTownPress={openTown}
      />
    </TownsLayout>
  );
}
