import type { ReactElement } from 'react';
import { GroupLoader } from '../components/groups/GroupLoader';
import { StreetBrowser } from '../components/groups/StreetBrowser';
import type { TabStackScreenProps } from '../navigation/types';

export function GroupStreetsScreen({
  route,
}: TabStackScreenProps<'GroupStreets'>): ReactElement {
  const { groupId } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {loadedGroup => (
        <StreetBrowser {...loadedGroup} initialFilter={route.params.filter} />
      )}
    </GroupLoader>
  );
}
