import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import {
  createQueryOptions,
  type CommunityQuery,
  type Snapshot,
} from './queries';
import { useRuntime } from '../context/RuntimeContext';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { useStore } from '../hooks/useStore';

/** A faster response replaces an old copy before its label could be read. */
const OLD_COPY_LABEL_DELAY_MS = 600;
/** Keeps the label from flashing on each live update of an open screen. */
const MAX_CURRENT_AGE_MS = 60_000;

const OFFLINE_FAILURE: QueryFailure = {
  error: new ApiError({ code: 'offline', message: 'isOnline is false' }),
};

export interface QueryFailure {
  error: Error;
  /** Absent without a network, where the request resumes on reconnection. */
  retryRequest?(): void;
}

export interface CommunityQueryResult<Data> {
  /** The last copy. It is kept when a later request fails. */
  snapshot: Snapshot<Data> | undefined;
  /** Non-null when `snapshot` cannot be brought up to date. */
  failure: QueryFailure | null;
  /** True while a request is slow, and `snapshot` is absent or not current. */
  isUpdating: boolean;
}

/** Fetches, and follows live updates, only while `isEnabled` and the screen is focused. */
export function useCommunityQuery<Data>(
  communityQuery: CommunityQuery<Data>,
  isEnabled = true,
): CommunityQueryResult<Data> {
  const { api, services } = useRuntime();
  const isFocused = useIsFocused();
  const isOnline = useStore(services.isOnline);
  const query = useQuery({
    ...createQueryOptions(communityQuery, api, services.clock),
    subscribed: isEnabled && isFocused,
  });
  // Unlike `query.error`, this is cleared while a retry is in flight.
  const error = query.failureReason;
  const requestFailure = error && {
    error,
    retryRequest: query.refetch,
  };
  const ageMs = services.clock.getTimeMs() - (query.data?.fetchedAtMs ?? 0);
  const isCurrent =
    query.isFetchedAfterMount && query.isSuccess && ageMs < MAX_CURRENT_AGE_MS;
  const isUpdating = useDelayedFlag(
    query.isFetching && !isCurrent,
    OLD_COPY_LABEL_DELAY_MS,
  );

  return {
    snapshot: query.data,
    failure: isOnline ? requestFailure : OFFLINE_FAILURE,
    isUpdating,
  };
}
