import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { canShareWalks } from '../account/canShareWalks';
import { getPublicRoute, type PublicRouteStatus } from '../api/generated';
import { useRuntime } from '../context/RuntimeContext';
import { decodePolyline } from '../domain/polyline';
import type { Coordinate } from '../types/geo';
import type { SavedWalk } from '../types/walk';
import { useSession } from '../account/useSession';
import { useStore, useStoreSelector } from '../hooks/useStore';

export interface PublicRouteView {
  status: PublicRouteStatus | 'queued' | 'loading' | 'offline' | 'error';
  /** Present when `status` is `visible`. */
  paths?: Coordinate[][];
  refetch(): void;
}

/** Returns the part of `walk` that the server publishes, or null when it cannot be public. */
export function usePublicRoute(walk: SavedWalk): PublicRouteView | null {
  const { api, services, syncQueue } = useRuntime();
  const session = useSession();
  const isOnline = useStore(services.isOnline);
  const isSyncing = useStoreSelector(syncQueue, state => state.isSyncing);
  const isProfilePublic = canShareWalks(session.profile);
  const isSynced =
    walk.syncState === 'synced' &&
    session.profile !== null &&
    !session.hasQueuedProfileUpdate;
  const canReachServer = isOnline && session.status === 'signedIn';

  const { data, isError, refetch } = useQuery({
    queryKey: [
      'publicRoute',
      walk.localId,
      walk.adjustment,
      session.profile?.trim_ends,
    ],
    queryFn: async ({ signal }) =>
      (
        await getPublicRoute({
          client: api,
          path: { local_id: walk.localId },
          signal,
        })
      ).data,
    enabled: isProfilePublic && walk.isShared && isSynced && canReachServer,
  });
  const paths = useMemo(
    () =>
      data?.status === 'visible'
        ? data.polylines.map(decodePolyline)
        : undefined,
    [data],
  );

  // After unsharing or going Private, a route stays public until the change reaches the server.
  const isChangeDelayed = !isSynced && !isSyncing;
  const mayBePublic = isChangeDelayed
    ? isProfilePublic || walk.isShared
    : isProfilePublic && walk.isShared;
  if (!mayBePublic) {
    return null;
  }
  if (!isSynced) {
    return { status: 'queued', refetch };
  }
  if (data) {
    return { status: data.status, paths, refetch };
  }
  if (!canReachServer) {
    return { status: 'offline', refetch };
  }
  return { status: isError ? 'error' : 'loading', refetch };
}
