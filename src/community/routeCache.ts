import type { Query, QueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { doBoundsIntersect } from '../domain/geometry';
import type { Bounds } from '../types/geo';
import {
  ROUTES_QUERY_KEY,
  type Snapshot,
  type ViewportRoutes,
} from './queries';

/** A response is at most 150 KB, and Android cannot store a value above 2 MB. */
export const MAX_CACHED_VIEWPORTS = 4;

/** Limits how long a route that its owner has withdrawn stays on another phone. */
const MAX_ROUTE_AGE_MS = 7 * millisecondsInDay;

export function isExpired(
  snapshot: Snapshot<ViewportRoutes>,
  nowMs: number,
): boolean {
  return nowMs - snapshot.fetchedAtMs > MAX_ROUTE_AGE_MS;
}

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

export function removeExpiredRoutes(
  queryClient: QueryClient,
  nowMs: number,
): void {
  queryClient.removeQueries({
    queryKey: ROUTES_QUERY_KEY,
    type: 'inactive',
    predicate({ queryKey }) {
      const snapshot =
        queryClient.getQueryData<Snapshot<ViewportRoutes>>(queryKey);
      return snapshot !== undefined && isExpired(snapshot, nowMs);
    },
  });
}

interface CacheFilter {
  nowMs: number;
  /** When present, the copy must intersect it. */
  bounds?: Bounds;
  /** Whether to accept a copy that predates a change which the server announced. */
  acceptsInvalidated: boolean;
}

/** Returns the newest unexpired copy that passes the filter. */
export function findCachedRoutes(
  queryClient: QueryClient,
  { nowMs, bounds, acceptsInvalidated }: CacheFilter,
): Snapshot<ViewportRoutes> | undefined {
  return listRouteQueriesNewestFirst(queryClient)
    .filter(query => acceptsInvalidated || !query.state.isInvalidated)
    .flatMap(
      ({ queryKey }) =>
        queryClient.getQueryData<Snapshot<ViewportRoutes>>(queryKey) ?? [],
    )
    .filter(snapshot => !isExpired(snapshot, nowMs))
    .find(({ data }) => !bounds || doBoundsIntersect(data.bounds, bounds));
}
