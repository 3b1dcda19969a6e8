import { useMemo, useState } from 'react';
import type { CommunityRoutes } from '../api/generated';
import { createShapeBuilder } from './mapShapes';
import type { MapArea, MapLine } from '../services/map';

export function useCommunityShapes(
  data: CommunityRoutes | undefined,
  selectedRouteId: string | undefined,
): { lines: MapLine[]; areas: MapArea[] } {
  const [builder] = useState(createShapeBuilder);
  return useMemo(
    () => ({
      lines: builder.buildLines(data?.routes ?? [], selectedRouteId),
      areas: builder.buildAreas(data?.coverage_cells ?? []),
    }),
    [builder, data, selectedRouteId],
  );
}
