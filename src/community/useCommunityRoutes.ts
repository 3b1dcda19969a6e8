import { useQueryClient } from '@tanstack/react-query';
import { IRELAND_BOUNDS } from '../config/irelandBounds';
import { useRuntime } from '../context/RuntimeContext';
import { createRoutesQuery, type ViewportRoutes } from './queries';
import { findCachedRoutes, isExpired } from './routeCache';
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
  const nowMs = useRuntime().services.clock.getTimeMs();
  const result = useCommunityQuery(
    createRoutesQuery(bounds ?? IRELAND_BOUNDS),
    isEnabled && bounds !== null,
  );

  if (bounds === null) {
    return { ...result, snapshot: undefined, matchesViewport: false };
  }
  if (result.snapshot && !isExpired(result.snapshot, nowMs)) {
    return { ...result, matchesViewport: true };
  }
  const snapshot = findCachedRoutes(queryClient, {
    nowMs,
    bounds,
    acceptsInvalidated: result.failure !== null,
  });
  return { ...result, snapshot, matchesViewport: false };
}
