import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { parseJoinCode } from '../groups/joinCode';
import { readInvitation } from '../groups/storedInvitation';
import type { RootStackParams } from './types';

/** Opens the invitation of a link, or the one that was unanswered when the process ended. */
export function useInvitationNavigation(
  navigation: NavigationContainerRef<RootStackParams>,
  isReady: boolean,
): void {
  const { links, storage } = useRuntime().services;

  useEffect(() => {
    if (!isReady) {
      return;
    }
    let isStoredCodeStale = false;

    function openInvitation(joinCode: string | null): void {
      if (joinCode !== null) {
        isStoredCodeStale = true;
        navigation.navigate('JoinGroup', { joinCode }, { pop: true });
      }
    }

    void readInvitation(storage).then(joinCode => {
      if (!isStoredCodeStale) {
        openInvitation(joinCode);
      }
    });
    const unsubscribe = links.subscribe(url =>
      openInvitation(parseJoinCode(url)),
    );
    return () => {
      isStoredCodeStale = true;
      unsubscribe();
    };
  }, [isReady, navigation, links, storage]);
}
