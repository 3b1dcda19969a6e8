import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';

export function useGuestWalkCount(): number {
  const { walkHistory } = useRuntime();
  const [walkCount, setWalkCount] = useState(0);

  useFocusEffect(
    useCallback(() => {
      void walkHistory.countGuestWalks().then(setWalkCount);
    }, [walkHistory]),
  );

  return walkCount;
}
