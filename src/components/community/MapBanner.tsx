import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommunityRoutesResult } from '../../community/useCommunityRoutes';
import { floatingShadow } from '../../styles/theme';
import { Banner } from '../common/Banner';
import { FailureBanner } from './FailureBanner';

/** The offline, error or empty state of the map. */
export function MapBanner({
  result,
}: {
  result: CommunityRoutesResult;
}): ReactElement | null {
  const { t } = useTranslation();

  if (result.failure) {
    return <FailureBanner result={result} style={floatingShadow} />;
  }
  if (result.matchesViewport && result.snapshot?.data.route_count === 0) {
    return (
      <Banner
        icon="shoe-print"
        tone="primary"
        title={t('community.map.emptyTitle')}
        message={t('community.status.emptyMessage')}
        style={floatingShadow}
      />
    );
  }
  return null;
}
