import type { ReactElement } from 'react';
import { GroupLoader } from '../components/groups/GroupLoader';
import { GroupOverview } from '../components/groups/GroupOverview';
import { GroupThanks } from '../components/groups/GroupThanks';
import { isFinished } from '../groups/progress';
import type { TabStackScreenProps } from '../navigation/types';

export function GroupScreen({
  route,
}: TabStackScreenProps<'Group'>): ReactElement {
  const { groupId } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {loadedGroup =>
        isFinished(loadedGroup.group) ? (
          <GroupThanks {...loadedGroup} />
        ) : (
          <GroupOverview {...loadedGroup} />
        )
      }
    </GroupLoader>
  );
}
