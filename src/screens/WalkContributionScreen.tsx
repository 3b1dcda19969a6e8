import type { ReactElement } from 'react';
import { ContributionSummary } from '../components/groups/ContributionSummary';
import { useSavedWalk } from '../history/useSavedWalk';
import type { RootScreenProps } from '../navigation/types';

export function WalkContributionScreen({
  route,
}: RootScreenProps<'WalkContribution'>): ReactElement | null {
  const walk = useSavedWalk(route.params.localId);
  return walk ? <ContributionSummary walk={walk} /> : null;
}
