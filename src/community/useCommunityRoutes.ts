import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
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
  const matchesViewport =
    bounds !== null &&
    result.snapshot !== undefined &&
    !isExpired(result.snapshot, nowMs);

  // A live update can invalidate another viewport's copy while it is shown.
  const subscribeToCache = useCallback(
    (listener: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  const otherSnapshot = useSyncExternalStore(subscribeToCache, () =>
    bounds === null || matchesViewport
      ? undefined
      : findCachedRoutes(queryClient, {
          nowMs,
          bounds,
          acceptsInvalidated: result.failure !== null,
        }),
  );

  return {
    ...result,
    snapshot: matchesViewport ? result.snapshot : otherSnapshot,
    matchesViewport,
  };
}
