import { useQuery } from '@tanstack/react-query';
import { useSession } from '../account/useSession';
import { getTrimmedRoute } from '../api/generated';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from '../hooks/useStore';
import type { SavedWalk } from '../types/walk';

type Obstacle = 'noRoute' | 'guest' | 'offline' | 'unsynced';

interface PictureRoute {
  status: Obstacle | 'loading' | 'error' | 'trimmed' | 'fullyTrimmed';
  /** Empty unless `status` is `trimmed`. */
  polylines: readonly string[];
  refetch(): void;
}

/** Only the server knows the privacy zones, so the phone's own track is never drawn instead. */
export function usePictureRoute(walk: SavedWalk): PictureRoute {
  const { api, services } = useRuntime();
  const session = useSession();
  const isOnline = useStore(services.isOnline);

  function findObstacle(): Obstacle | null {
    if (walk.outline.length === 0) {
      return 'noRoute';
    }
    if (walk.syncState === 'local') {
      return 'guest';
    }
    if (!isOnline || session.status !== 'signedIn') {
      return 'offline';
    }
    return walk.syncState === 'synced' ? null : 'unsynced';
  }

  const obstacle = findObstacle();
  const { data, isError, refetch } = useQuery({
    queryKey: ['trimmedRoute', walk.localId, walk.adjustment],
    queryFn: async ({ signal }) =>
      (
        await getTrimmedRoute({
          client: api,
          path: { local_id: walk.localId },
          signal,
        })
      ).data,
    enabled: obstacle === null,
    // A later walk can hide more of this one, so no copy outlives the screen.
    gcTime: 0,
  });

  if (obstacle || !data) {
    return {
      status: obstacle ?? (isError ? 'error' : 'loading'),
      polylines: [],
      refetch,
    };
  }
  const { polylines } = data;
  return {
    status: polylines.length > 0 ? 'trimmed' : 'fullyTrimmed',
    polylines,
    refetch,
  };
}
