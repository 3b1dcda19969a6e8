import { useEffect, useMemo, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { cropTrack } from '../domain/adjustment';
import { decodePolyline } from '../domain/polyline';
import type { Coordinate } from '../types/geo';
import type { SavedWalk, TrackSegment } from '../types/walk';
import { logError } from '../utils/logError';
import { decodeDisplayPaths } from './walkShapes';

interface WalkTrackState {
  /** The whole recording. Null until it has been read. */
  track: TrackSegment[] | null;
  hasError: boolean;
}

export function useWalkTrack(localId: string): WalkTrackState {
  const { walkHistory } = useRuntime();
  const [state, setState] = useState<WalkTrackState>({
    track: null,
    hasError: false,
  });

  useEffect(() => {
    walkHistory.readTrack(localId).then(
      track => setState({ track, hasError: false }),
      error => {
        logError('Failed to read a track', error);
        setState({ track: null, hasError: true });
      },
    );
  }, [walkHistory, localId]);

  return state;
}

/** Returns the route of `walk`, or its outline while `track` is null. */
export function useWalkPaths(
  { outline, adjustment }: SavedWalk,
  track: TrackSegment[] | null,
): Coordinate[][] {
  const outlinePaths = useMemo(() => outline.map(decodePolyline), [outline]);
  const paths = useMemo(
    () => track && decodeDisplayPaths(cropTrack(track, adjustment)),
    [track, adjustment],
  );
  return paths ?? outlinePaths;
}
