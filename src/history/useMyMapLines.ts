import { useEffect, useMemo, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import {
  listRecentOutlineLines,
  mergeFullTracks,
  selectOutlineLines,
  type LinesByWalk,
} from './myMapShapes';
import { readDisplayPaths } from './readDisplayPaths';
import { createTrackLines } from './walkShapes';
import type { MapLine } from '../services/map';
import type { Bounds } from '../types/geo';
import type { SavedWalk } from '../types/walk';

/** About 4 km. In a taller viewport, an outline is within a few pixels of its route. */
const MAX_STREET_LEVEL_LATITUDE_SPAN = 0.036;
const TRACK_BATCH_SIZE = 24;

/** Returns the lines for `viewport`: outlines, replaced by full routes at street level. */
export function useMyMapLines(
  walks: readonly SavedWalk[],
  viewport: Bounds,
): MapLine[] {
  const { walkHistory } = useRuntime();
  const [fullTracks, setFullTracks] = useState<LinesByWalk>(new Map());
  const [outlines, setOutlines] = useState(() => listRecentOutlineLines(walks));
  const isStreetLevel =
    viewport.north - viewport.south <= MAX_STREET_LEVEL_LATITUDE_SPAN;

  useEffect(() => {
    const controller = new AbortController();
    void selectOutlineLines(walks, viewport, controller.signal).then(lines => {
      if (!controller.signal.aborted) {
        setOutlines(lines);
      }
    });
    return () => controller.abort();
  }, [walks, viewport]);

  // Each stored batch runs this again, until no visible route is missing.
  useEffect(() => {
    const missingIds = [...outlines.keys()].filter(
      localId => !fullTracks.has(localId),
    );
    if (!isStreetLevel || missingIds.length === 0) {
      return;
    }

    async function readRoute(localId: string): Promise<[string, MapLine[]]> {
      const paths = await readDisplayPaths(walkHistory, localId);
      return [localId, createTrackLines(localId, paths)];
    }

    let isCurrent = true;
    void Promise.all(missingIds.slice(0, TRACK_BATCH_SIZE).map(readRoute)).then(
      batch => {
        if (isCurrent) {
          const visibleRoutes = [...fullTracks].filter(([localId]) =>
            outlines.has(localId),
          );
          setFullTracks(new Map([...visibleRoutes, ...batch]));
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [walkHistory, outlines, fullTracks, isStreetLevel]);

  return useMemo(
    () => mergeFullTracks(outlines, fullTracks),
    [outlines, fullTracks],
  );
}
