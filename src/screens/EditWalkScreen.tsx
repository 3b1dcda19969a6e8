import type { ReactElement } from 'react';
import { EditWalkForm } from '../components/history/EditWalkForm';
import { useSavedWalk } from '../history/useSavedWalk';
import type { RootScreenProps } from '../navigation/types';

export function EditWalkScreen({
  route,
}: RootScreenProps<'EditWalk'>): ReactElement | null {
  const walk = useSavedWalk(route.params.localId);
  return walk ? <EditWalkForm walk={walk} /> : null;
}
