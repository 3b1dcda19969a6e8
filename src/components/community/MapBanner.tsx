import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommunityRoutesResult } from '../../community/useCommunityRoutes';
import { floatingShadow } from '../../styles/theme';
import { Banner } from '../common/Banner';
import { describeFailure } from './describeFailure';
import { OldCopyBanner } from './OldCopyBanner';

/** The offline, error, updating or empty state of the map. */
export function MapBanner({
  result,
  showsEmptyState,
}: {
  result: CommunityRoutesResult;
  showsEmptyState: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { snapshot, failure, isUpdating, matchesViewport } = result;
  const isCurrent = matchesViewport && !failure && !isUpdating;

  if (failure && !snapshot) {
    return <Banner {...describeFailure(failure, t)} style={floatingShadow} />;
  }
  if (showsEmptyState && isCurrent && snapshot?.data.route_count === 0) {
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
  return <OldCopyBanner result={result} style={floatingShadow} />;
}
