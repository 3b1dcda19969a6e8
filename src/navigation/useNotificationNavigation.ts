import type {
  NavigationContainerRef,
  NavigatorScreenParams,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from '../hooks/useStore';
import type { NotificationTarget } from '../services/notifications';
import type { CommunityStackParams, RootStackParams } from './types';

const COUNTY_PREFIX = 'county:';

/** `initial: false` keeps Community under the screen, for Back. */
const STACK_OPTIONS = { initial: false, pop: true };

function findCommunityScreen(
  target: NotificationTarget,
): NavigatorScreenParams<CommunityStackParams> | null {
  if (target.startsWith(COUNTY_PREFIX)) {
    const county = target.slice(COUNTY_PREFIX.length);
    return { screen: 'County', params: { county }, ...STACK_OPTIONS };
  }
  switch (target) {
    case 'acrossIreland':
      return { screen: 'AcrossIreland', ...STACK_OPTIONS };
    case 'leaderboard':
      return {
        screen: 'Community',
        params: { view: 'leaderboard' },
        pop: true,
      };
    case 'community':
      return { screen: 'Community', params: { view: 'map' }, pop: true };
    default:
      return null;
  }
}

/** Opens the screen of a pressed notification once the navigator is ready. */
export function useNotificationNavigation(
  navigation: NavigationContainerRef<RootStackParams>,
  isReady: boolean,
): void {
  const { notificationTarget, recorder, session } = useRuntime();
  const target = useStore(notificationTarget);

  useEffect(() => {
    if (!isReady || target === null) {
      return;
    }
    notificationTarget.setState(null);

    const isWalkTarget = target === 'activeWalk' || target === 'finishWalk';
    if (isWalkTarget && recorder.getState().status !== 'idle') {
      navigation.navigate(
        'CurrentWalk',
        { isFinishRequested: target === 'finishWalk' },
        { pop: true },
      );
    } else if (session.getState().status !== 'signedOut') {
      const params = findCommunityScreen(target);
      navigation.navigate(
        'Tabs',
        params ? { screen: 'CommunityTab', params } : { screen: 'WalkTab' },
        { pop: true },
      );
    }
  }, [isReady, target, navigation, notificationTarget, recorder, session]);
}
