import { useMemo, useState } from 'react';
import type { CommunityRoute } from '../api/generated';
import { createHighlightLines } from '../domain/mapLayout';
import type { MapDot, MapLine } from '../services/map';
import type { Bounds } from '../types/geo';
import { createOverviewDots, isOverview } from './mapDots';
import { createLineBuilder } from './mapShapes';
import { TOWNS_QUERY } from './queries';
import { useCommunityQuery } from './useCommunityQuery';

interface ShapeSources {
  routes: readonly CommunityRoute[];
  selectedRouteId: string | undefined;
  viewport: Bounds | null;
  isVisible: boolean;
}

/** Returns lines for a close `viewport`, and dots for a wide one. */
export function useCommunityShapes({
  routes,
  selectedRouteId,
  viewport,
  isVisible,
}: ShapeSources): { lines: MapLine[]; dots: MapDot[] | undefined } {
  const towns = useCommunityQuery(TOWNS_QUERY, isVisible).snapshot?.data.towns;
  const [buildLines] = useState(createLineBuilder);
  const routeLines = useMemo(() => buildLines(routes), [buildLines, routes]);
  const dots = useMemo(
    () =>
      viewport && isOverview(viewport)
        ? createOverviewDots(viewport, towns ?? [], routeLines)
        : undefined,
    [viewport, towns, routeLines],
  );
  const lines = useMemo(
    () => [
      ...(dots ? [] : routeLines),
      ...createHighlightLines(routeLines, selectedRouteId),
    ],
    [dots, routeLines, selectedRouteId],
  );
  return { lines, dots };
}
