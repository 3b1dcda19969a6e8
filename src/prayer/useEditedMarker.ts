import { useState } from 'react';
import type { PrayerMarker } from '../types/walk';

/** Returns the marker whose sheet is open, and a setter for its id with a stable identity. */
export function useEditedMarker(
  markers: readonly PrayerMarker[],
): [PrayerMarker | undefined, (markerId: string | null) => void] {
  const [markerId, setMarkerId] = useState<string | null>(null);
  return [markers.find(marker => marker.id === markerId), setMarkerId];
}
