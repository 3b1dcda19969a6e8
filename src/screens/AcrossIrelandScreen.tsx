import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOWNS_QUERY } from '../community/queries';
import { listCounties } from '../community/townProgress';
import { LinkRow } from '../components/common/LinkRow';
import { RowGroup } from '../components/common/RowGroup';
import { CountyRow } from '../components/community/CountyRow';
import { IslandSummary } from '../components/community/IslandSummary';
import { TownsLayout } from '../components/community/TownsLayout';
import { useCommunityQuery } from '../community/useCommunityQuery';
import type { TabStackScreenProps } from '../navigation/types';

export function AcrossIrelandScreen({
  navigation,
}: TabStackScreenProps<'AcrossIreland'>): ReactElement {
  const { t } = useTranslation();
  const result = useCommunityQuery(TOWNS_QUERY);
  const towns = result.snapshot?.data.towns;
  const counties = useMemo(() => listCounties(towns ?? []), [towns]);

  function openCounty(county: string): void {
    navigation.navigate('County', { county });
  }

  return (
    <TownsLayout
      title={t('community.ireland.title')}
      hero={
        <IslandSummary
          towns={towns}
          counties={counties}
          onCountyPress={openCounty}
        />
      }
      result={result}
    >
      <RowGroup>
        <LinkRow
          icon="magnify"
          title={t('community.search.label')}
          onPress={() => navigation.navigate('TownSearch')}
        />
      </RowGroup>
      <RowGroup title={t('community.ireland.counties')}>
        {counties.map(county => (
          <CountyRow
            key={county.name}
            county={county}
            onPress={() => openCounty(county.name)}
          />
        ))}
      </RowGroup>
    </TownsLayout>
  );
}
