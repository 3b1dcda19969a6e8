import type { ReactElement } from 'react';
import { GroupLoader } from '../components/groups/GroupLoader';
import { GroupOverview } from '../components/groups/GroupOverview';
import type { TabStackScreenProps } from '../navigation/types';

export function GroupScreen({
  route,
}: TabStackScreenProps<'Group'>): ReactElement {
  const { groupId } = route.params;
  return (
    <GroupLoader key={groupId} groupId={groupId}>
      {loadedGroup => <GroupOverview {...loadedGroup} />}
    </GroupLoader>
  );
}
