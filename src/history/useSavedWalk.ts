import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useStoreSelector } from '../hooks/useStore';
import type { SavedWalk } from '../types/walk';

/** Returns the walk that a screen shows. The screen closes when the walk is deleted or its owner changes. */
export function useSavedWalk(localId: string): SavedWalk | undefined {
  const navigation = useNavigation();
  const walk = useStoreSelector(useRuntime().walkHistory, ({ walks }) =>
    walks.find(candidate => candidate.localId === localId),
  );
  const isMissing = walk === undefined;

  useFocusEffect(
    useCallback(() => {
      if (isMissing) {
        navigation.goBack();
      }
    }, [isMissing, navigation]),
  );
  return walk;
}
