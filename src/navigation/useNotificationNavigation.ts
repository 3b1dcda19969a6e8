import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from '../hooks/useStore';
import type { RootStackParams } from './types';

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
      navigation.navigate(
        'Tabs',
        { screen: target === 'community' ? 'CommunityTab' : 'WalkTab' },
        { pop: true },
      );
    }
  }, [isReady, target, navigation, notificationTarget, recorder, session]);
}
