import type { ReactElement } from 'react';
import { GroupInvite } from '../components/groups/GroupInvite';
import { GroupLoader } from '../components/groups/GroupLoader';
import type { TabStackScreenProps } from '../navigation/types';

export function GroupInviteScreen({
  route,
}: TabStackScreenProps<'GroupInvite'>): ReactElement {
  const { groupId } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {loadedGroup => <GroupInvite {...loadedGroup} />}
    </GroupLoader>
  );
}
