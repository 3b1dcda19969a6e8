import { useMemo } from 'react';
import { calculateDefaultBounds } from '../community/mapCamera';
import type { MapCamera, MapLine } from '../services/map';
import type { Street, StreetList } from './streets';
import { useStreetLayer } from './useStreetLines';

/** A short street is shown with those around it. */
const MIN_VIEW_RADIUS_M = 180;

/** Returns the camera for `street`, and its lines: pending sections as a route, and completed ones as selected. */
export function useSelectedStreet(
  { id, sections, completedSections }: Street,
  { completedKey }: StreetList,
): { camera: MapCamera; topLines: MapLine[] } {
  const key = `${completedKey}/${id}`;
  const completedLayer = { key, listSections: () => completedSections };
  const topLines = [
    ...useStreetLayer('route', {
      key,
      listSections: () =>
        sections.filter(section => !completedSections.includes(section)),
    }),
    ...useStreetLayer('casing', completedLayer),
    ...useStreetLayer('selected', completedLayer),
  ];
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
