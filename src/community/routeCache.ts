import type { Query, QueryClient } from '@tanstack/react-query';
import { doBoundsIntersect } from '../domain/geometry';
import type { Bounds } from '../types/geo';
import {
  ROUTES_QUERY_KEY,
  type Snapshot,
  type ViewportRoutes,
} from './queries';

/** A response is at most 150 KB, and Android cannot store a value above 2 MB. */
export const MAX_CACHED_VIEWPORTS = 4;

function listRouteQueriesNewestFirst(queryClient: QueryClient): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ROUTES_QUERY_KEY })
    .reverse()
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
}

/** Each pan creates a query, so these are the only queries that grow without limit. */
export function evictOldViewports(queryClient: QueryClient): void {
  listRouteQueriesNewestFirst(queryClient)
    .slice(MAX_CACHED_VIEWPORTS)
    .filter(query => !query.isActive())
    .forEach(query => queryClient.getQueryCache().remove(query));
}

/** Returns the newest response that intersects `bounds`, or else the newest of all. */
export function findCachedRoutes(
  queryClient: QueryClient,
  bounds: Bounds | null,
): Snapshot<ViewportRoutes> | undefined {
  const snapshots = listRouteQueriesNewestFirst(queryClient).flatMap(
    ({ queryKey }) =>
      queryClient.getQueryData<Snapshot<ViewportRoutes>>(queryKey) ?? [],
  );
  return (
    snapshots.find(
      ({ data }) => bounds !== null && doBoundsIntersect(data.bounds, bounds),
    ) ?? snapshots[0]
  );
}
