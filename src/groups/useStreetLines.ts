import { useDeferredValue, useMemo } from 'react';
import { MAX_MAP_LINES, type MapLine } from '../services/map';
import type { Bounds } from '../types/geo';
import type { Section } from './joinSections';
import {
  createStreetLines,
  limitStreetLines,
  type StreetLine,
} from './streetLines';
import { isIncluded, type StreetList } from './streets';
import { useSlicedQuery } from './useSlicedQuery';

const NO_LINES: readonly StreetLine[] = [];

interface LayerSource {
  /** Changes when the result of `listSections` does. */
  key: string;
  listSections(): Section[];
}

export function useStreetLayer(
  variant: MapLine['variant'],
  source: LayerSource | undefined,
): readonly StreetLine[] {
  const { data } = useSlicedQuery(
    ['streetLines', variant, source?.key],
    source &&
      (slicer => createStreetLines(source.listSections(), variant, slicer)),
  );
  return (source && data) ?? NO_LINES;
}

interface StreetLineOptions {
  completedVariant: 'completedStreet' | 'mutedStreet';
  viewport: Bounds | null;
  /** The number of other lines on the same map. */
  otherLineCount: number;
}

/**
 * Draws the whole network as pending, and the completed sections over it. The pending
 * sections alone are far more disconnected, and would need a line for each cul-de-sac.
 */
export function useStreetLines(
  streetList: StreetList | undefined,
  { completedVariant, viewport, otherLineCount }: StreetLineOptions,
): readonly MapLine[] {
  const networkLines = useStreetLayer(
    'pendingStreet',
    streetList && {
      key: streetList.includedKey,
      listSections: () =>
        streetList.streets
          .filter(isIncluded)
          .flatMap(street => street.sections),
    },
  );
  const completedLines = useStreetLayer(
    completedVariant,
    streetList && {
      key: streetList.completedKey,
      listSections: () =>
        streetList.streets
          .filter(isIncluded)
          .flatMap(street => street.completedSections),
    },
  );
  const lines = useMemo(
    () =>
      limitStreetLines(
        [...networkLines, ...completedLines],
        viewport,
        MAX_MAP_LINES - otherLineCount,
      ),
    [networkLines, completedLines, viewport, otherLineCount],
  );
  // React yields between the lines of a deferred render. A map mounts its shapes after its first viewport.
  return useDeferredValue(viewport ? lines : NO_LINES);
}
