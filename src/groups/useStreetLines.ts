import { useDeferredValue, useMemo } from 'react';
import { measureViewport } from '../domain/mapLayout';
import { MAX_MAP_LINES, type MapLine } from '../services/map';
import type { Bounds } from '../types/geo';
import type { Section } from './joinSections';
import {
  createStreetLines,
  createStreetPaths,
  limitStreetLines,
  type StreetPath,
} from './streetLines';
import { isIncluded, type Street, type StreetList } from './streets';
import { useSlicedQuery } from './useSlicedQuery';

const NO_ITEMS: readonly never[] = [];
/** In a wider viewport, lines of the usual width would merge. */
const MAX_DETAILED_WIDTH_M = 3000;

const VARIANTS = {
  plain: { network: 'pendingStreet', completed: 'completedStreet' },
  muted: { network: 'pendingStreet', completed: 'mutedStreet' },
  thin: { network: 'thinPendingStreet', completed: 'thinCompletedStreet' },
} as const;

/** `key` must change when the result of `listSections` does. Without it, there are no paths. */
export function useStreetPaths(
  key: string | undefined,
  listSections: () => Section[],
): readonly StreetPath[] {
  const { data } = useSlicedQuery(
    ['streetPaths', key],
    key ? slicer => createStreetPaths(listSections(), slicer) : undefined,
  );
  return key && data ? data : NO_ITEMS;
}

interface StreetLineOptions {
  /** Null until the map has a layout. */
  viewport: Bounds | null;
  /** For a map on which the streets are a background. */
  isMuted: boolean;
  /** The number of other lines on the same map. */
  otherLineCount: number;
}

function getVariantSet({
  viewport,
  isMuted,
}: StreetLineOptions): keyof typeof VARIANTS {
  if (viewport && measureViewport(viewport).widthM > MAX_DETAILED_WIDTH_M) {
    return 'thin';
  }
  return isMuted ? 'muted' : 'plain';
}

/**
 * Draws the whole network as pending, and the completed sections over it. The pending
 * sections alone are far more disconnected, and would need a line for each cul-de-sac.
 */
export function useStreetLines(
  streetList: StreetList | undefined,
  options: StreetLineOptions,
): readonly MapLine[] {
  const { viewport, otherLineCount } = options;
  const listStreets = (): Street[] =>
    streetList?.streets.filter(isIncluded) ?? [];
  const networkPaths = useStreetPaths(streetList?.includedKey, () =>
    listStreets().flatMap(street => street.sections),
  );
  const completedPaths = useStreetPaths(streetList?.completedKey, () =>
    listStreets().flatMap(street => street.completedSections),
  );
  const variants = VARIANTS[getVariantSet(options)];
  const allLines = useMemo(
    () => [
      ...createStreetLines(networkPaths, variants.network),
      ...createStreetLines(completedPaths, variants.completed),
    ],
    [networkPaths, completedPaths, variants],
  );
  // Lines that preceded the layout would all be mounted in one blocking render.
  const lines = useMemo(
    () =>
      viewport
        ? limitStreetLines(allLines, viewport, MAX_MAP_LINES - otherLineCount)
        : NO_ITEMS,
    [allLines, viewport, otherLineCount],
  );
  // React yields between the lines of a deferred render.
  return useDeferredValue(lines);
}
