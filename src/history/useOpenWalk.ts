import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function with a stable identity that opens Walk detail. */
export function useOpenWalk(): (localId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    localId => navigation.navigate('WalkDetail', { localId }),
    [navigation],
  );
}
