import type { ReactElement } from 'react';
import { GroupLoader } from '../components/groups/GroupLoader';
import { GroupSettings } from '../components/groups/GroupSettings';
import type { TabStackScreenProps } from '../navigation/types';

export function GroupSettingsScreen({
  route,
}: TabStackScreenProps<'GroupSettings'>): ReactElement {
  const { groupId } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {loadedGroup => <GroupSettings {...loadedGroup} />}
    </GroupLoader>
  );
}
