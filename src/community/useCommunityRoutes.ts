import { useQueryClient } from '@tanstack/react-query';
import { IRELAND_BOUNDS } from '../config/irelandBounds';
import { createRoutesQuery, type ViewportRoutes } from './queries';
import { findCachedRoutes } from './routeCache';
import type { Bounds } from '../types/geo';
import {
  useCommunityQuery,
  type CommunityQueryResult,
} from './useCommunityQuery';

export interface CommunityRoutesResult extends CommunityQueryResult<ViewportRoutes> {
  /** False while `snapshot` is absent or belongs to an earlier viewport. */
  matchesViewport: boolean;
}

/** `bounds` is null until the map has a layout. */
export function useCommunityRoutes(
  bounds: Bounds | null,
  isEnabled: boolean,
): CommunityRoutesResult {
  const queryClient = useQueryClient();
  const result = useCommunityQuery(
    createRoutesQuery(bounds ?? IRELAND_BOUNDS),
    isEnabled && bounds !== null,
  );

  return {
    ...result,
    snapshot: result.snapshot ?? findCachedRoutes(queryClient, bounds),
    matchesViewport: result.snapshot !== undefined,
  };
}
