import type { ReactElement } from 'react';
import { GroupLoader } from '../components/groups/GroupLoader';
import { MemberList } from '../components/groups/MemberList';
import type { TabStackScreenProps } from '../navigation/types';

export function GroupMembersScreen({
  route,
}: TabStackScreenProps<'GroupMembers'>): ReactElement {
  const { groupId } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {({ group }) => <MemberList group={group} />}
    </GroupLoader>
  );
}
