import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryFailure } from '../../community/useCommunityQuery';
import { Skeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { describeFailure } from './describeFailure';

interface QueryPlaceholderProps {
  failure: QueryFailure | null;
  skeletonHeights: readonly number[];
}

/** The loading, offline or error state of a query that has no data. */
export function QueryPlaceholder({
  failure,
  skeletonHeights,
}: QueryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  return failure ? (
    <StatusMessage {...describeFailure(failure, t)} />
  ) : (
    <Skeleton heights={skeletonHeights} />
  );
}
