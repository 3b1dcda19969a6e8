import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTE_WINDOW_DAYS, TOWNS_QUERY } from '../community/queries';
import { listCounties } from '../community/townProgress';
import { AppText } from '../components/common/AppText';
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

  return (
    <TownsLayout
      title={t('community.ireland.title')}
      hero={<IslandSummary towns={towns} counties={counties} />}
      result={result}
    >
      <RowGroup title={t('community.ireland.counties')}>
        {counties.map(county => (
          <CountyRow
            key={county.name}
            county={county}
            onPress={() =>
              navigation.navigate('County', { county: county.name })
            }
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        {t('community.ireland.explanation', { days: ROUTE_WINDOW_DAYS })}
      </AppText>
    </TownsLayout>
  );
}
