import { useNavigation } from '@react-navigation/native';

interface GroupRoute {
  name: 'Group' | 'GroupInvite';
  params: { groupId: string };
}

function useCommunityStackReset(): (groupRoutes: GroupRoute[]) => void {
  const navigation = useNavigation();
  return groupRoutes => {
    const routes = [
      { name: 'Community', params: { view: 'groups' } },
      ...groupRoutes,
    ];
    navigation.navigate(
      'Tabs',
      { screen: 'CommunityTab', params: { state: { routes } } },
      { pop: true },
    );
  };
}

/** Returns a function that opens a group from any screen, with the list of groups behind it. */
export function useOpenGroup(): (
  groupId: string,
  topScreen?: 'GroupInvite',
) => void {
  const resetStack = useCommunityStackReset();
  return (groupId, topScreen) =>
    resetStack([
      { name: 'Group', params: { groupId } },
      ...(topScreen ? [{ name: topScreen, params: { groupId } }] : []),
    ]);
}

/** Returns a function that closes every screen of a group, and shows the list of groups. */
export function useOpenGroupList(): () => void {
  const resetStack = useCommunityStackReset();
  return () => resetStack([]);
}
