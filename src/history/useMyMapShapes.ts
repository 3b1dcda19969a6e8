import { startTransition, useEffect, useMemo, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { measureViewport } from '../domain/mapLayout';
import type { MapLine } from '../services/map';
import type { Bounds } from '../types/geo';
import type { SavedWalk } from '../types/walk';
import { logError } from '../utils/logError';
import { CancellationError, TimeSlicer } from '../utils/TimeSlicer';
import { clusterMarkers, type MarkerCluster } from './myMapClusters';
import {
  listRecentOutlineLines,
  mergeFullTracks,
  selectOutlineLines,
  type LinesByWalk,
} from './myMapShapes';
import { readDisplayPaths } from './readDisplayPaths';
import { createTrackLines } from './walkShapes';

const MAX_STREET_LEVEL_HEIGHT_M = 1500;
const TRACK_BATCH_SIZE = 24;

interface Selection {
  outlines: LinesByWalk;
  clusters: MarkerCluster[];
  /** The walks whose outline is too coarse for the viewport. */
  detailedWalks: SavedWalk[];
}

async function selectShapes(
  walks: readonly SavedWalk[],
  viewport: Bounds,
  slicer: TimeSlicer,
): Promise<Selection> {
  const outlines = await selectOutlineLines(walks, viewport, slicer);
  const clusters = await clusterMarkers(walks, viewport, slicer);
  const { heightM } = measureViewport(viewport);
  const isStreetLevel = heightM <= MAX_STREET_LEVEL_HEIGHT_M;
  // An outline has a fixed number of points, so the longest walks have the coarsest ones.
  const detailedWalks = walks
    .filter(walk => walk.distanceM > heightM && outlines.has(walk.localId))
    .sort((first, second) => second.distanceM - first.distanceM)
    .slice(0, isStreetLevel ? undefined : TRACK_BATCH_SIZE);
  return { outlines, clusters, detailedWalks };
}

/** An edited walk is a new object, so its track is read again. */
function useFullTracks(walks: readonly SavedWalk[]): LinesByWalk {
  const { walkHistory } = useRuntime();
  const [tracks, setTracks] = useState(new Map<SavedWalk, MapLine[]>());

  // Each stored batch runs this again, until no track is missing.
  useEffect(() => {
    const missingWalks = walks.filter(walk => !tracks.has(walk));
    let isCurrent = true;

    async function readBatch(): Promise<void> {
      const nextTracks = new Map(
        [...tracks].filter(([walk]) => walks.includes(walk)),
      );
      // One at a time, so that taps are handled between the reads.
      for (const walk of missingWalks.slice(0, TRACK_BATCH_SIZE)) {
        const paths = await readDisplayPaths(walkHistory, walk.localId);
        if (!isCurrent) {
          return;
        }
        nextTracks.set(walk, createTrackLines(walk.localId, paths));
      }
      startTransition(() => setTracks(nextTracks));
    }

    if (missingWalks.length > 0) {
      void readBatch();
    }
    return () => {
      isCurrent = false;
    };
  }, [walkHistory, walks, tracks]);

  return useMemo(
    () => new Map([...tracks].map(([walk, lines]) => [walk.localId, lines])),
    [tracks],
  );
}

/** Returns the recent outlines at once, then all that is in `viewport`, with full routes at street level. */
export function useMyMapShapes(
  walks: readonly SavedWalk[],
  viewport: Bounds,
): { lines: MapLine[]; clusters: MarkerCluster[] } {
  const [{ outlines, clusters, detailedWalks }, setSelection] =
    useState<Selection>(() => ({
      outlines: listRecentOutlineLines(walks),
      clusters: [],
      detailedWalks: [],
    }));
  const fullTracks = useFullTracks(detailedWalks);

  useEffect(() => {
    const controller = new AbortController();
    selectShapes(walks, viewport, new TimeSlicer(controller.signal))
      .then(selection => startTransition(() => setSelection(selection)))
      .catch(error => {
        if (!(error instanceof CancellationError)) {
          logError('Failed to select the shapes of My map', error);
        }
      });
    return () => controller.abort();
  }, [walks, viewport]);

  const lines = useMemo(
    () => mergeFullTracks(outlines, fullTracks),
    [outlines, fullTracks],
  );
  return { lines, clusters };
}
