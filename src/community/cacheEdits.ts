import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type {
  BlockedWalkers,
  CommunityRoute,
  Leaderboard,
} from '../api/generated';
import type { NamedWalker } from './namedWalker';
import {
  BLOCKED_WALKERS_QUERY,
  LEADERBOARD_QUERY_KEY,
  ROUTES_QUERY_KEY,
  type Snapshot,
  type ViewportRoutes,
} from './queries';

/** Applies a change that the server has confirmed to each copy, so that it shows even if the refetch fails. */
export async function editCopies<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  editData: (data: Data) => Data,
): Promise<void> {
  // A response that is in flight may predate the change.
  await queryClient.cancelQueries({ queryKey });
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    queryClient.setQueryData<Snapshot<Data>>(
      query.queryKey,
      snapshot => snapshot && { ...snapshot, data: editData(snapshot.data) },
      { updatedAt: query.state.dataUpdatedAt },
    );
  }
  void queryClient.invalidateQueries({ queryKey });
}

function removeRoutes(
  queryClient: QueryClient,
  isRemoved: (route: CommunityRoute) => boolean,
): Promise<void> {
  return editCopies<ViewportRoutes>(queryClient, ROUTES_QUERY_KEY, data => ({
    ...data,
    routes: data.routes.filter(route => !isRemoved(route)),
    route_count: data.route_count - data.routes.filter(isRemoved).length,
  }));
}

function omitWalker<Entry extends { walker_handle: string | null }>(
  entries: Entry[],
  walker: NamedWalker,
): Entry[] {
  return entries.filter(entry => entry.walker_handle !== walker.walker_handle);
}

export function applyHiddenRoute(
  queryClient: QueryClient,
  routeId: string,
): Promise<void> {
  return removeRoutes(queryClient, route => route.route_id === routeId);
}

export async function applyBlock(
  queryClient: QueryClient,
  walker: NamedWalker,
): Promise<void> {
  const { display_name, walker_handle } = walker;
  await removeRoutes(
    queryClient,
    route => route.walker_handle === walker_handle,
  );
  await editCopies<Leaderboard>(queryClient, LEADERBOARD_QUERY_KEY, data => ({
    ...data,
    rows: omitWalker(data.rows, walker),
  }));
  await editCopies<BlockedWalkers>(
    queryClient,
    BLOCKED_WALKERS_QUERY.queryKey,
    ({ walkers }) => ({
      walkers: [
        { display_name, walker_handle },
        ...omitWalker(walkers, walker),
      ],
    }),
  );
}

export function applyUnblock(
  queryClient: QueryClient,
  walker: NamedWalker,
): Promise<void> {
  return editCopies<BlockedWalkers>(
    queryClient,
    BLOCKED_WALKERS_QUERY.queryKey,
    ({ walkers }) => ({
      walkers: omitWalker(walkers, walker),
    }),
  );
}
