import type { QueryFunction, QueryKey } from '@tanstack/react-query';
import type { ApiClient } from '../api/createApiClient';
import {
  getCommunityRoutes,
  getLeaderboard,
  getTownCoverage,
  listBlockedWalkers,
  type BlockedWalker,
  type CommunityRoutes,
  type Leaderboard,
  type LeaderboardPeriod,
  type TownCoverage,
} from '../api/generated';
import type { Clock } from '../services/clock';
import type { Bounds } from '../types/geo';

export const ROUTE_WINDOW_DAYS = 90;

/** Queries under this key are persisted, and are invalidated by live updates. */
export const COMMUNITY_QUERY_KEY = ['community'] as const;
export const ROUTES_QUERY_KEY = [...COMMUNITY_QUERY_KEY, 'routes'] as const;
export const LEADERBOARD_QUERY_KEY = [
  ...COMMUNITY_QUERY_KEY,
  'leaderboard',
] as const;

export interface Snapshot<Data> {
  data: Data;
  fetchedAtMs: number;
}

export interface CommunityQuery<Data> {
  queryKey: QueryKey;
  sendRequest(options: {
    client: ApiClient;
    signal: AbortSignal;
  }): Promise<{ data: Data }>;
}

export function createQueryOptions<Data>(
  { queryKey, sendRequest }: CommunityQuery<Data>,
  client: ApiClient,
  clock: Clock,
): { queryKey: QueryKey; queryFn: QueryFunction<Snapshot<Data>> } {
  return {
    queryKey,
    async queryFn({ signal }) {
      const { data } = await sendRequest({ client, signal });
      return { data, fetchedAtMs: clock.getTimeMs() };
    },
  };
}

export interface ViewportRoutes extends CommunityRoutes {
  bounds: Bounds;
}

export const TOWNS_QUERY: CommunityQuery<TownCoverage> = {
  queryKey: [...COMMUNITY_QUERY_KEY, 'towns'],
  sendRequest: options => getTownCoverage(options),
};

export const BLOCKED_WALKERS_QUERY: CommunityQuery<{
  walkers: BlockedWalker[];
}> = {
  queryKey: [...COMMUNITY_QUERY_KEY, 'blockedWalkers'],
  sendRequest: options => listBlockedWalkers(options),
};

export function createLeaderboardQuery(
  period: LeaderboardPeriod,
  timeZone: string,
): CommunityQuery<Leaderboard> {
  return {
    // Omits `timeZone`, so that the stored copy is still found after travel.
    queryKey: [...LEADERBOARD_QUERY_KEY, period],
    sendRequest: options =>
      getLeaderboard({ ...options, query: { period, time_zone: timeZone } }),
  };
}

export function createRoutesQuery(
  bounds: Bounds,
): CommunityQuery<ViewportRoutes> {
  const bbox = [bounds.west, bounds.south, bounds.east, bounds.north]
    .map(degrees => degrees.toFixed(5))
    .join(',');
  return {
    queryKey: [...ROUTES_QUERY_KEY, bbox],
    async sendRequest(options) {
      const { data } = await getCommunityRoutes({
        ...options,
        query: { bbox, days: ROUTE_WINDOW_DAYS },
      });
      return { data: { ...data, bounds } };
    },
  };
}
