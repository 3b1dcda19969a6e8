import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../api/ApiError';
import type { CommunityQuery, Snapshot } from './queries';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from '../hooks/useStore';

export interface QueryFailure {
  isOffline: boolean;
  /** Absent without a network, where the request resumes on reconnection. */
  retryRequest?(): void;
}

export interface CommunityQueryResult<Data> {
  /** The last copy. It is kept when a later request fails. */
  snapshot: Snapshot<Data> | undefined;
  /** Non-null when `snapshot` cannot be brought up to date. */
  failure: QueryFailure | null;
}

/** Fetches, and follows live updates, only while `isEnabled` and the screen is focused. */
export function useCommunityQuery<Data>(
  { queryKey, sendRequest }: CommunityQuery<Data>,
  isEnabled = true,
): CommunityQueryResult<Data> {
  const { api, services } = useRuntime();
  const isFocused = useIsFocused();
  const isOnline = useStore(services.isOnline);
  const query = useQuery({
    queryKey,
    async queryFn({ signal }): Promise<Snapshot<Data>> {
      const { data } = await sendRequest({ client: api, signal });
      return { data, fetchedAtMs: services.clock.getTimeMs() };
    },
    subscribed: isEnabled && isFocused,
  });
  // Unlike `query.error`, this is cleared while a retry is in flight.
  const error = query.failureReason;
  const requestFailure = error && {
    isOffline: hasErrorCode(error, 'offline'),
    retryRequest: query.refetch,
  };

  return {
    snapshot: query.data,
    failure: isOnline ? requestFailure : { isOffline: true },
  };
}
