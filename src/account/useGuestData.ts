import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { logError } from '../utils/logError';
import { readGuestData, type GuestData } from './guestData';

/** Reads the guest's data whenever the screen gains focus. Null until the first read. */
export function useGuestData(): GuestData | null {
  const runtime = useRuntime();
  const [guestData, setGuestData] = useState<GuestData | null>(null);

  useFocusEffect(
    useCallback(() => {
      readGuestData(runtime).then(setGuestData, error =>
        logError('Failed to read the guest data', error),
      );
    }, [runtime]),
  );

  return guestData;
}
