import { useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { decodePolyline } from '../domain/polyline';
import { readDisplayPaths } from './readDisplayPaths';
import type { Coordinate } from '../types/geo';
import type { SavedWalk } from '../types/walk';

/** Returns the outline of `walk` at once, and its full route when that has been read. */
export function useWalkPaths({ localId, outline }: SavedWalk): Coordinate[][] {
  const { walkHistory } = useRuntime();
  const [paths, setPaths] = useState(() => outline.map(decodePolyline));

  useEffect(() => {
    void readDisplayPaths(walkHistory, localId).then(fullPaths => {
      if (fullPaths.length > 0) {
        setPaths(fullPaths);
      }
    });
  }, [walkHistory, localId]);

  return paths;
}
