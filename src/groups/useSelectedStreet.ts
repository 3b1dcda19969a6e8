import { useMemo } from 'react';
import { calculateDefaultBounds } from '../community/mapCamera';
import type { MapCamera, MapLine } from '../services/map';
import { createStreetLines } from './streetLines';
import type { Street, StreetList } from './streets';
import { useStreetPaths } from './useStreetLines';

/** A short street is shown with those around it. */
const MIN_VIEW_RADIUS_M = 150;

/** Returns the camera for a street, and its lines: pending sections as a route, and completed ones as selected. */
export function useSelectedStreet(
  { id, sections, completedSections }: Street,
  { completedKey }: StreetList,
): { camera: MapCamera; topLines: MapLine[] } {
  const pendingPaths = useStreetPaths(`${completedKey}/${id}/pending`, () =>
    sections.filter(section => !completedSections.includes(section)),
  );
  const completedPaths = useStreetPaths(
    `${completedKey}/${id}/completed`,
    () => completedSections,
  );
  const topLines = useMemo(
    () => [
      ...createStreetLines(pendingPaths, 'route'),
      ...createStreetLines(completedPaths, 'casing'),
      ...createStreetLines(completedPaths, 'selected'),
    ],
    [pendingPaths, completedPaths],
  );
  const camera = useMemo<MapCamera>(
    () => ({
      type: 'bounds',
      bounds: calculateDefaultBounds(
        sections.flatMap(({ path }) => path),
        MIN_VIEW_RADIUS_M,
      ),
    }),
    [sections],
  );
  return { camera, topLines };
}
