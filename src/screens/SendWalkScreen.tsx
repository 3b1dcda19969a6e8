import type { ReactElement } from 'react';
import { SendWalk } from '../components/history/SendWalk';
import { useSavedWalk } from '../history/useSavedWalk';
import type { RootScreenProps } from '../navigation/types';

export function SendWalkScreen({
  route,
}: RootScreenProps<'SendWalk'>): ReactElement | null {
  const walk = useSavedWalk(route.params.localId);
  return walk ? <SendWalk walk={walk} /> : null;
}
