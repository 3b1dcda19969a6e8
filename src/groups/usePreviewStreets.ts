import type { GroupGeometry } from '../api/generated';
import { decodeStreets } from './streetNetwork';
import {
  createStreetList,
  type StreetList,
  type StreetProgress,
} from './streets';
import { useSlicedQuery } from './useSlicedQuery';

/** Returns the streets of an invitation or of an area that has no group yet. `sourceId` identifies either. */
export function usePreviewStreets(
  sourceId: string,
  geometry: GroupGeometry | undefined,
  progress: StreetProgress = {},
): StreetList | undefined {
  const key = `${sourceId}/${geometry?.version}`;
  return useSlicedQuery(
    ['previewStreets', key, progress],
    geometry &&
      (async slicer => {
        const streets = await decodeStreets(geometry, slicer);
        return createStreetList({ key, streets }, progress, slicer);
      }),
  ).data;
}
