import type { ReactElement } from 'react';
import { WalkDetail } from '../components/history/WalkDetail';
import { useDeletionToast } from '../history/useDeletionToast';
import { useSavedWalk } from '../history/useSavedWalk';
import type { TabStackScreenProps } from '../navigation/types';

export function WalkDetailScreen({
  route,
}: TabStackScreenProps<'WalkDetail'>): ReactElement | null {
  const walk = useSavedWalk(route.params.localId);
  useDeletionToast(walk === undefined);
  return walk ? <WalkDetail key={walk.localId} walk={walk} /> : null;
}
